import { addDays } from './localDate';
import { type SaleTotals, sumTotals } from './money';
import { containsDate, countDays, type DateRange, resolvePeriod } from './period';
import type { DailyTotals } from './totals';

export type TrendUnit = 'day' | 'week' | 'month' | 'year';

/** The longest range for each unit, which keeps a chart at 31 bars or fewer. */
const UNIT_LIMITS = [
  { unit: 'day', maxDayCount: 31 },
  { unit: 'week', maxDayCount: 150 },
  { unit: 'month', maxDayCount: 900 },
] as const;

export interface RevenueTrend {
  unit: TrendUnit;
  /** Consecutive calendar units. The first and the last are cut at the bounds of the range. */
  buckets: (DateRange & SaleTotals)[];
}

function splitRange(range: DateRange, unit: TrendUnit): DateRange[] {
  const parts: DateRange[] = [];
  for (let start = range.start; start <= range.end;) {
    const { end } = resolvePeriod({ unit, anchorDate: start });
    parts.push({ start, end: end < range.end ? end : range.end });
    start = addDays(end, 1);
  }
  return parts;
}

export function createRevenueTrend(
  dailyTotals: readonly DailyTotals[],
  range: DateRange,
): RevenueTrend {
  const dayCount = countDays(range);
  const unit = UNIT_LIMITS.find(limit => dayCount <= limit.maxDayCount)?.unit ?? 'year';
  const buckets = splitRange(range, unit).map(part => ({
    ...part,
    ...sumTotals(dailyTotals.filter(totals => containsDate(part, totals.date))),
  }));

  // A custom range can start decades before the first sale.
  const firstIndex = unit === 'year' ? buckets.findIndex(bucket => bucket.saleCount > 0) : 0;
  return { unit, buckets: buckets.slice(firstIndex) };
}
