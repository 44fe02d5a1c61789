import { parseAmount } from './parseAmount';

const EURO = { currencySymbol: '€', decimals: 2 };
const YEN = { currencySymbol: '¥', decimals: 0 };

test.each([
  ['3,80', 380],
  ['12.5', 1250],
  ['4.35', 435],
  ['8.20', 820],
  ['19.99', 1999],
  ['7', 700],
  ['7.', 700],
  [',5', 50],
  ['007', 700],
  ['0.500', 50],
  [' 2.50 ', 250],
  ['12,50 €', 1250],
  ['€12.50', 1250],
  ['1 234,50', 123450],
  ['1\u202f234,50', 123450],
  ['1,234.50', 123450],
  ['1.234,50', 123450],
  ['1’234.50', 123450],
  ['1 234', 123400],
  ['1,234,567', 123456700],
  ['9,999,999.99', 999999999],
  ['１２．５', 1250],
  ['١٢٫٥', 1250],
])('reads %p as %p hundredths', (text, expectedAmountMinor) => {
  expect(parseAmount(text, EURO)).toEqual({ amountMinor: expectedAmountMinor });
});

test.each([
  ['', 'amountRequired'],
  ['€', 'amountRequired'],
  ['1,234', 'amountAmbiguous'],
  ['12.500', 'amountAmbiguous'],
  ['0.125', 'amountTooPrecise'],
  ['1.2345', 'amountTooPrecise'],
  ['1,234.567', 'amountTooPrecise'],
  ['-5', 'amountNotPositive'],
  ['.', 'amountMalformed'],
  ['2 50', 'amountMalformed'],
  ['1.2.3', 'amountMalformed'],
  ['1,234,50', 'amountMalformed'],
  ['1e3', 'amountMalformed'],
  ['$5', 'amountMalformed'],
  ['abc', 'amountMalformed'],
])('refuses %p with %s', (text, expectedCode) => {
  expect(parseAmount(text, EURO)).toEqual({ errorCode: expectedCode });
});

test('reads a separator before three digits as grouping when the currency has no decimals', () => {
  expect(parseAmount('1,234', YEN)).toEqual({ amountMinor: 123400 });
});

test('refuses a fraction when the currency has no decimals', () => {
  expect(parseAmount('2.50', YEN)).toEqual({ errorCode: 'amountNotWhole' });
});

test('keeps digits that equal a numeric custom symbol', () => {
  expect(parseAmount('500', { currencySymbol: '00', decimals: 2 })).toEqual({ amountMinor: 50000 });
});
