import { type SaleTotals, sumTotals } from './money';
import { PAYMENT_METHODS } from './paymentMethod';
import type { CategoryTotals, PaymentTotals } from './totals';

/** The sales that share both a category and a payment method. */
export type CategoryPaymentTotals = CategoryTotals & PaymentTotals;

export interface ReportSummary {
  totals: SaleTotals;
  /** The methods that have sales: cash, card, other, then "Not specified". */
  paymentTotals: PaymentTotals[];
  /** By descending revenue, with "Uncategorised" last. */
  categoryTotals: CategoryTotals[];
}

function sumByPaymentMethod(groups: readonly CategoryPaymentTotals[]): PaymentTotals[] {
  return [...PAYMENT_METHODS, null]
    .map(paymentMethod => ({
      paymentMethod,
      ...sumTotals(groups.filter(group => group.paymentMethod === paymentMethod)),
    }))
    .filter(totals => totals.saleCount > 0);
}

function sumByCategory(groups: readonly CategoryPaymentTotals[]): CategoryTotals[] {
  const categoriesById = new Map(groups.map(group => [group.categoryId, group]));
  return Array.from(
    categoriesById.values(),
    ({ categoryId, categoryName, categoryColorIndex }) => ({
      categoryId,
      categoryName,
      categoryColorIndex,
      ...sumTotals(groups.filter(group => group.categoryId === categoryId)),
    }),
  );
}

function compareCategories(first: CategoryTotals, second: CategoryTotals): number {
  return (
    Number(first.categoryId === null) - Number(second.categoryId === null) ||
    second.revenueMinor - first.revenueMinor
  );
}

/** Categories with equal revenue keep the order of `groups`. */
export function createReportSummary(groups: readonly CategoryPaymentTotals[]): ReportSummary {
  return {
    totals: sumTotals(groups),
    paymentTotals: sumByPaymentMethod(groups),
    categoryTotals: sumByCategory(groups).sort(compareCategories),
  };
}
