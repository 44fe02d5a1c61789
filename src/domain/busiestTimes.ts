import type { CurrencyDecimals } from './currency';
import type { LocalDate } from './localDate';
import { calculateAverageSale, type SaleTotals, sumTotals, ZERO_TOTALS } from './money';
import { getWeekdayIndex } from './period';
import type { DailyTotals } from './totals';

/** Always charted, so that a few sales are seen against a working day. */
const FIRST_DAYTIME_HOUR = 8;
const LAST_DAYTIME_HOUR = 18;

export interface HourTotals extends SaleTotals {
  /** From 0 to 23. */
  hour: number;
}

/** The sales of one hour of one date. */
export type DatedHourTotals = DailyTotals & HourTotals;

export interface WeekdayTotals extends SaleTotals {
  /** Monday is 0. */
  weekdayIndex: number;
  /** How many such weekdays had sales. A month has five of some and four of the others. */
  tradingDayCount: number;
}

export function sumByDate(datedHours: readonly DatedHourTotals[]): DailyTotals[] {
  const totalsByDate = new Map<LocalDate, SaleTotals>();
  for (const totals of datedHours) {
    totalsByDate.set(
      totals.date,
      sumTotals([totalsByDate.get(totals.date) ?? ZERO_TOTALS, totals]),
    );
  }
  return Array.from(totalsByDate, ([date, totals]) => ({ date, ...totals }));
}

/** Returns all seven weekdays, Monday first. */
export function sumByWeekday(dailyTotals: readonly DailyTotals[]): WeekdayTotals[] {
  const daysByWeekday = Array.from({ length: 7 }, (): DailyTotals[] => []);
  dailyTotals.forEach(totals => daysByWeekday[getWeekdayIndex(totals.date)]?.push(totals));
  return daysByWeekday.map((days, weekdayIndex) => ({
    weekdayIndex,
    tradingDayCount: days.length,
    ...sumTotals(days),
  }));
}

/** Averages over the days that had sales. The sale count keeps its fraction. */
export function calculateAverageDay(
  { revenueMinor, saleCount, tradingDayCount }: WeekdayTotals,
  decimals: CurrencyDecimals,
): SaleTotals {
  // A day's average is rounded by the same rule as a sale's.
  const averageMinor = calculateAverageSale({ revenueMinor, saleCount: tradingDayCount }, decimals);
  return averageMinor === null
    ? ZERO_TOTALS
    : { revenueMinor: averageMinor, saleCount: saleCount / tradingDayCount };
}

/** Returns consecutive hours: the daytime, extended to the earliest and the latest sale. */
export function sumByHour(datedHours: readonly DatedHourTotals[]): HourTotals[] {
  const hoursWithSales = new Set(datedHours.map(totals => totals.hour));
  const firstHour = Math.min(FIRST_DAYTIME_HOUR, ...hoursWithSales);
  const lastHour = Math.max(LAST_DAYTIME_HOUR, ...hoursWithSales);
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => {
    const hour = firstHour + index;
    return { hour, ...sumTotals(datedHours.filter(totals => totals.hour === hour)) };
  });
}
