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

export function createCustomReportRequest({ start, end }: DateRange): ReportRequest {
  return { rangeType: 'custom', anchorDate: end, start, end };
}

/** Sets one bound. The other one follows when the range would otherwise be reversed. */
export function moveRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: LocalDate,
): DateRange {
  const movedRange = { ...range, [bound]: date };
  return movedRange.start <= movedRange.end ? movedRange : { start: date, end: date };
}
