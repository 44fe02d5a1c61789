import { type Currency, getCurrencyDecimals } from '../../../domain/currency';
import type { Language } from '../../../domain/settings';
import { formatMoneyParts } from '../../../i18n/numberFormat';

export type CurrencyChoice = Omit<Currency, 'decimals'>;

/** By number of decimals: 1,250 and 12.50. */
const EXAMPLE_AMOUNTS_MINOR = { 0: 125_000, 2: 1_250 } as const;

export function formatCurrencyExample(choice: CurrencyChoice, language: Language): string {
  const decimals = getCurrencyDecimals(choice.currencySymbol);
  const { prefix, integer, suffix } = formatMoneyParts(
    EXAMPLE_AMOUNTS_MINOR[decimals],
    { ...choice, decimals },
    language,
  );
  return prefix + integer + suffix;
}
