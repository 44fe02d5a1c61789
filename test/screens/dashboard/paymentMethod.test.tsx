import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressControl } from '../../support/interactions';
import { launchApp } from '../../support/renderApp';
import { slowDownWrites } from '../../support/slowWrites';
import { listNewSales, pressTiles, renderAppWithTiles } from './tiles';

test('selects no method until the owner picks one', async () => {
  await renderAppWithTiles();

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(3);
});

test('applies a method that is still being stored', async () => {
  const { database } = await renderAppWithTiles();
  slowDownWrites(database, 150);
  await pressControl('checkbox', 'Cash');
  await pressControl('checkbox', 'Card');
  await advanceTime(200);

  await pressTiles('Espresso');
  await advanceTime(1_000);

  expect(await listNewSales(database)).toMatchObject([{ paymentMethod: 'card' }]);
});

test('starts a new sale after a change of method', async () => {
  const { database } = await renderAppWithTiles({ defaultPaymentMethod: 'cash' });
  await pressTiles('Espresso');
  await pressControl('checkbox', 'Card');

  await pressTiles('Espresso');

  expect(await listNewSales(database)).toMatchObject([
    { paymentMethod: 'cash', quantity: 1 },
    { paymentMethod: 'card', quantity: 1 },
  ]);
});

test('clears the method when its chip is pressed again', async () => {
  const { database } = await renderAppWithTiles({ defaultPaymentMethod: 'cash' });
  await pressControl('checkbox', 'Cash');

  await pressTiles('Espresso');

  expect(await listNewSales(database)).toMatchObject([{ paymentMethod: null }]);
});

test('keeps the method across a relaunch', async () => {
  const services = await renderAppWithTiles();
  await pressControl('checkbox', 'Card');
  screen.unmount();

  await launchApp(services);

  expect(screen.getByRole('checkbox', { name: 'Card' })).toBeChecked();
});

test('preselects the method in the form', async () => {
  await renderAppWithTiles();
  await pressControl('checkbox', 'Card');

  await pressButton('Add sale');

  expect(screen.getByRole('checkbox', { name: 'Card' })).toBeChecked();
});

describe('a choice that cannot be stored', () => {
  beforeEach(async () => {
    const { database } = await renderAppWithTiles({ defaultPaymentMethod: 'cash' });
    database.faults.isNextWriteFailing = true;
    await pressControl('checkbox', 'Card');
  });

  test('shows an error toast', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save. Try again.');
  });

  test('returns to the stored method', () => {
    expect(screen.getByRole('checkbox', { name: 'Cash' })).toBeChecked();
  });
});
