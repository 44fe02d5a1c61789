import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, waitUntilIdle } from '../../support/interactions';
import { launchApp } from '../../support/renderApp';
import { addSale } from '../../support/saleForm';
import { slowDownWrites } from '../../support/slowWrites';
import { getTile, listNewSales, listTileLabels, pressTiles, renderAppWithTiles } from './tiles';

let services;
let database;

beforeEach(async () => {
  services = await renderAppWithTiles();
  database = services.database;
});

describe('one tap', () => {
  test('stores one unit of the product as it was last sold', async () => {
    await pressTiles('Espresso');

    expect(await listNewSales(database)).toMatchObject([
      {
        productName: 'Espresso',
        unitAmountMinor: 250,
        quantity: 1,
        categoryName: 'Drinks',
        paymentMethod: null,
        note: null,
        soldAt: '2027-01-22T14:32:00',
      },
    ]);
  });

  test('updates the figures', async () => {
    await pressTiles('Espresso');

    expect(screen.getByRole('button', { name: 'Today’s revenue, 2.50 €' })).toBeOnTheScreen();
  });

  test('gives haptic feedback', async () => {
    await pressTiles('Espresso');

    expect(services.haptics.triggerLightImpact).toHaveBeenCalledTimes(1);
  });
});

describe('repeated taps', () => {
  test('show the quantity in the toast', async () => {
    await pressTiles('Espresso', 'Espresso', 'Espresso');

    expect(screen.getByRole('alert')).toHaveTextContent('Espresso × 3 · 7.50 €');
  });

  test('raise one sale for as long as each restarts the toast', async () => {
    await pressTiles('Espresso');
    await advanceTime(4_000);
    await pressTiles('Espresso');
    await advanceTime(4_000);

    await pressTiles('Espresso');

    expect(await listNewSales(database)).toMatchObject([{ quantity: 3 }]);
  });

  test('start a new sale once the toast has expired', async () => {
    await pressTiles('Espresso');
    await advanceTime(5_000);

    await pressTiles('Espresso');

    expect(await listNewSales(database)).toMatchObject([{ quantity: 1 }, { quantity: 1 }]);
  });

  test.each([0, 150])('lose none of twenty across tiles with writes of %i ms', async durationMs => {
    slowDownWrites(database, durationMs);
    const order = ['Espresso', 'Espresso', 'Espresso', 'Croissant', 'Croissant'];

    await pressTiles(...order, ...order, ...order, ...order);
    await advanceTime(4_000);

    const quantities = (await listNewSales(database)).map(sale => sale.quantity);
    expect(quantities).toEqual([3, 2, 3, 2, 3, 2, 3, 2]);
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    await pressTiles('Espresso');
    database.faults.isNextWriteFailing = true;
  });

  test('names the product in an error toast', async () => {
    await pressTiles('Espresso');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Could not save the last Espresso. Try again.',
    );
  });

  test('is not counted by the next tap', async () => {
    await pressTiles('Espresso', 'Espresso');

    expect(screen.getByRole('button', { name: 'Today’s revenue, 5.00 €' })).toBeOnTheScreen();
  });

  test('stays marked on its tile after a later sale replaces the toast', async () => {
    await pressTiles('Espresso', 'Croissant');

    expect(getTile('Espresso')).toHaveTextContent(/Not saved/);
  });

  test('is no longer marked after a retry', async () => {
    await pressTiles('Espresso');

    await pressTiles('Espresso');

    expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
  });
});

describe('a long press', () => {
  beforeEach(async () => {
    fireEvent(getTile('Espresso'), 'longPress');
    await waitUntilIdle();
  });

  test('stores nothing by itself', async () => {
    expect(await listNewSales(database)).toEqual([]);
  });

  test('opens the form ready to save', async () => {
    await pressButton('Save');

    expect(await listNewSales(database)).toMatchObject([
      { productName: 'Espresso', unitAmountMinor: 250, quantity: 1, categoryName: 'Drinks' },
    ]);
  });
});

describe('the tiles', () => {
  test('gain a new product at once', async () => {
    await addSale({ productName: 'Tea', amountText: '3' });

    expect(listTileLabels()[2]).toBe('Sell Tea, 3.00\u00a0€');
  });

  test('show a new price in the same position', async () => {
    await addSale({ productName: 'Croissant', amountText: '2' });

    expect(listTileLabels()[1]).toBe('Sell Croissant, 2.00\u00a0€');
  });

  test('keep their positions across a relaunch after a forgotten sale', async () => {
    await addSale({ productName: 'Croissant', amountText: '1.90', date: '2027-01-21' });
    screen.unmount();

    await launchApp(services);

    expect(listTileLabels()).toEqual(['Sell Espresso, 2.50\u00a0€', 'Sell Croissant, 1.90\u00a0€']);
  });

  test('open the form from the first free one', async () => {
    await pressButton('New product');

    expect(screen.getByRole('heading', { name: 'Add sale' })).toBeOnTheScreen();
  });
});
