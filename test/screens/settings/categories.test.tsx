import { fireEvent, screen } from '@testing-library/react-native';
import { listCategories } from '../../../src/services/database/categoryRepository';
import { listStoredSales } from '../../support/database';
import { fillField, openTab, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { pressSettingsRow } from '../../support/settings';

async function submitName(buttonName, categoryName) {
  await pressButton(buttonName);
  await fillField('Category name', categoryName);
  await pressButton('Save');
}

describe('without categories', () => {
  test('shows the empty state', async () => {
    await renderApp();

    await pressSettingsRow('Categories, 0');

    expect(screen.getByRole('heading', { name: 'No categories yet' })).toBeOnTheScreen();
  });

  test('recovers from a failed read with Retry', async () => {
    const { database } = await renderApp();
    database.faults.areReadsFailing = true;
    await pressSettingsRow('Categories');
    database.faults.areReadsFailing = false;

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'No categories yet' })).toBeOnTheScreen();
  });
});

describe('with categories', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderApp({
      sales: [{ categoryName: 'Épicerie' }, { categoryName: 'Drinks' }, { categoryName: 'Drinks' }],
    }));
    await pressSettingsRow('Categories, 2');
  });

  test('lists an added category', async () => {
    await submitName('Add a category', 'Lunch');

    expect(screen.getByRole('button', { name: 'Rename Lunch, 0 sales' })).toBeOnTheScreen();
  });

  test('adds one category when Save is tapped twice', async () => {
    await pressButton('Add a category');
    await fillField('Category name', 'Lunch');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(await listCategories(database)).toHaveLength(3);
  });

  test.each(['Coffee', 'DRINKS'])('keeps the color when Drinks is renamed to %s', async name => {
    await submitName('Rename Drinks, 2 sales', name);

    expect((await listCategories(database))[1]).toMatchObject({ name, colorIndex: 1 });
  });

  test('shows a new name on the Dashboard', async () => {
    await submitName('Rename Épicerie, 1 sale', 'Groceries');
    await pressButton('Back');

    await openTab('Dashboard');

    expect(screen.getByText('Groceries')).toBeOnTheScreen();
  });

  test.each(['Add a category', 'Rename Drinks, 2 sales'])(
    'refuses an existing name from "%s"',
    async buttonName => {
      await submitName(buttonName, ' épicerie');

      expect(screen.getByRole('alert')).toHaveTextContent(/already exists/);
    },
  );

  test('states how many sales a deletion affects', async () => {
    await pressButton('Delete Drinks');

    expect(screen.getByText(/^2 sales will become uncategorised/)).toBeOnTheScreen();
  });

  test.each([
    ['Delete', [false, true, true]],
    ['Cancel', [false, false, false]],
  ])('after "%s" leaves the sales uncategorized as %j', async (buttonName, expected) => {
    await pressButton('Delete Drinks');

    await pressButton(buttonName);

    const sales = await listStoredSales(database);
    expect(sales.map(sale => sale.categoryId === null)).toEqual(expected);
  });

  test('reports a failed deletion', async () => {
    await pressButton('Delete Drinks');
    database.faults.isNextWriteFailing = true;

    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not delete the category/);
  });
});
