import type { Currency } from '../domain/currency';
import { addDays, type LocalDate, type LocalTime } from '../domain/localDate';
import { isExactAmount } from '../domain/money';
import type { DateRange } from '../domain/period';
import type { Language } from '../domain/settings';
import * as dateFormat from './dateFormat';
import { i18nInstances } from './instances';
import * as numberFormat from './numberFormat';

export interface FormatOptions extends Currency {
  language: Language;
  uses24HourClock: boolean;
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Binds the formatting functions to the owner's settings, for screens and reports alike. */
export function createFormatter(options: FormatOptions) {
  const { language, decimals, uses24HourClock } = options;
  const { t } = i18nInstances[language];

  function formatMoneyParts(amountMinor: number): numberFormat.MoneyParts {
    return isExactAmount(amountMinor)
      ? numberFormat.formatMoneyParts(amountMinor, options, language)
      : { prefix: '', integer: t('common.unavailable'), suffix: '' };
  }

  function formatMoney(amountMinor: number): string {
    const { prefix, integer, suffix } = formatMoneyParts(amountMinor);
    return prefix + integer + suffix;
  }

  function formatDate(date: LocalDate, style: dateFormat.DateStyle): string {
    return dateFormat.formatDate(date, style, language);
  }

  /** Returns "Today", "Yesterday" or the date, with its year when that is not the current one. */
  function formatRelativeDate(
    date: LocalDate,
    today: LocalDate,
    style: 'dayShortMonth' | 'weekdayDayMonth',
  ): string {
    if (date === today) {
      return t('common.today');
    }
    if (date === addDays(today, -1)) {
      return t('common.yesterday');
    }
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return dateFormat.capitalizeText(formatDate(date, isCurrentYear ? style : `${style}Year`));
  }

  return {
    formatMoney,
    formatMoneyParts,
    formatPlainAmount: (amountMinor: number) =>
      numberFormat.formatPlainAmount(amountMinor, decimals, language),
    formatInteger: (value: number) => numberFormat.formatInteger(value, language),
    formatDate,
    formatRelativeDate,
    formatDateRange: (range: DateRange) => dateFormat.formatDateRange(range, language),
    formatTime: (time: LocalTime) => dateFormat.formatTime(time, uses24HourClock),
  };
}
