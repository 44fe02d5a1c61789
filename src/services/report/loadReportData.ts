import type { DateRange } from '../../domain/period';
import { MAX_FULL_REPORT_SALE_COUNT, type ReportKind } from '../../domain/report';
import { createReportSummary } from '../../domain/reportSummary';
import type { Database } from '../database/database';
import { listReportSales } from '../database/reportSaleRepository';
import { listCategoryPaymentTotals } from '../database/reportTotalsRepository';
import { getSaleTotals, listDailyTotals, listTopProducts } from '../database/totalsRepository';

const TOP_PRODUCT_COUNT = 10;

export type SalesSnapshot = Awaited<ReturnType<typeof loadReportData>>;

async function assertFullReportSize(database: Database, range: DateRange): Promise<void> {
  const { saleCount } = await getSaleTotals(database, { range });
  if (saleCount > MAX_FULL_REPORT_SALE_COUNT) {
    throw new RangeError(
      `saleCount must be at most ${MAX_FULL_REPORT_SALE_COUNT} for a full report, received ${saleCount}`,
    );
  }
}

/** `sales` is empty for a summary, and `dailyTotals` for a full report. */
export async function loadReportData(database: Database, range: DateRange, kind: ReportKind) {
  if (kind === 'full') {
    await assertFullReportSize(database, range);
  }

  // The database runs calls in order and these are queued in one tick, so no write can run between
  // them: the rows and all totals describe the same sales.
  const [categoryPaymentTotals, topProducts, sales, dailyTotals] = await Promise.all([
    listCategoryPaymentTotals(database, range),
    listTopProducts(database, { range }, TOP_PRODUCT_COUNT),
    kind === 'full' ? listReportSales(database, { range }) : [],
    kind === 'summary' ? listDailyTotals(database, { range }) : [],
  ]);
  return { ...createReportSummary(categoryPaymentTotals), topProducts, sales, dailyTotals };
}
