import { addDays, type LocalDate } from '../../domain/localDate';
import { type SaleTotals, ZERO_TOTALS } from '../../domain/money';
import { resolvePeriod } from '../../domain/period';
import type { Tiles } from '../../domain/quickSale';
import type { CategorizedSale } from '../../domain/sale';
import { type DailyTotals, fillMissingDays, type ProductTotals } from '../../domain/totals';
import type { Database } from '../database/database';
import { listLatestSales } from '../database/saleRepository';
import { getSaleTotals, listDailyTotals, listTopProducts } from '../database/totalsRepository';
import { loadQuickSaleTiles } from './loadQuickSaleTiles';

const LATEST_SALE_COUNT = 5;

export interface Dashboard {
  monthTotals: SaleTotals;
  todayTotals: SaleTotals;
  bestSeller: ProductTotals | null;
  lastSevenDays: DailyTotals[];
  /** Empty only when no sale exists at all. */
  latestSales: CategorizedSale[];
  tiles: Tiles;
}

export async function loadDashboard(database: Database, today: LocalDate): Promise<Dashboard> {
  const monthRange = resolvePeriod({ unit: 'month', anchorDate: today });
  const sevenDayRange = { start: addDays(today, -6), end: today };

  const [monthTotals, topProducts, dailyTotals, latestSales, tiles] = await Promise.all([
    getSaleTotals(database, { range: monthRange }),
    listTopProducts(database, { range: monthRange }, 1),
    listDailyTotals(database, { range: sevenDayRange }),
    listLatestSales(database, LATEST_SALE_COUNT),
    loadQuickSaleTiles(database, today),
  ]);

  return {
    monthTotals,
    todayTotals: dailyTotals.find(totals => totals.date === today) ?? ZERO_TOTALS,
    bestSeller: topProducts[0] ?? null,
    lastSevenDays: fillMissingDays(dailyTotals, sevenDayRange),
    latestSales,
    tiles,
  };
}
