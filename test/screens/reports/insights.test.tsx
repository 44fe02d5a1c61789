import { screen, within } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../support/interactions';
import { listLabels, openReports, selectMoreRange } from './openReports';

beforeEach(() =>
  openReports({
    sales: [
      { soldAt: '2027-01-04T09:10:00', productName: 'Tea', unitAmountMinor: 200, quantity: 4 },
      { soldAt: '2027-01-09T09:20:00' },
      { soldAt: '2027-01-09T09:50:00' },
      { soldAt: '2027-01-11T11:00:00' },
      { soldAt: '2027-01-18T11:30:00', productName: 'Tea', unitAmountMinor: 200 },
      { soldAt: '2027-01-22T12:00:00', productName: 'Cake', unitAmountMinor: 3000 },
    ],
  }),
);

test.each([
  ['Revenue by day', 'Friday 22 January'],
  ['Busiest weekdays', 'Average Saturday'],
  ['Busiest hours', '09:00 – 10:00'],
])('%s starts on its peak, %s', (title, expectedText) => {
  expect(within(screen.getByLabelText(title)).getByText(expectedText)).toBeOnTheScreen();
});

test('a tap on a bar shows its value', async () => {
  await pressButton(/^Monday 4 January/);

  expect(within(screen.getByLabelText('Revenue by day')).getByText('8.00 €')).toBeOnTheScreen();
});

test('the bars of each chart state their figures in text', () => {
  expect(listLabels(/^(Saturday 9|Average Monday|11:00)/)).toEqual([
    'Saturday 9 January, 5.00\u00a0€, 2 sales',
    'Average Monday, 4.17\u00a0€, 1 sale',
    '11:00 – 12:00, 4.50\u00a0€, 2 sales',
  ]);
});

test('ranks the top products by quantity', () => {
  expect(listLabels(/, × \d/)).toEqual([
    'Tea, × 5, 10.00\u00a0€',
    'Espresso, × 3, 7.50\u00a0€',
    'Cake, × 1, 30.00\u00a0€',
  ]);
});

test('charts a single day by hour only', async () => {
  await pressControl('radio', 'Daily');

  expect(listLabels(/^(Revenue by|Busiest)/)).toEqual(['Revenue by hour']);
});

test('charts a year by month', async () => {
  await selectMoreRange('Yearly');

  expect(listLabels(/^January 2027/)).toEqual(['January 2027, 47.50\u00a0€, 6 sales']);
});
