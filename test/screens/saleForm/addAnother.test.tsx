import { screen } from '@testing-library/react-native';
import { listStoredSales } from '../../support/database';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { fillSaleForm, openFilledSaleForm } from '../../support/saleForm';
import { setNow } from '../../support/time';

let database;

beforeEach(async () => {
  ({ database } = await renderApp());
});

describe('after a sale of yesterday', () => {
  beforeEach(async () => {
    await openFilledSaleForm({ quantityText: '3', newCategoryName: 'Drinks', date: '2027-01-21' });
    await pressControl('checkbox', 'Card');
    await pressButton('Add a note');
    await fillField('Note', 'Oat milk');
    await pressButton('Save and add another');
  });

  test('carries only the date with the payment method to the next sale', async () => {
    await fillSaleForm({ productName: 'Croissant' });

    await pressButton('Save');

    expect(await listStoredSales(database)).toMatchObject([
      { productName: 'Espresso', quantity: 3 },
      {
        productName: 'Croissant',
        soldAt: '2027-01-21T14:32:00',
        paymentMethod: 'card',
        quantity: 1,
        categoryName: null,
        note: null,
      },
    ]);
  });

  test('empties the product field', () => {
    expect(screen.getByLabelText('Product')).toHaveDisplayValue('');
  });

  test('suggests the product that was just saved', () => {
    expect(screen.getByRole('button', { name: 'Espresso, 2.50 €' })).toBeOnTheScreen();
  });

  test('shows no validation message for a late second tap', async () => {
    await pressButton('Save and add another');

    expect(screen.getByRole('alert')).toHaveTextContent('Sale saved');
  });

  test('closes without asking', async () => {
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Yesterday, 7.50 €' })).toBeOnTheScreen();
  });
});

test('dates each sale at its own moment of saving when the date is untouched', async () => {
  await openFilledSaleForm();
  await pressButton('Save and add another');
  setNow('2027-01-22T14:40:00');
  await pressButton('Espresso, 2.50 €');

  await pressButton('Save and add another');

  expect(await listStoredSales(database)).toMatchObject([
    { soldAt: '2027-01-22T14:32:00' },
    { soldAt: '2027-01-22T14:40:00' },
  ]);
});

test('keeps the input after a failed write', async () => {
  await openFilledSaleForm();
  database.faults.isNextWriteFailing = true;

  await pressButton('Save and add another');

  expect(screen.getByLabelText('Product')).toHaveDisplayValue('Espresso');
});
