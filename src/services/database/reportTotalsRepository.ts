import type { DatedHourTotals } from '../../domain/busiestTimes';
import { PAYMENT_METHODS } from '../../domain/paymentMethod';
import type { DateRange } from '../../domain/period';
import type { CategoryPaymentTotals } from '../../domain/reportSummary';
import type { Database } from './database';
import { buildSaleCondition } from './saleCondition';
import { TOTALS_COLUMNS } from './totalsRepository';

const CATEGORIES_AND_NULL = `
  SELECT id AS categoryId, name, name_key, color_index FROM categories
  UNION ALL SELECT NULL, NULL, NULL, NULL`;

const PAYMENT_METHODS_AND_NULL = `
  SELECT NULL AS paymentMethod
  ${PAYMENT_METHODS.map(method => `UNION ALL SELECT '${method}'`).join(' ')}`;

/** Lists each pair of a category and a payment method that has sales, by category name. */
export async function listCategoryPaymentTotals(
  database: Database,
  range: DateRange,
): Promise<CategoryPaymentTotals[]> {
  const condition = buildSaleCondition({ range });
  // Each pair is one range of the index. GROUP BY would sort the sales, which is much slower.
  const salesOfPair = `sales INDEXED BY sales_by_category
    WHERE category_id IS categoryId AND payment_method IS paymentMethod AND ${condition.sql}`;
  const pairs = await database.execute<CategoryPaymentTotals>({
    sql: `SELECT categoryId, name AS categoryName, color_index AS categoryColorIndex, paymentMethod,
            (SELECT SUM(unit_amount_minor * quantity) FROM ${salesOfPair}) AS revenueMinor,
            (SELECT COUNT(*) FROM ${salesOfPair}) AS saleCount
          FROM (${CATEGORIES_AND_NULL}), (${PAYMENT_METHODS_AND_NULL}) ORDER BY name_key`,
    parameters: [...condition.parameters, ...condition.parameters],
  });
  return pairs.filter(pair => pair.saleCount > 0);
}

/** Lists each hour of each date that has sales, oldest first. */
export function listDatedHourTotals(
  database: Database,
  range: DateRange,
): Promise<DatedHourTotals[]> {
  const condition = buildSaleCondition({ range });
  return database.execute({
    sql: `SELECT substr(dateHour, 1, 10) AS date, CAST(substr(dateHour, 12) AS INTEGER) AS hour,
            revenueMinor, saleCount
          FROM (
            SELECT substr(sold_at, 1, 13) AS dateHour, ${TOTALS_COLUMNS}
            FROM sales WHERE ${condition.sql} GROUP BY dateHour
          ) ORDER BY dateHour`,
    parameters: condition.parameters,
  });
}
