import { screen } from '@testing-library/react-native';
import { listStoredSales } from '../support/database';
import { openTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { selectCurrency } from '../support/settings';

describe('Acceptance check 8: currency', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      sales: [{ unitAmountMinor: 250, quantity: 3 }],
      settings: { currencySymbol: '€', currencyPosition: 'before' },
    });
    await selectCurrency('CHF', 'After');
  });

  describe.each(['Dashboard', 'History', 'Reports'])('%s', tabName => {
    beforeEach(() => openTab(tabName));

    test('shows the total as "7.50 CHF"', () => {
      expect(screen.getAllByText('7.50 CHF')[0]).toBeOnTheScreen();
    });

    test('shows no amount with the previous symbol', () => {
      expect(screen.queryAllByText(/€/)).toEqual([]);
    });
  });

  test('leaves the stored values unchanged', async () => {
    expect(await listStoredSales(services.database)).toMatchObject([
      { unitAmountMinor: 250, quantity: 3 },
    ]);
  });
});
