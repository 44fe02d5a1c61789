import {
  getDatePart,
  getEndOfDay,
  type LocalDateTime,
  parseLocalDate,
  replaceDatePart,
} from './localDate';
import { isExactAmount } from './money';
import { addUnits } from './period';

/** The same day and time one month earlier, or that month's end when it lacks the day. */
export function getComparisonCutoff(now: LocalDateTime): LocalDateTime {
  const date = addUnits(getDatePart(now), -1, 'month');
  const hasSameDay = parseLocalDate(date).date() === parseLocalDate(now).date();
  return hasSameDay ? replaceDatePart(now, date) : getEndOfDay(date);
}

/** Returns a whole percentage, or `null` when there is nothing to compare. */
export function calculatePercentChange(currentMinor: number, previousMinor: number): number | null {
  if (previousMinor === 0 || !isExactAmount(previousMinor) || !isExactAmount(currentMinor)) {
    return null;
  }
  return Math.round((currentMinor / previousMinor) * 100) - 100;
}
