import {
  type HourTotals,
  sumByDate,
  sumByHour,
  sumByWeekday,
  type WeekdayTotals,
} from '../../domain/busiestTimes';
import type { DateRange } from '../../domain/period';
import { createRevenueTrend, type RevenueTrend } from '../../domain/revenueTrend';
import type { ProductTotals } from '../../domain/totals';
import type { Database } from '../database/database';
import { listDatedHourTotals } from '../database/reportTotalsRepository';
import { listTopProducts } from '../database/totalsRepository';

const TOP_PRODUCT_COUNT = 5;

export interface ReportInsights {
  range: DateRange;
  trend: RevenueTrend;
  topProducts: ProductTotals[];
  weekdayTotals: WeekdayTotals[];
  hourTotals: HourTotals[];
}

export async function loadReportInsights(
  database: Database,
  range: DateRange,
): Promise<ReportInsights> {
  // In sequence, so that a save or the next range's summary queues behind one scan at most.
  const datedHours = await listDatedHourTotals(database, range);
  const topProducts = await listTopProducts(database, { range }, TOP_PRODUCT_COUNT);

  const dailyTotals = sumByDate(datedHours);
  return {
    range,
    trend: createRevenueTrend(dailyTotals, range),
    topProducts,
    weekdayTotals: sumByWeekday(dailyTotals),
    hourTotals: sumByHour(datedHours),
  };
}
