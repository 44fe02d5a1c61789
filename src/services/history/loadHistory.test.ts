import { JANUARY_2027 } from '../../../test/support/builders';
import { insertSales, openTestDatabase } from '../../../test/support/database';
import { markSaleDeleted } from '../database/saleDeletionRepository';
import { appendHistoryPage, isLastPageFull, loadHistory, refreshHistory } from './loadHistory';

const filter = { range: JANUARY_2027 };

/** 125 sales in the same second on each of two days, so that both page boundaries split a tie. */
const SALES = Array.from({ length: 250 }, (_, index) => ({
  id: `sale-${index}`,
  categoryName: 'Drinks',
  soldAt: index < 125 ? '2027-01-20T10:00:00' : '2027-01-21T10:00:00',
}));

async function loadPages(pageCount: number) {
  const database = await openTestDatabase(SALES);
  return { database, history: await loadHistory(database, { filter, pageCount }) };
}

describe('loadHistory', () => {
  test('loads one page', async () => {
    const { history } = await loadPages(1);

    expect(history.sales).toHaveLength(100);
  });

  test('includes the unloaded sales in a day’s totals', async () => {
    const { history } = await loadPages(1);

    expect(history.dailyTotals).toEqual([
      { date: '2027-01-21', saleCount: 125, revenueMinor: 31_250 },
    ]);
  });

  test('includes the last second of the range', async () => {
    const database = await openTestDatabase([{ id: 'last', soldAt: '2027-01-31T23:59:59' }]);

    const history = await loadHistory(database, { filter, pageCount: 1 });

    expect(history.sales).toMatchObject([{ id: 'last' }]);
  });

  test.each([
    ['oeuf', 'Œuf dur'],
    ["d'epices", 'Pain d’épices'],
    ['PAIN  D', 'Pain d’épices'],
    ['%', '70% cocoa'],
    ['_', 'gift_card'],
  ])('the search %j finds only %j', async (searchText, expectedName) => {
    const names = ['Œuf dur', 'Pain d’épices', '70% cocoa', 'gift_card'];
    const database = await openTestDatabase(names.map(productName => ({ productName })));

    const history = await loadHistory(database, {
      filter: { ...filter, searchText },
      pageCount: 1,
    });

    expect(history.sales).toMatchObject([{ productName: expectedName }]);
  });
});

test.each([
  [2, true],
  [3, false],
])('isLastPageFull of %i pages of 250 sales is %s', async (pageCount, expected) => {
  const { history } = await loadPages(pageCount);

  expect(isLastPageFull(history)).toBe(expected);
});

describe('appendHistoryPage', () => {
  test('lists each sale once, newest first', async () => {
    const { database, history } = await loadPages(2);

    const { sales } = await appendHistoryPage(database, history);

    expect(sales.map(sale => sale.id)).toEqual(SALES.map(sale => sale.id).reverse());
  });

  test('adds the totals of the page’s new day', async () => {
    const { database, history } = await loadPages(1);

    const { dailyTotals } = await appendHistoryPage(database, history);

    expect(dailyTotals).toEqual([
      { date: '2027-01-20', saleCount: 125, revenueMinor: 31_250 },
      { date: '2027-01-21', saleCount: 125, revenueMinor: 31_250 },
    ]);
  });

  test('reads one range of the time index without sorting', async () => {
    const { database, history } = await loadPages(1);
    const executeSpy = jest.spyOn(database, 'execute');

    await appendHistoryPage(database, history);

    const [{ sql, parameters }] = executeSpy.mock.calls[0];
    const steps = await database.execute({ sql: `EXPLAIN QUERY PLAN ${sql}`, parameters });
    expect(steps.map(step => step.detail)).toEqual([
      'SEARCH sales USING INDEX sales_by_time (deleted_at=? AND sold_at>? AND sold_at<?)',
      expect.stringMatching(/^SEARCH categories/),
    ]);
  });
});

describe('refreshHistory', () => {
  test.each([
    { productName: 'Tea' },
    { unitAmountMinor: 251 },
    { quantity: 2 },
    { categoryName: null },
    { paymentMethod: 'cash' },
    { note: 'First line\nIt’s | 100% "text"' },
    { soldAt: '2027-01-20T11:00:00' },
    { soldAt: '2026-12-31T10:00:00' },
    { id: 'new-sale' },
  ])('equals a full load after saving %j', async changes => {
    const { database, history } = await loadPages(2);
    await insertSales(database, [{ ...SALES[140], ...changes }]);

    const refreshedHistory = await refreshHistory(database, history);

    expect(refreshedHistory).toEqual(await loadHistory(database, { filter, pageCount: 2 }));
  });

  test('fills the last page after a deletion', async () => {
    const { database, history } = await loadPages(1);
    await markSaleDeleted(database, 'sale-200');

    const { sales } = await refreshHistory(database, history);

    expect(sales[99].id).toBe('sale-149');
  });

  test('replaces only the edited sale', async () => {
    const { database, history } = await loadPages(3);
    await insertSales(database, [{ ...SALES[140], quantity: 2 }]);

    const { sales } = await refreshHistory(database, history);

    expect(sales.filter(sale => !history.sales.includes(sale))).toMatchObject([{ id: 'sale-140' }]);
  });
});
