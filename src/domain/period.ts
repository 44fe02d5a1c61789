import { addDays, type LocalDate, parseLocalDate, toLocalDate } from './localDate';

export type PeriodUnit = 'day' | 'week' | 'month' | 'quarter' | 'year';

export const HISTORY_PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;
export type HistoryPeriodUnit = (typeof HISTORY_PERIOD_UNITS)[number];

/** The calendar unit that contains `anchorDate`. */
export interface Period<Unit extends PeriodUnit = PeriodUnit> {
  unit: Unit;
  anchorDate: LocalDate;
}

/** Both bounds are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

const UNIT_LENGTHS: Record<PeriodUnit, { count: number; of: 'day' | 'month' }> = {
  day: { count: 1, of: 'day' },
  week: { count: 7, of: 'day' },
  month: { count: 1, of: 'month' },
  quarter: { count: 3, of: 'month' },
  year: { count: 12, of: 'month' },
};

/** A day that the target month lacks becomes its last day. */
export function addUnits(date: LocalDate, unitCount: number, unit: PeriodUnit): LocalDate {
  const length = UNIT_LENGTHS[unit];
  return toLocalDate(parseLocalDate(date).add(unitCount * length.count, length.of));
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date: LocalDate): number {
  return (parseLocalDate(date).day() + 6) % 7;
}

function getPeriodStart({ unit, anchorDate }: Period): LocalDate {
  const anchor = parseLocalDate(anchorDate);
  switch (unit) {
    case 'week':
      return addDays(anchorDate, -getWeekdayIndex(anchorDate));
    case 'quarter':
      return toLocalDate(anchor.startOf('month').subtract(anchor.month() % 3, 'month'));
    default:
      return toLocalDate(anchor.startOf(unit));
  }
}

export function resolvePeriod(period: Period): DateRange {
  const start = getPeriodStart(period);
  return { start, end: addDays(addUnits(start, 1, period.unit), -1) };
}

/** Moves by whole units. The anchor never passes `today`. */
export function shiftPeriod<Unit extends PeriodUnit>(
  { unit, anchorDate }: Period<Unit>,
  unitCount: number,
  today: LocalDate,
): Period<Unit> {
  const shiftedDate = addUnits(anchorDate, unitCount, unit);
  return { unit, anchorDate: shiftedDate > today ? today : shiftedDate };
}

export function containsDate({ start, end }: DateRange, date: LocalDate): boolean {
  return start <= date && date <= end;
}

export function countDays({ start, end }: DateRange): number {
  return parseLocalDate(end).diff(parseLocalDate(start), 'day') + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.start, index));
}
