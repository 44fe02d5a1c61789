import { noteSchema, productNameSchema, quantitySchema, unitAmountSchema } from './sale';

test.each([
  ['a blank name', 'productNameRequired', productNameSchema, '  '],
  ['a name of 61 characters', 'productNameTooLong', productNameSchema, 'a'.repeat(61)],
  ['a price of 0', 'amountNotPositive', unitAmountSchema, 0],
  ['a price of 10,000,000.00', 'amountTooLarge', unitAmountSchema, 1_000_000_000],
  ['a quantity of 0', 'quantityOutOfRange', quantitySchema, 0],
  ['a quantity of 1.5', 'quantityOutOfRange', quantitySchema, 1.5],
  ['a quantity of 10,000', 'quantityOutOfRange', quantitySchema, 10_000],
  ['a note of 281 characters', 'noteTooLong', noteSchema, 'a'.repeat(281)],
  ['a price that overflows', 'amountTooLarge', unitAmountSchema, Infinity],
])('refuses %s with %s', (_description, expectedCode, schema, value) => {
  expect(schema.safeParse(value).error.issues[0].message).toBe(expectedCode);
});

test.each([
  ['a name of 60 emoji', productNameSchema, '🥐'.repeat(60)],
  ['a price of 9,999,999.99', unitAmountSchema, 999_999_999],
  ['a quantity of 9,999', quantitySchema, 9_999],
  ['a note of 280 characters', noteSchema, 'a'.repeat(280)],
])('accepts %s', (_description, schema, value) => {
  expect(schema.parse(value)).toBe(value);
});

test('stores a blank note as null', () => {
  expect(noteSchema.parse(' \n')).toBeNull();
});
