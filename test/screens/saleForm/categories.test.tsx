import { screen } from '@testing-library/react-native';
import { listCategories } from '../../../src/services/database/categoryRepository';
import { listStoredSales } from '../../support/database';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { openFilledSaleForm } from '../../support/saleForm';

test('selects a new category', async () => {
  await renderApp();

  await openFilledSaleForm({ newCategoryName: 'Drinks' });

  expect(screen.getByRole('checkbox', { name: 'Drinks' })).toBeChecked();
});

test('selects the existing category for a name in another case', async () => {
  await renderApp({ sales: [{ categoryName: 'Épicerie' }] });

  await openFilledSaleForm({ newCategoryName: ' éPICERIE ' });

  expect(screen.getByRole('checkbox', { name: 'Épicerie' })).toBeChecked();
});

test('saves a name that was typed but not confirmed', async () => {
  const { database } = await renderApp();
  await openFilledSaleForm();
  await pressButton('New category');
  await fillField('Category name', 'Drinks');

  await pressButton('Save');

  expect(await listStoredSales(database)).toMatchObject([{ categoryName: 'Drinks' }]);
});

test('saves the chip that was pressed after typing a name', async () => {
  const { database } = await renderApp({ sales: [{ categoryName: 'Drinks' }] });
  await openFilledSaleForm();
  await pressButton('New category');
  await fillField('Category name', 'Dri');
  await pressControl('checkbox', 'Drinks');

  await pressButton('Save');

  expect(await listCategories(database)).toMatchObject([{ name: 'Drinks', saleCount: 2 }]);
});

test('clears the category when its chip is pressed again', async () => {
  const { database } = await renderApp();
  await openFilledSaleForm({ newCategoryName: 'Drinks' });
  await pressControl('checkbox', 'Drinks');

  await pressButton('Save');

  expect(await listStoredSales(database)).toMatchObject([{ categoryName: null }]);
});

test('refuses a name of 31 characters', async () => {
  await renderApp();

  await openFilledSaleForm({ newCategoryName: 'x'.repeat(31) });

  expect(screen.getByRole('alert')).toHaveTextContent('Use 30 characters or fewer.');
});

test('reveals the categories after the eighth on request', async () => {
  await renderApp({ sales: [...'ABCDEFGHIJ'].map(categoryName => ({ categoryName })) });
  await pressButton('Add sale');

  await pressButton('2 more');

  expect(screen.getByRole('checkbox', { name: 'J' })).toBeOnTheScreen();
});
