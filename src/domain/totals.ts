import type { CategoryLabel } from './category';
import type { LocalDate } from './localDate';
import { type SaleTotals, sumTotals, ZERO_TOTALS } from './money';
import type { PaymentMethod } from './paymentMethod';
import { type DateRange, listDates } from './period';
import type { SaleFilter } from './sale';

export interface DailyTotals extends SaleTotals {
  date: LocalDate;
}

export interface CategoryTotals extends SaleTotals, CategoryLabel {
  categoryId: string | null;
}

export interface ProductTotals extends SaleTotals {
  productName: string;
  quantity: number;
}

export interface PaymentTotals extends SaleTotals {
  paymentMethod: PaymentMethod | null;
}

/** Returns one entry for each date of the range, in order, with zeros for days without sales. */
export function fillMissingDays(
  dailyTotals: readonly DailyTotals[],
  range: DateRange,
): DailyTotals[] {
  const totalsByDate = new Map(dailyTotals.map(totals => [totals.date, totals]));
  return listDates(range).map(date => totalsByDate.get(date) ?? { date, ...ZERO_TOTALS });
}

/** A split is shown only when at least one sale has a payment method. */
export function hasPaymentSplit(paymentTotals: readonly PaymentTotals[]): boolean {
  return paymentTotals.some(totals => totals.paymentMethod !== null);
}

/** Returns the totals of one payment method or, for `undefined`, of all of them. */
export function sumPaymentTotals(
  paymentTotals: readonly PaymentTotals[],
  paymentMethod: SaleFilter['paymentMethod'],
): SaleTotals {
  return sumTotals(
    paymentTotals.filter(
      totals => paymentMethod === undefined || totals.paymentMethod === paymentMethod,
    ),
  );
}
