import { getDatePart } from '../../domain/localDate';
import type { SaleFilter } from '../../domain/sale';
import type { DailyTotals } from '../../domain/totals';
import type { Database } from '../database/database';
import {
  type HistorySale,
  listFingerprints,
  listHistoryPage,
  listSalesByFingerprint,
} from '../database/historyRepository';
import { listDailyTotals } from '../database/totalsRepository';

const PAGE_SIZE = 100;

export interface HistoryRequest {
  filter: SaleFilter;
  pageCount: number;
}

/** The first `pageCount` pages of the sales that match `filter`, newest first. */
export interface History extends HistoryRequest {
  sales: HistorySale[];
  /** For each day in `sales`, the totals of all its matching sales, loaded or not. */
  dailyTotals: DailyTotals[];
}

export function isLastPageFull({ sales, pageCount }: History): boolean {
  return sales.length === pageCount * PAGE_SIZE;
}

function compareNewestFirst(left: HistorySale, right: HistorySale): number {
  if (left.soldAt === right.soldAt) {
    return right.sequenceNumber - left.sequenceNumber;
  }
  return left.soldAt < right.soldAt ? 1 : -1;
}

async function listTotalsOfSaleDays(
  database: Database,
  filter: SaleFilter,
  sales: readonly HistorySale[],
): Promise<DailyTotals[]> {
  const newestSale = sales[0];
  const oldestSale = sales.at(-1);
  if (!newestSale || !oldestSale) {
    return [];
  }
  const range = { start: getDatePart(oldestSale.soldAt), end: getDatePart(newestSale.soldAt) };
  return listDailyTotals(database, { ...filter, range });
}

export async function loadHistory(
  database: Database,
  { filter, pageCount }: HistoryRequest,
): Promise<History> {
  const sales = await listHistoryPage(database, filter, pageCount * PAGE_SIZE);
  const dailyTotals = await listTotalsOfSaleDays(database, filter, sales);
  return { filter, pageCount, sales, dailyTotals };
}

export async function appendHistoryPage(database: Database, history: History): Promise<History> {
  const { filter, pageCount, sales, dailyTotals } = history;
  const pageSales = await listHistoryPage(database, filter, PAGE_SIZE, sales.at(-1));
  const loadedDates = new Set(dailyTotals.map(totals => totals.date));
  const salesOfNewDays = pageSales.filter(sale => !loadedDates.has(getDatePart(sale.soldAt)));
  const totalsOfNewDays = await listTotalsOfSaleDays(database, filter, salesOfNewDays);
  return {
    filter,
    pageCount: pageCount + 1,
    sales: [...sales, ...pageSales],
    dailyTotals: [...totalsOfNewDays, ...dailyTotals],
  };
}

/**
 * Gives the same result as `loadHistory`, but transfers only the sales that differ from those in
 * `history`. The others keep their identity, so their rows do not render again.
 */
export async function refreshHistory(database: Database, history: History): Promise<History> {
  const { filter, pageCount } = history;
  const storedFingerprints = new Set(
    await listFingerprints(database, filter, pageCount * PAGE_SIZE),
  );
  const loadedFingerprints = new Set(history.sales.map(sale => sale.fingerprint));

  const unchangedSales = history.sales.filter(sale => storedFingerprints.has(sale.fingerprint));
  const changedSales = await listSalesByFingerprint(
    database,
    [...storedFingerprints].filter(fingerprint => !loadedFingerprints.has(fingerprint)),
  );

  const sales = [...unchangedSales, ...changedSales].sort(compareNewestFirst);
  const dailyTotals = await listTotalsOfSaleDays(database, filter, sales);
  return { filter, pageCount, sales, dailyTotals };
}
