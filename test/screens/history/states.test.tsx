import { screen } from '@testing-library/react-native';
import {
  listProductNames,
  listRowLabels,
  renderHistory,
  selectPeriodUnit,
} from '../../support/history';
import { fillField, openTab, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { delayReads } from './delayReads';

const sales = [{ productName: 'Quiche', soldAt: '2027-01-21T10:00:00' }, { productName: 'Tea' }];

test('says that a period has no sales', async () => {
  await renderHistory();

  expect(screen.getByText('No sales in this period')).toBeOnTheScreen();
});

test('writes the French count of zero in the singular', async () => {
  await renderApp({ settings: { language: 'fr' } });

  await openTab('Historique');

  expect(screen.getByLabelText('Total du jour, 0 vente, 0,00 €')).toBeOnTheScreen();
});

test('describes every field of a row', async () => {
  await renderHistory({
    sales: [{ quantity: 3, categoryName: 'Drinks', paymentMethod: 'card', note: 'Oat milk' }],
  });

  expect(listRowLabels()).toEqual(['Espresso, 7.50 €, 3 × 2.50 €, Drinks, Card, 14:32, Oat milk']);
});

test('updates a row after its sale is edited', async () => {
  await renderHistory({ sales });
  await pressButton(/^Tea,/);
  await fillField('Quantity', '4');

  await pressButton('Save');

  expect(listRowLabels()).toEqual(['Tea, 10.00 €, 4 × 2.50 €, Uncategorised, 14:32']);
});

test('shows a total above the safe integer range as unavailable', async () => {
  await renderHistory({
    sales: Array(901).fill({ unitAmountMinor: 999_999_999, quantity: 9_999 }),
  });

  expect(screen.getByLabelText('Day total, 901 sales, Unavailable')).toBeOnTheScreen();
});

describe('while a wider period loads', () => {
  async function selectSlowWeek(storedSales) {
    const { database } = await renderHistory({ sales: storedSales });
    delayReads(database, '2027-01-18T00:00:00', 200);
    await selectPeriodUnit('Week');
  }

  test('keeps the rows of the narrower period', async () => {
    await selectSlowWeek(sales);

    expect(listProductNames()).toEqual(['Tea']);
  });

  test('replaces the empty state of the narrower period with a placeholder', async () => {
    await selectSlowWeek([{ soldAt: '2027-01-21T10:00:00' }]);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});

describe('while another period loads', () => {
  beforeEach(async () => {
    const { database } = await renderHistory({ sales });
    delayReads(database, '2027-01-21T00:00:00', 200);
    await pressButton('Previous period');
  });

  test('shows a placeholder instead of the list', () => {
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows no figure in the footer', () => {
    expect(screen.getByLabelText('Day total, Loading')).toBeOnTheScreen();
  });
});

describe('after a failed read', () => {
  beforeEach(async () => {
    const { database } = await renderHistory({ sales });
    database.faults.areReadsFailing = true;
    await pressButton('Previous period');
    database.faults.areReadsFailing = false;
  });

  test('reports the failure', () => {
    expect(screen.getByText('Could not load your data')).toBeOnTheScreen();
  });

  test('lists the sales on Retry', async () => {
    await pressButton('Retry');

    expect(listProductNames()).toEqual(['Quiche']);
  });
});
