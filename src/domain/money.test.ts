import { calculateAverageSale, calculateLineTotal, isExactAmount } from './money';

test('multiplies the largest price exactly', () => {
  expect(calculateLineTotal({ unitAmountMinor: 999_999_999, quantity: 3 })).toBe(2_999_999_997);
});

test.each([
  { revenueMinor: 1000, saleCount: 3, decimals: 2, expectedMinor: 333 },
  { revenueMinor: 1001, saleCount: 2, decimals: 2, expectedMinor: 501 },
  { revenueMinor: 50_100, saleCount: 2, decimals: 0, expectedMinor: 25_100 },
  { revenueMinor: 100_000, saleCount: 3, decimals: 0, expectedMinor: 33_300 },
])(
  'averages $revenueMinor over $saleCount sales with $decimals decimals to $expectedMinor',
  ({ decimals, expectedMinor, ...totals }) => {
    expect(calculateAverageSale(totals, decimals)).toBe(expectedMinor);
  },
);

test('has no average without sales', () => {
  expect(calculateAverageSale({ revenueMinor: 0, saleCount: 0 }, 2)).toBeNull();
});

test('keeps the average of an inexact revenue inexact', () => {
  const averageMinor = calculateAverageSale({ revenueMinor: 2 ** 53, saleCount: 901 }, 2);

  expect(isExactAmount(averageMinor)).toBe(false);
});
