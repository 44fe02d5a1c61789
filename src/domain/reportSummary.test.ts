import { createReportSummary } from './reportSummary';

function buildGroup(categoryName, paymentMethod, revenueMinor) {
  return { categoryId: categoryName, categoryName, paymentMethod, revenueMinor, saleCount: 1 };
}

const GROUPS = [
  buildGroup(null, null, 9000),
  buildGroup('Bakery', 'card', 500),
  buildGroup('Drinks', 'card', 400),
  buildGroup('Drinks', 'cash', 300),
];

test('totals every group', () => {
  expect(createReportSummary(GROUPS).totals).toEqual({ revenueMinor: 10_200, saleCount: 4 });
});

test('ranks categories by revenue, with the uncategorized sales last', () => {
  expect(createReportSummary(GROUPS).categoryTotals).toMatchObject([
    { categoryName: 'Drinks', revenueMinor: 700 },
    { categoryName: 'Bakery', revenueMinor: 500 },
    { categoryName: null, revenueMinor: 9000 },
  ]);
});

test('lists the payment methods in use, with the unspecified sales last', () => {
  expect(createReportSummary(GROUPS).paymentTotals).toMatchObject([
    { paymentMethod: 'cash', revenueMinor: 300 },
    { paymentMethod: 'card', revenueMinor: 900 },
    { paymentMethod: null, revenueMinor: 9000 },
  ]);
});
