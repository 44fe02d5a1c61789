import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { advanceTime, pressButton, returnToForeground } from '../../support/interactions';
import { launchApp, renderApp } from '../../support/renderApp';
import { seedServices } from '../../support/seedServices';
import { setNow } from '../../support/time';

const ONE_SALE = { sales: [{ unitAmountMinor: 250 }] };

/** Starts the app with `readTotals` answering each query of revenue. Returns the spy. */
async function launchAppWithTotalsStub(readTotals) {
  const services = await seedServices(ONE_SALE);
  const { execute } = services.database;
  const executeSpy = jest
    .spyOn(services.database, 'execute')
    .mockImplementation(statement =>
      statement.sql.includes('revenueMinor') ? readTotals() : execute(statement),
    );
  await launchApp(services);
  return executeSpy;
}

describe('while loading', () => {
  beforeEach(() => launchAppWithTotalsStub(() => new Promise(() => {})));

  test('shows a skeleton', () => {
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows no false empty state', () => {
    expect(screen.queryByText(/No sales|0\.00/)).not.toBeOnTheScreen();
  });
});

describe('after a failed read', () => {
  let executeSpy;

  beforeEach(async () => {
    executeSpy = await launchAppWithTotalsStub(() => Promise.reject(new Error('disk I/O error')));
  });

  test('shows the error', () => {
    expect(screen.getByRole('heading', { name: 'Could not load your data' })).toBeOnTheScreen();
  });

  test('loads the figures on Retry', async () => {
    executeSpy.mockRestore();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'January revenue, 2.50 €' })).toBeOnTheScreen();
  });
});

describe('a new day', () => {
  test('starts at midnight', async () => {
    setNow('2027-01-22T23:59:58');
    await renderApp(ONE_SALE);

    await advanceTime(2_000);

    expect(screen.getByRole('button', { name: 'Today’s sales, 0' })).toBeOnTheScreen();
  });

  test('starts when the app returns to the foreground', async () => {
    await renderApp(ONE_SALE);
    setNow('2027-02-01T08:00:00');

    await returnToForeground();

    expect(screen.getByRole('button', { name: 'February revenue, 0.00 €' })).toBeOnTheScreen();
  });
});

test.each([
  [844, 1, 'Last 7 days'],
  [568, 1, 'Quick sale'],
  [844, 1.3, 'Quick sale'],
])('at height %i with font scale %d puts "%s" first', async (height, fontScale, expected) => {
  Dimensions.set({ window: { width: 390, height, scale: 3, fontScale } });

  await renderApp(ONE_SALE);

  expect(screen.getAllByText(/^(Quick sale|Last 7 days)$/)[0]).toHaveTextContent(expected);
});

test.each([
  [844, 'January revenue'],
  [568, 'No sales yet'],
])('without sales at height %i puts "%s" first', async (height, expected) => {
  Dimensions.set({ window: { width: 390, height, scale: 3, fontScale: 1 } });

  await renderApp();

  expect(screen.getAllByText(/^(No sales yet|January revenue)$/)[0]).toHaveTextContent(expected);
});
