import { JANUARY_2027 } from '../../../test/support/builders';
import { insertSales, openTestDatabase } from '../../../test/support/database';
import { markSaleDeleted, purgeSales, undoSaleDeletions } from '../database/saleDeletionRepository';
import { appendHistoryPage, loadHistory, refreshHistory } from './loadHistory';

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

async function explainFirstStatement(database, operation) {
  const executeSpy = jest.spyOn(database, 'execute');
  await operation();
  const [{ sql, parameters }] = executeSpy.mock.calls[0];
  const steps = await database.execute({ sql: `EXPLAIN QUERY PLAN ${sql}`, parameters });
  return steps.map(step => step.detail);
}

describe('loadHistory', () => {
  test('loads one page', async () => {
    const { history } = await loadPages(1);

    expect(history.sales).toHaveLength(100);
  });

  test('has no end cursor after the last page', async () => {
    const { history } = await loadPages(3);

    expect(history.endCursor).toBeUndefined();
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

    const plan = await explainFirstStatement(database, () => appendHistoryPage(database, history));

    expect(plan).toEqual([
      'SEARCH sales USING INDEX sales_by_time (deleted_at=? AND sold_at>? AND sold_at<?)',
      expect.stringMatching(/^SEARCH categories/),
    ]);
  });
});

describe('refreshHistory', () => {
  let database;
  let history;

  /** The sale is at index 109 of the 200 that are loaded. */
  async function editSale(changes) {
    await insertSales(database, [{ ...SALES[140], ...changes }]);
  }

  beforeEach(async () => {
    ({ database, history } = await loadPages(2));
  });

  test('replaces only the edited sale', async () => {
    await editSale({ quantity: 2 });

    const { sales } = await refreshHistory(database, history, ['sale-140']);

    expect(sales.filter(sale => !history.sales.includes(sale))).toMatchObject([
      { id: 'sale-140', quantity: 2 },
    ]);
  });

  test.each([
    ['a newer day', '2027-01-22T09:00:00', 0],
    ['an older loaded day', '2027-01-20T11:00:00', 124],
    ['an unloaded page', '2027-01-20T09:00:00', -1],
    ['another period', '2026-12-31T10:00:00', -1],
  ])('a sale moved to %s (%s) has index %i', async (_destination, soldAt, expectedIndex) => {
    await editSale({ soldAt });

    const { sales } = await refreshHistory(database, history, ['sale-140']);

    expect(sales.findIndex(sale => sale.id === 'sale-140')).toBe(expectedIndex);
  });

  test.each(['2027-01-20T11:00:00', '2027-01-20T09:00:00'])(
    'updates the totals of both days after a move to %s',
    async soldAt => {
      await editSale({ soldAt });

      const { dailyTotals } = await refreshHistory(database, history, ['sale-140']);

      expect(dailyTotals).toMatchObject([
        { date: '2027-01-20', saleCount: 126 },
        { date: '2027-01-21', saleCount: 124 },
      ]);
    },
  );

  test('updates the totals of the last loaded day after its unloaded sale is deleted', async () => {
    await markSaleDeleted(database, 'sale-0');

    const { dailyTotals } = await refreshHistory(database, history, ['sale-0']);

    expect(dailyTotals).toContainEqual({
      date: '2027-01-20',
      saleCount: 124,
      revenueMinor: 31_000,
    });
  });

  test('leaves a sale that moved past the end cursor to the next page', async () => {
    await editSale({ soldAt: '2027-01-19T10:00:00' });
    const refreshedHistory = await refreshHistory(database, history, ['sale-140']);

    const { sales } = await appendHistoryPage(database, refreshedHistory);

    expect(sales.findIndex(sale => sale.id === 'sale-140')).toBe(249);
  });

  test('removes a purged sale', async () => {
    await markSaleDeleted(database, 'sale-249');
    await purgeSales(database, ['sale-249']);

    const { sales } = await refreshHistory(database, history, ['sale-249']);

    expect(sales[0].id).toBe('sale-248');
  });

  test('restores the sale at the end cursor after an undo', async () => {
    await markSaleDeleted(database, 'sale-50');
    const shortenedHistory = await refreshHistory(database, history, ['sale-50']);
    await undoSaleDeletions(database, ['sale-50']);

    const { sales } = await refreshHistory(database, shortenedHistory, ['sale-50']);

    expect(sales[199].id).toBe('sale-50');
  });

  test('reloads the pages after more changes than a page holds', async () => {
    const saleIds = SALES.map(sale => sale.id);
    await markSaleDeleted(database, 'sale-249');

    const { sales } = await refreshHistory(database, history, saleIds);

    expect(sales[199].id).toBe('sale-49');
  });

  test('looks up each sale by its id', async () => {
    const saleIds = SALES.slice(0, 30).map(sale => sale.id);

    const plan = await explainFirstStatement(database, () =>
      refreshHistory(database, history, saleIds),
    );

    expect(plan[0]).toBe('SEARCH sales USING INDEX sqlite_autoindex_sales_1 (id=?)');
  });
});
