import { fireEvent, screen } from '@testing-library/react-native';
import { listStoredSales } from '../../support/database';
import { fillField, pressButton, waitUntilIdle } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { addSale, openFilledSaleForm } from '../../support/saleForm';

test.each([
  ['3,80', 380],
  ['1 234,50', 123_450],
  ['1,234.50', 123_450],
])('stores the amount "%s" as %i', async (amountText, unitAmountMinor) => {
  const { database } = await renderApp();

  await addSale({ amountText });

  expect(await listStoredSales(database)).toMatchObject([{ unitAmountMinor }]);
});

test.each([
  ['3,80', '2', 'Total, 7.60 €'],
  ['9,999,999.99', '3', 'Total, 29,999,999.97 €'],
  ['abc', '3', 'Total, 0.00 €'],
])('shows %s × %s live as "%s"', async (amountText, quantityText, expectedLabel) => {
  await renderApp();

  await openFilledSaleForm({ amountText, quantityText });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('takes a decimal point in French', async () => {
  await renderApp({ settings: { language: 'fr' } });
  await pressButton('Ajouter une vente');
  await fillField('Produit', 'Coupe');
  await fillField('Prix unitaire', '12.5');

  await pressButton('Enregistrer');

  expect(screen.getByRole('button', { name: 'Recette du jour, 12,50 €' })).toBeOnTheScreen();
});

test('sums amounts that floating point cannot represent', async () => {
  await renderApp();

  for (const amountText of ['4.35', '8.20', '19.99']) {
    await addSale({ amountText });
  }

  expect(screen.getByRole('button', { name: 'Today’s revenue, 32.54 €' })).toBeOnTheScreen();
});

test.each(['Unit price', 'Quantity'])('stops selecting all of %s once focused', async label => {
  await renderApp();
  await pressButton('Add sale');

  fireEvent(screen.getByLabelText(label), 'focus');

  expect(screen.getByLabelText(label)).toHaveProp('selectTextOnFocus', false);
});

describe('with ¥ after a sale at 2.50', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderApp({
      sales: [{ unitAmountMinor: 250 }],
      settings: { currencySymbol: '¥' },
    }));
  });

  test('adds a whole amount to the unconverted total', async () => {
    await addSale({ amountText: '300' });

    expect(screen.getByRole('button', { name: 'Today’s revenue, 302.50 ¥' })).toBeOnTheScreen();
  });

  test('refuses a fraction in a new sale', async () => {
    await addSale({ amountText: '3.50' });

    expect(screen.getByRole('alert')).toHaveTextContent('This currency takes whole numbers only.');
  });

  test('repeats the fraction from a tile', async () => {
    await pressButton('Sell Espresso, 2.50 ¥');

    expect(screen.getByRole('button', { name: 'Today’s revenue, 5 ¥' })).toBeOnTheScreen();
  });

  test('repeats the fraction from a suggestion', async () => {
    await pressButton('Add sale');
    await pressButton('Espresso, 2.50 ¥');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Today’s revenue, 5 ¥' })).toBeOnTheScreen();
  });

  test('repeats the fraction from the form of a long-pressed tile', async () => {
    fireEvent(screen.getByRole('button', { name: /^Sell Espresso/ }), 'longPress');
    await waitUntilIdle();

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Today’s revenue, 5 ¥' })).toBeOnTheScreen();
  });

  test('keeps the stored fraction editable', async () => {
    await pressButton(/^Espresso, 2\.50/);
    await fillField('Quantity', '2');

    await pressButton('Save');

    expect(await listStoredSales(database)).toMatchObject([{ unitAmountMinor: 250, quantity: 2 }]);
  });
});

describe('the stepper', () => {
  beforeEach(() => renderApp());

  test.each([
    ['1', 'Increase quantity', '2'],
    ['12', 'Decrease quantity', '11'],
    ['', 'Increase quantity', '1'],
  ])('changes "%s" by "%s" to %s', async (quantityText, buttonName, expected) => {
    await openFilledSaleForm({ quantityText });

    await pressButton(buttonName);

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(expected);
  });

  test.each([
    ['1', 'Decrease quantity'],
    ['9999', 'Increase quantity'],
  ])('at %s disables "%s"', async (quantityText, name) => {
    await openFilledSaleForm({ quantityText });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
