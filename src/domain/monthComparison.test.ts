import { calculatePercentChange, getComparisonCutoff } from './monthComparison';

test.each([
  ['2027-01-22T14:32:00', '2026-12-22T14:32:00'],
  ['2027-01-01T09:00:00', '2026-12-01T09:00:00'],
  ['2027-03-28T09:00:00', '2027-02-28T09:00:00'],
  ['2027-03-31T09:00:00', '2027-02-28T23:59:59'],
  ['2028-03-29T09:00:00', '2028-02-29T09:00:00'],
  ['2027-02-28T09:00:00', '2027-01-28T09:00:00'],
])('compares %s with %s', (now, expected) => {
  expect(getComparisonCutoff(now)).toBe(expected);
});

test.each([
  [11_200, 10_000, 12],
  [7_500, 10_000, -25],
  [9_999, 10_000, 0],
  [0, 10_000, -100],
  [10_000, 0, null],
  [2 ** 53, 10_000, null],
  [10_000, 2 ** 53, null],
])('gives %d against %d a change of %p', (currentMinor, previousMinor, expected) => {
  expect(calculatePercentChange(currentMinor, previousMinor)).toBe(expected);
});
