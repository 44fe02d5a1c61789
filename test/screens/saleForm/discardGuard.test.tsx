import { screen } from '@testing-library/react-native';
import { listCategories } from '../../../src/services/database/categoryRepository';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { openFilledSaleForm } from '../../support/saleForm';

test('closes an untouched form without asking', async () => {
  await renderApp();
  await pressButton('Add sale');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'No sales yet' })).toBeOnTheScreen();
});

describe('closing with unsaved input', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderApp());
    await openFilledSaleForm({ newCategoryName: 'Drinks' });
    await pressButton('Close');
  });

  test('asks first', () => {
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('returns to the input on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Product')).toHaveDisplayValue('Espresso');
  });

  test('returns to the empty Dashboard on Discard', async () => {
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'No sales yet' })).toBeOnTheScreen();
  });

  test('creates no category on Discard', async () => {
    await pressButton('Discard');

    expect(await listCategories(database)).toEqual([]);
  });
});
