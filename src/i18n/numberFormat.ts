import type { Currency, CurrencyDecimals } from '../domain/currency';
import { hasFraction } from '../domain/money';
import type { Language } from '../domain/settings';

const NO_BREAK_SPACE = '\u00a0';

// French normally groups with U+202F, for which Roboto has no glyph.
const SEPARATORS: Record<Language, { decimal: string; group: string }> = {
  en: { decimal: '.', group: ',' },
  fr: { decimal: ',', group: NO_BREAK_SPACE },
};

/** `$1,234.50` is `{ prefix: '$', integer: '1,234', suffix: '.50' }`. */
export interface MoneyParts {
  prefix: string;
  integer: string;
  suffix: string;
}

function groupDigits(digits: string, language: Language): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, SEPARATORS[language].group);
}

export function formatInteger(value: number, language: Language): string {
  return groupDigits(String(value), language);
}

function splitAmount(amountMinor: number, decimals: CurrencyDecimals, language: Language) {
  const digits = String(amountMinor).padStart(3, '0');
  // A fraction shows even without currency decimals, so that rows add up to their total.
  const isFractionShown = decimals > 0 || hasFraction(amountMinor);
  return {
    integerDigits: digits.slice(0, -2),
    fraction: isFractionShown ? SEPARATORS[language].decimal + digits.slice(-2) : '',
  };
}

/** Formats without grouping or symbol, as an input field or a spreadsheet cell holds an amount. */
export function formatPlainAmount(
  amountMinor: number,
  decimals: CurrencyDecimals,
  language: Language,
): string {
  const { integerDigits, fraction } = splitAmount(amountMinor, decimals, language);
  return integerDigits + fraction;
}

export function formatMoneyParts(
  amountMinor: number,
  { currencySymbol, currencyPosition, decimals }: Currency,
  language: Language,
): MoneyParts {
  const { integerDigits, fraction } = splitAmount(amountMinor, decimals, language);
  const integer = groupDigits(integerDigits, language);
  if (currencyPosition === 'after') {
    return { prefix: '', integer, suffix: fraction + NO_BREAK_SPACE + currencySymbol };
  }
  const separator = /\p{Sc}$/u.test(currencySymbol) ? '' : NO_BREAK_SPACE;
  return { prefix: currencySymbol + separator, integer, suffix: fraction };
}
