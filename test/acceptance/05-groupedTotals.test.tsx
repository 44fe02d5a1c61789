import { screen } from '@testing-library/react-native';
import { listDayHeadings, renderHistory, selectPeriodUnit } from '../support/history';

const sales = [
  { soldAt: '2027-01-17T23:59:59', unitAmountMinor: 9900 },
  { soldAt: '2027-01-18T00:00:00', unitAmountMinor: 435 },
  { soldAt: '2027-01-21T09:00:00', unitAmountMinor: 320 },
  { soldAt: '2027-01-21T17:00:00', unitAmountMinor: 250, quantity: 2 },
  { soldAt: '2027-01-22T08:00:00', unitAmountMinor: 1999 },
];

describe('Acceptance check 5: grouped totals', () => {
  beforeEach(async () => {
    await renderHistory({ sales });
    await selectPeriodUnit('Week');
  });

  test('shows a section with a subtotal for each of the three days', () => {
    expect(listDayHeadings()).toEqual([
      'Today, 1 sale, 19.99 €',
      'Yesterday, 2 sales, 8.20 €',
      'Monday 18 January, 1 sale, 4.35 €',
    ]);
  });

  test('shows the sum of the subtotals in the footer', () => {
    expect(screen.getByLabelText('Week total, 4 sales, 32.54 €')).toBeOnTheScreen();
  });
});
