import { isLocalDateTime } from './localDate';

test.each([
  ['2027-01-22T14:32:00', true],
  ['2028-02-29T00:00:00', true],
  ['2027-02-29T00:00:00', false],
  ['2027-01-22T24:00:00', false],
  ['2027-01-22T14:32:00Z', false],
  ['2027-01-22', false],
])('isLocalDateTime(%p) is %p', (text, expectedResult) => {
  expect(isLocalDateTime(text)).toBe(expectedResult);
});

test('accepts a time that the device time zone skips', () => {
  expect(isLocalDateTime('2027-03-28T02:30:00')).toBe(true);
});
