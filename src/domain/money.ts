import type { CurrencyDecimals } from './currency';

/** Amounts are stored in hundredths, whatever the currency symbol. */
const MINOR_UNITS_PER_MAJOR = 100;

export interface SaleTotals {
  revenueMinor: number;
  saleCount: number;
}

export const ZERO_TOTALS: SaleTotals = { revenueMinor: 0, saleCount: 0 };

/** A sum above `Number.MAX_SAFE_INTEGER` has been rounded, and must be shown as unavailable. */
export function isExactAmount(amountMinor: number): boolean {
  return Number.isSafeInteger(amountMinor);
}

export function hasFraction(amountMinor: number): boolean {
  return amountMinor % MINOR_UNITS_PER_MAJOR !== 0;
}

export function calculateLineTotal(sale: { unitAmountMinor: number; quantity: number }): number {
  return sale.unitAmountMinor * sale.quantity;
}

export function sumTotals(totalsList: readonly SaleTotals[]): SaleTotals {
  return totalsList.reduce(
    (sum, totals) => ({
      revenueMinor: sum.revenueMinor + totals.revenueMinor,
      saleCount: sum.saleCount + totals.saleCount,
    }),
    ZERO_TOTALS,
  );
}

/**
 * Rounds half up to the currency's decimals. Returns `null` without sales, and an inexact amount
 * when the revenue is inexact.
 */
export function calculateAverageSale(
  { revenueMinor, saleCount }: SaleTotals,
  decimals: CurrencyDecimals,
): number | null {
  if (saleCount === 0) {
    return null;
  }
  if (!isExactAmount(revenueMinor)) {
    return Infinity;
  }
  const stepMinor = decimals === 0 ? MINOR_UNITS_PER_MAJOR : 1;
  const divisor = saleCount * stepMinor;
  const remainder = revenueMinor % divisor;
  const quotient = (revenueMinor - remainder) / divisor;
  return (remainder * 2 >= divisor ? quotient + 1 : quotient) * stepMinor;
}
