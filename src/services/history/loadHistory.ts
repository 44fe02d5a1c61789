import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { getDatePart } from '../../domain/localDate';
import { containsDate } from '../../domain/period';
import type { SaleFilter } from '../../domain/sale';
import type { DailyTotals } from '../../domain/totals';
import type { Database } from '../database/database';
import {
  type HistorySale,
  listHistoryPage,
  listHistorySalesById,
  type SaleCursor,
} from '../database/historyRepository';
import { listDailyTotals } from '../database/totalsRepository';

const PAGE_SIZE = 100;

export interface HistoryRequest {
  filter: SaleFilter;
  pageCount: number;
}

export interface History extends HistoryRequest {
  /** The sales that match `filter`, from the newest down to `endCursor`. */
  sales: HistorySale[];
  /** For each day in `sales`, the totals of all its matching sales, loaded or not. */
  dailyTotals: DailyTotals[];
  /** The next page starts after it. `undefined` when every matching sale is loaded. */
  endCursor: SaleCursor | undefined;
}

function compareNewestFirst(left: SaleCursor, right: SaleCursor): number {
  if (left.soldAt === right.soldAt) {
    return right.sequenceNumber - left.sequenceNumber;
  }
  return left.soldAt < right.soldAt ? 1 : -1;
}

/** Reads the totals of the days that `affectedSales` span, and keeps those of the other days. */
async function updateDailyTotals(
  database: Database,
  history: History,
  affectedSales: readonly SaleCursor[],
): Promise<History> {
  const [start, ...laterDates] = affectedSales.map(sale => getDatePart(sale.soldAt)).sort();
  if (!start) {
    return history;
  }
  const range = { start, end: laterDates.at(-1) ?? start };
  const updatedTotals = await listDailyTotals(database, { ...history.filter, range });
  const otherTotals = history.dailyTotals.filter(({ date }) => !containsDate(range, date));
  return { ...history, dailyTotals: sortBy([...updatedTotals, ...otherTotals], 'date') };
}

export async function loadHistory(
  database: Database,
  { filter, pageCount }: HistoryRequest,
): Promise<History> {
  const limit = pageCount * PAGE_SIZE;
  const sales = await listHistoryPage(database, filter, limit);
  const history = { filter, pageCount, sales, dailyTotals: [], endCursor: sales[limit - 1] };
  return updateDailyTotals(database, history, sales);
}

export async function appendHistoryPage(database: Database, history: History): Promise<History> {
  if (!history.endCursor) {
    return history;
  }
  const pageSales = await listHistoryPage(database, history.filter, PAGE_SIZE, history.endCursor);
  const extendedHistory = {
    ...history,
    pageCount: history.pageCount + 1,
    sales: [...history.sales, ...pageSales],
    endCursor: pageSales[PAGE_SIZE - 1],
  };
  return updateDailyTotals(database, extendedHistory, pageSales);
}

/**
 * Reads only `changedSaleIds` again. The other sales keep their identity, so their rows do not
 * render. A sale that moved past `endCursor` is left to its page.
 */
export async function refreshHistory(
  database: Database,
  history: History,
  changedSaleIds: readonly string[],
): Promise<History> {
  // Each id is a parameter, and a statement takes at most 999.
  if (changedSaleIds.length > PAGE_SIZE) {
    return loadHistory(database, history);
  }
  const { filter, endCursor } = history;
  const [outdatedSales, unchangedSales] = partition(history.sales, sale =>
    changedSaleIds.includes(sale.id),
  );
  const [storedSales, updatedHistory] = await Promise.all([
    listHistorySalesById(database, filter, changedSaleIds),
    // The cursor's day is partly loaded, so a sale outside `sales` can change its totals.
    updateDailyTotals(database, history, endCursor ? [endCursor] : []),
  ]);
  const updatedSales = storedSales.filter(
    sale => !endCursor || compareNewestFirst(sale, endCursor) <= 0,
  );

  const sales = [...unchangedSales, ...updatedSales].sort(compareNewestFirst);
  const affectedSales = [...outdatedSales, ...updatedSales];
  return updateDailyTotals(database, { ...updatedHistory, sales }, affectedSales);
}
