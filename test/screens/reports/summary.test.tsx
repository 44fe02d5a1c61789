import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { openTab, pressButton } from '../../support/interactions';
import { addSale } from '../../support/saleForm';
import { delayMethod, listLabels, openReports } from './openReports';

const TWELVE_CATEGORIES = Array.from({ length: 12 }, (_, index) => ({
  categoryName: `Shelf ${index + 1}`,
  unitAmountMinor: (index + 1) * 100,
}));

describe('category subtotals', () => {
  test('state each share of the total', async () => {
    await openReports({
      sales: [
        { categoryName: null, unitAmountMinor: 10 },
        { categoryName: 'Bakery', unitAmountMinor: 2500 },
        { categoryName: 'Drinks', unitAmountMinor: 7490 },
      ],
    });

    expect(listLabels(/%, /)).toEqual([
      'Drinks, 75%, 74.90\u00a0€',
      'Bakery, 25%, 25.00\u00a0€',
      'Uncategorised, <1%, 0.10\u00a0€',
    ]);
  });

  test.each([
    [4, 4],
    [5, 3],
    [12, 3],
  ])('of %i categories take %i rows', async (categoryCount, expectedRowCount) => {
    await openReports({ sales: TWELVE_CATEGORIES.slice(0, categoryCount) });

    expect(listLabels(/^Shelf/)).toHaveLength(expectedRowCount);
  });

  test('are all in a sheet', async () => {
    await openReports({ sales: TWELVE_CATEGORIES });

    await pressButton('See all 12');

    expect(new Set(listLabels(/^Shelf/)).size).toBe(12);
  });
});

describe('an empty range', () => {
  beforeEach(() => openReports({ sales: [{ soldAt: '2026-12-31T10:00:00' }] }));

  test('says that it has no sales', () => {
    expect(screen.getByText('No sales in this range')).toBeOnTheScreen();
  });

  test.each(['Generate PDF', 'Summary PDF', 'Print', 'Export CSV'])('disables %s', name => {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('while another range loads', () => {
  test('the figures of the previous one are hidden', async () => {
    const { database } = await openReports({ sales: [{}] });
    delayMethod(database, 'execute', 1000);

    await pressButton('Previous period');

    expect(screen.queryAllByText(/2\.50/)).toEqual([]);
  });

  test('the empty state of the previous one is hidden', async () => {
    const { database } = await openReports({ sales: [{ soldAt: '2026-12-31T10:00:00' }] });
    delayMethod(database, 'execute', 1000);

    await pressButton('Previous period');

    expect(screen.queryByText('No sales in this range')).toBeNull();
  });
});

describe('a new sale', () => {
  test('counts at once', async () => {
    await openReports({ sales: [{}] });

    await addSale({ amountText: '3' });

    expect(listLabels(/^Total/)).toEqual(['Total, 5.50\u00a0€, 2 sales']);
  });

  test('counts after a return from another tab', async () => {
    await openReports({ sales: [{}] });
    await openTab('Dashboard');
    await addSale({ amountText: '3' });

    await openTab('Reports');

    expect(listLabels(/^Total/)).toEqual(['Total, 5.50\u00a0€, 2 sales']);
  });
});

test('Retry loads a range whose read failed', async () => {
  const { database } = await openReports({ sales: [{ soldAt: '2026-12-31T10:00:00' }] });
  database.faults.areReadsFailing = true;
  await pressButton('Previous period');
  database.faults.areReadsFailing = false;

  await pressButton('Retry');

  expect(listLabels(/^Total/)).toEqual(['Total, 2.50\u00a0€, 1 sale']);
});

test.each([
  [844, 1, 'By category'],
  [667, 1, 'Generate PDF'],
  [844, 1.3, 'Generate PDF'],
])('at height %i with font scale %d puts "%s" first', async (height, fontScale, expectedText) => {
  Dimensions.set({ window: { width: 390, height, scale: 3, fontScale } });

  await openReports({ sales: [{}] });

  expect(screen.getAllByText(/^(By category|Generate PDF)$/)[0]).toHaveTextContent(expectedText);
});
