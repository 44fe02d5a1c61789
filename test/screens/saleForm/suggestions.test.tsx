import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { listStoredSales } from '../../support/database';
import { advanceTime, fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const TILE_SALES = ['Latte', 'Mocha', 'Scone', 'Bagel', 'Flan', 'Espresso'].map(productName => ({
  productName,
}));
const SALES = [
  { productName: 'Thé glacé', unitAmountMinor: 320, categoryName: 'Drinks' },
  { productName: 'Éclair', unitAmountMinor: 300, categoryName: 'Bakery' },
  ...TILE_SALES,
];

describe('with more products than tiles', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderApp({ sales: SALES }));
    await pressButton('Add sale');
  });

  test('stores a repeat sale on the third tap', async () => {
    await pressButton('Thé glacé, 3.20 €');

    await pressButton('Save');

    expect((await listStoredSales(database)).slice(SALES.length)).toMatchObject([
      { productName: 'Thé glacé', unitAmountMinor: 320, quantity: 1, categoryName: 'Drinks' },
    ]);
  });

  test('offers a product without a tile first', () => {
    expect(screen.getAllByRole('button', { name: /€$/ })[0]).toHaveTextContent(/^Éclair/);
  });

  test('matches any part of a name without its accents', async () => {
    await fillField('Product', 'GLACE');

    expect(screen.getByRole('button', { name: /€$/ })).toHaveTextContent(/^Thé glacé/);
  });

  test('treats no character as a wildcard', async () => {
    await fillField('Product', '%');

    expect(screen.queryByRole('button', { name: /€$/ })).not.toBeOnTheScreen();
  });

  test('keeps a price that was already entered', async () => {
    await fillField('Unit price', '2');

    await pressButton('Éclair, 3.00 €');

    expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('2');
  });

  test('keeps a category that was already chosen', async () => {
    await pressControl('checkbox', 'Drinks');

    await pressButton('Éclair, 3.00 €');

    expect(screen.getByRole('checkbox', { name: 'Drinks' })).toBeChecked();
  });

  test('replaces the price of an earlier suggestion', async () => {
    await pressButton('Éclair, 3.00 €');

    await pressButton('Thé glacé, 3.20 €');

    expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('3.20');
  });

  test('searches again when the name of a selected product is changed', async () => {
    await pressButton('Éclair, 3.00 €');

    await fillField('Product', 'moc');

    expect(screen.getByRole('button', { name: /€$/ })).toHaveTextContent(/^Mocha/);
  });

  test('clears the errors of the fields that a suggestion fills', async () => {
    await pressButton('Save');

    await pressButton('Éclair, 3.00 €');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('says that a name without a match is a new product', async () => {
    await fillField('Product', 'Muffin');

    expect(screen.getByText('New product. Next time, pick it here.')).toBeOnTheScreen();
  });
});

test.each([
  ['opens for the first sale', [], 1],
  ['opens when every product has a tile', TILE_SALES, 1],
  ['stays closed over products without a tile', SALES, 0],
])('the keyboard %s', async (_description, sales, expectedFocusCount) => {
  await renderApp({ sales });
  TextInput.prototype.focus.mockClear();

  await pressButton('Add sale');
  await advanceTime(100);

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(expectedFocusCount);
});
