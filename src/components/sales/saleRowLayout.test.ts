import { getSaleRowLayout } from './saleRowLayout';

test.each([
  ['3 × 2.50 €', 320, 1, true],
  ['3 × 2.50 €', 390, 1.3, false],
  ['4 × 9,999,999.99 €', 390, 1, true],
  ['4 × 9,999,999.99 €', 320, 1, false],
])(
  'for %s at width %i, font scale %d, hasInitial is %s',
  (priceText, width, fontScale, expected) => {
    expect(getSaleRowLayout(priceText, { width, fontScale }).hasInitial).toBe(expected);
  },
);

test.each([
  ['3 × 2.50 €', 1.6],
  ['12 × 1,250.00 kr', 1.25],
  ['9,999 × 9,999,999.99 CHF', 1],
])('for %s at width 320, maxFontScale is %d', (priceText, expected) => {
  expect(getSaleRowLayout(priceText, { width: 320, fontScale: 2 }).maxFontScale).toBe(expected);
});
