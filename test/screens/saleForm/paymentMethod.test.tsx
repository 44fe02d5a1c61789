import { screen } from '@testing-library/react-native';
import { listStoredSales } from '../../support/database';
import { pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { addSale, openFilledSaleForm } from '../../support/saleForm';

let database;

beforeEach(async () => {
  ({ database } = await renderApp({ settings: { defaultPaymentMethod: 'cash' } }));
  await openFilledSaleForm();
});

test.each([
  ['Card', 'card'],
  ['Cash', null],
])('pressing %s gives the next sale %p too', async (chipName, paymentMethod) => {
  await pressControl('checkbox', chipName);
  await pressButton('Save');

  await addSale();

  expect(await listStoredSales(database)).toMatchObject([{ paymentMethod }, { paymentMethod }]);
});

test('keeps the default when the form is discarded', async () => {
  await pressControl('checkbox', 'Card');
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('Add sale');

  expect(screen.getByRole('checkbox', { name: 'Cash' })).toBeChecked();
});
