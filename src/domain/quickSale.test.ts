import { buildSaleDraft } from '../../test/support/builders';
import { mergeRepeatedSale } from './quickSale';

test.each([
  [1, 2],
  [9_998, 9_999],
])('raises a repeated quantity of %i to %i', (quantity, expected) => {
  const sale = mergeRepeatedSale(buildSaleDraft({ id: 'open', quantity }), buildSaleDraft());

  expect(sale).toMatchObject({ id: 'open', quantity: expected });
});

test.each([
  ['another product', { productName: 'Latte' }],
  ['another price', { unitAmountMinor: 300 }],
  ['another payment method', { paymentMethod: 'card' }],
  ['the date of yesterday', { soldAt: '2027-01-21T23:59:59' }],
  ['the maximum quantity', { quantity: 9_999 }],
])('starts a new sale when the open one has %s', (_description, overrides) => {
  const sale = mergeRepeatedSale(buildSaleDraft(overrides), buildSaleDraft({ id: 'tapped' }));

  expect(sale).toMatchObject({ id: 'tapped', quantity: 1 });
});
