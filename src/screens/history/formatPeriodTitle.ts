import type { LocalDate } from '../../domain/localDate';
import { type HistoryPeriodUnit, type Period, resolvePeriod } from '../../domain/period';
import { capitalizeText } from '../../i18n/dateFormat';
import type { Formatter } from '../../i18n/formatter';

/** Short enough to fit between the two arrows on the narrowest phone. */
export function formatPeriodTitle(
  period: Period<HistoryPeriodUnit>,
  today: LocalDate,
  formatDate: Formatter['formatDate'],
): string {
  const { start, end } = resolvePeriod(period);
  const isCurrentYear = start.slice(0, 4) === today.slice(0, 4);

  switch (period.unit) {
    case 'day':
      return capitalizeText(formatDate(start, isCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear'));
    case 'week': {
      const isWithinOneMonth = start.slice(0, 7) === end.slice(0, 7);
      const startText = formatDate(start, isWithinOneMonth ? 'day' : 'dayShortMonth');
      const endStyle = isWithinOneMonth ? 'dayMonth' : 'dayShortMonth';
      return `${startText} – ${formatDate(end, isCurrentYear ? endStyle : `${endStyle}Year`)}`;
    }
    case 'month':
      return capitalizeText(formatDate(start, 'monthYear'));
    case 'year':
      return formatDate(start, 'year');
  }
}
