import { renderReportPages } from '../../../../test/support/reportDocument';
import { createReportRequest } from '../../../domain/report';

const SALES = [
  { soldAt: '2026-12-20T09:00:00' },
  { soldAt: '2027-01-04T09:00:00', categoryName: 'Drinks', quantity: 2 },
  { soldAt: '2027-01-04T10:00:00', categoryName: 'Drinks' },
  { soldAt: '2027-01-22T12:00:00', productName: 'Quiche', unitAmountMinor: 900 },
];

function renderSummaryPages(options?) {
  return renderReportPages({ kind: 'summary', sales: SALES, ...options });
}

test.each([
  'By category | Category | Sales | Total | Drinks | 2 | 7.50 € | Uncategorised | 1 | 9.00 €',
  'Top products | Product | Qty | Total | Espresso | 3 | 7.50 € | Quiche | 1 | 9.00 €',
  'By day | Date | Sales | Total | Monday 4 January | 2 | 7.50 € | Friday 22 January | 1 | 9.00 €',
  'Grand total | 16.50 €',
])('prints "%s" for a month', async expectedText => {
  const [page] = await renderSummaryPages();

  expect(page).toContain(expectedText);
});

test('totals a year by month', async () => {
  const [page] = await renderSummaryPages({ request: createReportRequest('yearly', '2027-01-22') });

  expect(page).toContain('By month | Month | Sales | Total | January 2027 | 3 | 16.50 €');
});

test('names the dates of a month that is covered in part', async () => {
  const request = { rangeType: 'custom', start: '2026-12-15', end: '2027-01-20' };

  const [page] = await renderSummaryPages({ request });

  expect(page).toContain('15 – 31 December 2026 | 1 | 2.50 € | 1 – 20 January 2027 | 2 | 7.50 €');
});

test('fits 31 days with 10 categories on two pages', async () => {
  const sales = Array.from({ length: 31 }, (_, index) => ({
    soldAt: `2027-01-${String(index + 1).padStart(2, '0')}T09:00:00`,
    productName: `Product ${index}`,
    categoryName: `Category ${index % 10}`,
    paymentMethod: 'cash',
  }));

  expect(await renderSummaryPages({ sales, logoBase64: 'bG9nbw==' })).toHaveLength(2);
});
