import { createDefaultSettings } from './settings';

test.each([
  ['fr', 'EUR', { currencySymbol: '€', currencyPosition: 'after', decimals: 2 }],
  ['en', 'USD', { currencySymbol: '$', currencyPosition: 'before', decimals: 2 }],
  ['en', 'JPY', { currencySymbol: '¥', currencyPosition: 'before', decimals: 0 }],
  ['fr', 'XOF', { currencySymbol: 'XOF', currencyPosition: 'after', decimals: 2 }],
])('takes the first currency from a device in %s with %s', (language, code, expectedCurrency) => {
  expect(createDefaultSettings(language, code)).toMatchObject(expectedCurrency);
});
