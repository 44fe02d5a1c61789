import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../support/interactions';
import { slowDownWrites } from '../../support/slowWrites';
import { listNewSales, pressTiles, renderAppWithTiles } from './tiles';

let database;

beforeEach(async () => {
  ({ database } = await renderAppWithTiles());
  await pressTiles('Espresso', 'Espresso');
});

test('removes the whole sale that the toast shows', async () => {
  await pressButton('Undo');

  expect(await listNewSales(database)).toEqual([]);
});

test('leaves the earlier sale in the figures', async () => {
  await pressTiles('Croissant');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Today’s revenue, 5.00 €' })).toBeOnTheScreen();
});

test('keeps only the tap that follows Undo when writes are slow', async () => {
  slowDownWrites(database, 150);
  await pressTiles('Espresso');
  await pressButton('Undo');

  await pressTiles('Espresso');
  await advanceTime(1_000);

  expect(await listNewSales(database)).toMatchObject([{ quantity: 1, deletedAt: null }]);
});

test('reports a failed undo', async () => {
  database.faults.isNextWriteFailing = true;

  await pressButton('Undo');

  expect(screen.getByRole('alert')).toHaveTextContent('Could not undo. Try again.');
});

test('can retry a failed undo', async () => {
  database.faults.isNextWriteFailing = true;
  await pressButton('Undo');

  await pressButton('Undo');

  expect(await listNewSales(database)).toEqual([]);
});

test('does not cover the header of the form', async () => {
  await pressButton('Add sale');

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});
