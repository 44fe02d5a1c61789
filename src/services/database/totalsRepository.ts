import type { SaleTotals } from '../../domain/money';
import { PAYMENT_METHODS } from '../../domain/paymentMethod';
import type { SaleFilter } from '../../domain/sale';
import type { DailyTotals, PaymentTotals, ProductTotals } from '../../domain/totals';
import type { Database } from './database';
import { buildSaleCondition } from './saleCondition';
import { selectRow } from './selectRow';

/** Selects the fields of `SaleTotals`. */
export const TOTALS_COLUMNS =
  'COALESCE(SUM(unit_amount_minor * quantity), 0) AS revenueMinor, COUNT(*) AS saleCount';

export function getSaleTotals(database: Database, filter: SaleFilter): Promise<SaleTotals> {
  const condition = buildSaleCondition(filter);
  return selectRow(database, {
    sql: `SELECT ${TOTALS_COLUMNS} FROM sales WHERE ${condition.sql}`,
    parameters: condition.parameters,
  });
}

/** Lists the days that have sales, oldest first. */
export function listDailyTotals(database: Database, filter: SaleFilter): Promise<DailyTotals[]> {
  const condition = buildSaleCondition(filter);
  return database.execute({
    sql: `SELECT substr(sold_at, 1, 10) AS date, ${TOTALS_COLUMNS}
          FROM sales WHERE ${condition.sql} GROUP BY date ORDER BY date`,
    parameters: condition.parameters,
  });
}

/** Lists the payment methods that have sales: cash, card, other, then "Not specified". */
export async function listPaymentTotals(
  database: Database,
  filter: SaleFilter,
): Promise<PaymentTotals[]> {
  const paymentMethods =
    filter.paymentMethod === undefined ? [...PAYMENT_METHODS, null] : [filter.paymentMethod];
  const conditions = paymentMethods.map(paymentMethod =>
    buildSaleCondition({ ...filter, paymentMethod }),
  );
  const selectTotals = `SELECT payment_method AS paymentMethod, ${TOTALS_COLUMNS} FROM sales`;
  const paymentTotals = await database.execute<PaymentTotals>({
    sql: conditions.map(({ sql }) => `${selectTotals} WHERE ${sql}`).join(' UNION ALL '),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  });
  return paymentTotals.filter(totals => totals.saleCount > 0);
}

/**
 * Ranks products by quantity, then by revenue, then by their most recent sale, whose spelling
 * they show. The first one is the best seller.
 */
export function listTopProducts(
  database: Database,
  filter: SaleFilter,
  limit: number,
): Promise<ProductTotals[]> {
  const condition = buildSaleCondition(filter);
  // Each product is one range of the index. GROUP BY would sort the sales, in twice the time.
  const salesOfProduct = `sales INDEXED BY sales_by_product
    WHERE product_key = productKey AND ${condition.sql}`;
  return database.execute({
    sql: `SELECT product_name AS productName,
            (SELECT SUM(quantity) FROM ${salesOfProduct}) AS quantity,
            (SELECT SUM(unit_amount_minor * quantity) FROM ${salesOfProduct}) AS revenueMinor,
            (SELECT COUNT(*) FROM ${salesOfProduct}) AS saleCount
          FROM (
            SELECT DISTINCT product_key AS productKey
            FROM sales INDEXED BY sales_by_time WHERE ${condition.sql}
          ) CROSS JOIN sales AS last_sale ON last_sale.sequence_number = (
            SELECT sequence_number FROM ${salesOfProduct}
            ORDER BY sold_at DESC, sequence_number DESC LIMIT 1
          )
          ORDER BY quantity DESC, revenueMinor DESC, sold_at DESC, sequence_number DESC LIMIT ?`,
    // Each of the five subqueries repeats the condition.
    parameters: [...Array.from({ length: 5 }, () => condition.parameters).flat(), limit],
  });
}
