import { screen } from '@testing-library/react-native';
import { listDates } from '../../../src/domain/period';
import { renderApp } from '../../support/renderApp';
import { setNow } from '../../support/time';

const SALES = [
  { productName: 'Cake', unitAmountMinor: 2_000, quantity: 9, soldAt: '2026-12-31T23:59:59' },
  { productName: 'Flan', unitAmountMinor: 400, quantity: 3, soldAt: '2027-01-15T23:59:59' },
  { productName: 'Éclair', unitAmountMinor: 300, quantity: 2, soldAt: '2027-01-16T00:00:00' },
  { productName: 'éclair', unitAmountMinor: 310, quantity: 2, soldAt: '2027-01-22T09:00:00' },
];

test.each([
  'January revenue, 24.20 €',
  'Today’s revenue, 6.20 €',
  'Today’s sales, 1',
  'Best seller, éclair',
  'Average sale, 8.07 €',
  'Last 7 days, 12.20 €',
  'Saturday 16 January, 6.00 €',
  'Yesterday, 0.00 €',
  'éclair, 6.20 €, 2 × 3.10 €, Uncategorised, 09:00',
])('shows "%s"', async name => {
  await renderApp({ sales: SALES });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('shows the company as its title', async () => {
  await renderApp({ profile: { company: 'Corner Café' } });

  expect(screen.getByRole('heading', { name: 'Corner Café' })).toBeOnTheScreen();
});

test('offers no quick sale before the first sale', async () => {
  await renderApp();

  expect(screen.queryByRole('heading', { name: 'Quick sale' })).not.toBeOnTheScreen();
});

describe('a month without sales', () => {
  beforeEach(() => renderApp({ sales: [{ soldAt: '2026-11-10T10:00:00' }] }));

  test('has no average', () => {
    expect(screen.getByRole('button', { name: 'Average sale, —' })).toBeOnTheScreen();
  });

  test('is not a first use', () => {
    expect(screen.queryByText('No sales yet')).not.toBeOnTheScreen();
  });

  test('still has its tiles', () => {
    expect(screen.getByRole('button', { name: 'Sell Espresso, 2.50 €' })).toBeOnTheScreen();
  });
});

test('draws seven equal bars across the end of daylight saving time', async () => {
  setNow('2026-10-28T12:00:00');
  const dates = listDates({ start: '2026-10-22', end: '2026-10-28' });

  await renderApp({
    sales: dates.map(date => ({ unitAmountMinor: 1_000, soldAt: `${date}T00:30:00` })),
  });

  expect(screen.getAllByLabelText(/(October|Yesterday|Today), 10\.00 €$/)).toHaveLength(7);
});

test.each([
  ['2026-03-31T20:00:00', 'March revenue, 40.00 €'],
  ['2026-04-01T08:00:00', 'April revenue, 0.00 €'],
])('in Mexico City at %s shows "%s"', async (now, name) => {
  setNow(now, 'America/Mexico_City');

  await renderApp({ sales: [{ unitAmountMinor: 4_000, soldAt: '2026-03-31T19:30:00' }] });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('shows every total above the exact range as unavailable', async () => {
  await renderApp({ sales: Array(901).fill({ unitAmountMinor: 999_999_999, quantity: 9_999 }) });

  const cards = screen.getAllByLabelText(/, Unavailable$/);
  expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
    'January revenue, Unavailable',
    'Today’s revenue, Unavailable',
    'Average sale, Unavailable',
    'Last 7 days, Unavailable',
    'Today, Unavailable',
  ]);
});
