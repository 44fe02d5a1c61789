import type { Currency } from './currency';
import { hasFraction } from './money';
import { normalizeName } from './text';
import type { ValidationCode } from './validation';

export type AmountParseResult = { amountMinor: number } | { errorCode: ValidationCode };

/** `1,234` is a thousand in English and a decimal number in French. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** An integer part with one grouping character throughout, such as `1 234` or `1,234,567`. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([ '’.,])\d{3}(?:\1\d{3})*(?!\d|\1)/;
const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;

/** The keypad follows the device's region, and can produce full-width or Arabic-Indic digits. */
export function normalizeDigits(text: string): string {
  return normalizeName(text)
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.');
}

function removeCurrencySymbol(text: string, currencySymbol: string): string {
  // A custom symbol such as "00" cannot be told from the amount's own digits.
  if (/^[\d.,]+$/.test(currencySymbol)) {
    return text;
  }
  if (text.startsWith(currencySymbol)) {
    return text.slice(currencySymbol.length);
  }
  return text.endsWith(currencySymbol) ? text.slice(0, -currencySymbol.length) : text;
}

/** Converts typed or pasted text to hundredths, without floating-point arithmetic. */
export function parseAmount(
  amountText: string,
  { currencySymbol, decimals }: Pick<Currency, 'currencySymbol' | 'decimals'>,
): AmountParseResult {
  const text = normalizeDigits(removeCurrencySymbol(amountText.trim(), currencySymbol));
  if (text === '') {
    return { errorCode: 'amountRequired' };
  }
  if (/^[-−]/.test(text)) {
    return { errorCode: 'amountNotPositive' };
  }
  if (decimals > 0 && AMBIGUOUS_PATTERN.test(text)) {
    return { errorCode: 'amountAmbiguous' };
  }

  const ungroupedText = text.replace(GROUPED_INTEGER_PATTERN, digits => digits.replace(/\D/g, ''));
  const [, integerDigits = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(ungroupedText) ?? [];
  if (integerDigits === '' && fractionDigits === '') {
    return { errorCode: 'amountMalformed' };
  }
  if (/[1-9]/.test(fractionDigits.slice(2))) {
    return { errorCode: decimals === 0 ? 'amountNotWhole' : 'amountTooPrecise' };
  }

  const amountMinor = Number(integerDigits + fractionDigits.padEnd(2, '0').slice(0, 2));
  if (decimals === 0 && hasFraction(amountMinor)) {
    return { errorCode: 'amountNotWhole' };
  }
  return { amountMinor };
}
