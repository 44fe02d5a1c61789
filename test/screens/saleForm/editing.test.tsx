import { screen } from '@testing-library/react-native';
import { listStoredSales } from '../../support/database';
import { advanceTime, fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const SALE = {
  id: 'edited',
  productName: 'Espresso',
  quantity: 3,
  categoryName: 'Drinks',
  paymentMethod: null,
  note: 'Oat milk',
  soldAt: '2027-01-20T09:15:42',
};

let database;

beforeEach(async () => {
  ({ database } = await renderApp({ sales: [SALE], settings: { defaultPaymentMethod: 'cash' } }));
  await pressButton(/^Espresso, 7\.50/);
});

test.each([
  ['Product', 'Ristretto', { productName: 'Ristretto' }],
  ['Unit price', '3', { unitAmountMinor: 300 }],
  ['Quantity', '4', { quantity: 4 }],
  ['Note', 'Soy milk', { note: 'Soy milk' }],
])('changes no other field when %s is edited', async (label, text, expectedChange) => {
  const [storedSale] = await listStoredSales(database);
  await advanceTime(60_000);
  await fillField(label, text);

  await pressButton('Save');

  expect(await listStoredSales(database)).toEqual([
    { ...storedSale, ...expectedChange, updatedAt: '2027-01-22T13:33:00.000Z' },
  ]);
});

test('confirms the update', async () => {
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Sale updated');
});

test('leaves the default payment method unchanged', async () => {
  await pressControl('checkbox', 'Card');

  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Cash' })).toBeChecked();
});

test('does not offer to add another sale', () => {
  expect(screen.queryByRole('button', { name: 'Save and add another' })).not.toBeOnTheScreen();
});

test('purges a deleted sale when its toast expires', async () => {
  await pressButton('Delete sale');

  await advanceTime(5_000);

  expect(await listStoredSales(database)).toEqual([]);
});

test('restores a deleted sale on Undo', async () => {
  await pressButton('Delete sale');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'January revenue, 7.50 €' })).toBeOnTheScreen();
});
