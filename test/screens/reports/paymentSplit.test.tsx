import { readSharedCsvRows } from '../../support/csv';
import { advanceTime, pressButton } from '../../support/interactions';
import { listLabels, openReports } from './openReports';

const FIGURE_LABEL = /^(Total|Cash|Card|Other|Not specified),/;

const MIXED_SALES = [
  { paymentMethod: null, unitAmountMinor: 1999 },
  { paymentMethod: 'card', unitAmountMinor: 820, categoryName: 'Lunch' },
  { paymentMethod: 'cash', unitAmountMinor: 435, categoryName: 'Lunch' },
  { paymentMethod: 'cash', unitAmountMinor: 250, quantity: 2, categoryName: 'Drinks' },
  { paymentMethod: 'other', unitAmountMinor: 246 },
];

test('the split on the screen adds up to the total of 40.00', async () => {
  await openReports({ sales: MIXED_SALES });

  expect(listLabels(FIGURE_LABEL)).toEqual([
    'Total, 40.00\u00a0€, 5 sales',
    'Cash, 9.35\u00a0€',
    'Card, 8.20\u00a0€',
    'Other, 2.46\u00a0€',
    'Not specified, 19.99\u00a0€',
  ]);
});

test('the split in the CSV file adds up to the total of 40.00', async () => {
  const services = await openReports({ sales: MIXED_SALES });

  await pressButton('Export CSV');
  await advanceTime(100);

  const sumsMinor = { Total: 0, Cash: 0, Card: 0, Other: 0, 'Not specified': 0 };
  for (const row of readSharedCsvRows(services)) {
    const lineTotalMinor = Math.round(row.Total * 100);
    sumsMinor.Total += lineTotalMinor;
    sumsMinor[row['Payment method']] += lineTotalMinor;
  }
  expect(sumsMinor).toEqual({
    Total: 4000,
    Cash: 935,
    Card: 820,
    Other: 246,
    'Not specified': 1999,
  });
});

test('an owner who records no payment method sees no split', async () => {
  await openReports({ sales: [{}] });

  expect(listLabels(FIGURE_LABEL)).toEqual(['Total, 2.50\u00a0€, 1 sale']);
});
