import { fireEvent, screen } from '@testing-library/react-native';
import { listStoredSales } from '../../support/database';
import { advanceTime, fillField, pressButton, waitUntilIdle } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { openFilledSaleForm } from '../../support/saleForm';
import { slowDownWrites } from '../../support/slowWrites';

let database;
let haptics;

beforeEach(async () => {
  ({ database, haptics } = await renderApp());
  await openFilledSaleForm({ productName: ' Flat  white ', newCategoryName: 'Drinks' });
  await pressButton('Add a note');
  await fillField('Note', 'Oat milk');
});

describe('Save', () => {
  beforeEach(() => pressButton('Save'));

  test('stores the cleaned input', async () => {
    expect(await listStoredSales(database)).toMatchObject([
      {
        productName: 'Flat white',
        quantity: 1,
        categoryName: 'Drinks',
        paymentMethod: null,
        note: 'Oat milk',
      },
    ]);
  });

  test('closes the form', () => {
    expect(screen.queryByLabelText('Product')).not.toBeOnTheScreen();
  });

  test('shows a toast', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Sale saved');
  });

  test('gives haptic feedback', () => {
    expect(haptics.triggerLightImpact).toHaveBeenCalledTimes(1);
  });
});

describe.each(['Save', 'Save and add another'])('"%s" tapped twice', name => {
  test('stores one sale when the first write is still running', async () => {
    slowDownWrites(database, 150);
    await pressButton(name);
    await advanceTime(80);

    await pressButton(name);
    await advanceTime(1_000);

    expect(await listStoredSales(database)).toHaveLength(1);
  });

  test('reports only success for simultaneous taps', async () => {
    const button = screen.getByRole('button', { name });

    fireEvent.press(button);
    fireEvent.press(button);
    await waitUntilIdle();

    expect(screen.getByRole('alert')).toHaveTextContent('Sale saved');
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    database.faults.isNextWriteFailing = true;
    await pressButton('Save');
  });

  test('shows an error toast', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save the sale. Try again.');
  });

  test('keeps the input', () => {
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Oat milk');
  });

  test('stores one sale on a retry', async () => {
    await pressButton('Save');

    expect(await listStoredSales(database)).toMatchObject([{ categoryName: 'Drinks' }]);
  });
});

describe('validation', () => {
  test.each([
    ['Enter a product name.', 'Product', '  '],
    ['Use 60 characters or fewer.', 'Product', 'x'.repeat(61)],
    ['Enter a price.', 'Unit price', ''],
    ['Thousands or decimals? Remove the separator, or use two decimals.', 'Unit price', '1,234'],
    ['The highest price is 9,999,999.99.', 'Unit price', '10000000'],
    ['Enter a whole quantity from 1 to 9,999.', 'Quantity', '10000'],
    ['Use 280 characters or fewer.', 'Note', 'x'.repeat(281)],
  ])('shows "%s" for %s', async (expectedMessage, label, text) => {
    await fillField(label, text);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('removes a message once its field is corrected', async () => {
    await fillField('Unit price', '0');
    await pressButton('Save');

    await fillField('Unit price', '3');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
