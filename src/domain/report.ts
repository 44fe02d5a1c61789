import type { LocalDate } from './localDate';
import { type DateRange, resolvePeriod } from './period';

/** The most sales that a PDF with the full table holds. */
export const MAX_FULL_REPORT_SALE_COUNT = 30_000;

export const PERIOD_UNITS_BY_RANGE_TYPE = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
  quarterly: 'quarter',
  yearly: 'year',
} as const;

export type CalendarRangeType = keyof typeof PERIOD_UNITS_BY_RANGE_TYPE;
export type ReportRangeType = CalendarRangeType | 'custom';

/** "full" lists every sale; "summary" has totals only. */
export type ReportKind = 'full' | 'summary';

export interface ReportRequest extends DateRange {
  rangeType: ReportRangeType;
  anchorDate: LocalDate;
}

export function createReportRequest(
  rangeType: CalendarRangeType,
  anchorDate: LocalDate,
): ReportRequest {
  const unit = PERIOD_UNITS_BY_RANGE_TYPE[rangeType];
  return { rangeType, anchorDate, ...resolvePeriod({ unit, anchorDate }) };
}
