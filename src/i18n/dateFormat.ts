import 'dayjs/locale/fr';
import { type LocalDate, type LocalTime, parseLocalDate } from '../domain/localDate';
import type { DateRange } from '../domain/period';
import type { Language } from '../domain/settings';

const DATE_PATTERNS = {
  day: 'D',
  dayMonth: 'D MMMM',
  dayMonthYear: 'D MMMM YYYY',
  dayShortMonth: 'D MMM',
  dayShortMonthYear: 'D MMM YYYY',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  weekdayDayMonth: 'dddd D MMMM',
  weekdayDayMonthYear: 'dddd D MMMM YYYY',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM YYYY',
  year: 'YYYY',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** French names of days and months are lower case; use `capitalizeText` where one starts a line. */
export function formatDate(date: LocalDate, style: DateStyle, language: Language): string {
  const day = parseLocalDate(date).locale(language);
  const isOrdinalDay = language === 'fr' && day.date() === 1;
  return day.format(DATE_PATTERNS[style].replace('D', isOrdinalDay ? '[1er]' : 'D'));
}

function getRangeStartStyle({ start, end }: DateRange): DateStyle {
  if (start.slice(0, 7) === end.slice(0, 7)) {
    return 'day';
  }
  return start.slice(0, 4) === end.slice(0, 4) ? 'dayMonth' : 'dayMonthYear';
}

/** States the month and year once where both bounds share them: `18 – 24 January 2027`. */
export function formatDateRange(range: DateRange, language: Language): string {
  const endText = formatDate(range.end, 'dayMonthYear', language);
  if (range.start === range.end) {
    return endText;
  }
  return `${formatDate(range.start, getRangeStartStyle(range), language)} – ${endText}`;
}

export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  return uses24HourClock ? time : parseLocalDate(`2000-01-01T${time}`).format('h:mm\u00a0A');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
