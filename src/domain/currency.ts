import { z } from 'zod';
import { createNameSchema } from './validation';

export const PRESET_CURRENCY_SYMBOLS = ['€', '$', '£', '¥', 'CHF'] as const;
export const CURRENCY_POSITIONS = ['before', 'after'] as const;
export const MAX_CURRENCY_SYMBOL_LENGTH = 4;

export type CurrencyPosition = (typeof CURRENCY_POSITIONS)[number];
export type CurrencyDecimals = 0 | 2;

export interface Currency {
  currencySymbol: string;
  currencyPosition: CurrencyPosition;
  decimals: CurrencyDecimals;
}

export const currencySchema = z.object({
  currencySymbol: createNameSchema(MAX_CURRENCY_SYMBOL_LENGTH, {
    required: 'currencySymbolRequired',
    tooLong: 'currencySymbolTooLong',
  }),
  currencyPosition: z.enum(CURRENCY_POSITIONS),
});

const SYMBOLS_BY_CURRENCY_CODE: Record<string, (typeof PRESET_CURRENCY_SYMBOLS)[number]> = {
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  USD: '$',
  AUD: '$',
  CAD: '$',
  MXN: '$',
  NZD: '$',
  SGD: '$',
};

/** Returns the preset symbol of an ISO 4217 code, or else the code itself. */
export function getCurrencySymbol(currencyCode: string): string {
  return SYMBOLS_BY_CURRENCY_CODE[currencyCode] ?? currencyCode;
}

export function getCurrencyDecimals(currencySymbol: string): CurrencyDecimals {
  return currencySymbol === '¥' ? 0 : 2;
}
