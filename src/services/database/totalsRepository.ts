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
  const ranking = 'unitCount DESC, revenueMinor DESC, lastSoldAt DESC, lastSequenceNumber DESC';
  return database.execute({
    sql: `SELECT unitCount AS quantity, revenueMinor, saleCount, (
            SELECT product_name FROM sales INDEXED BY sales_by_product
            WHERE product_key = ranked.product_key AND deleted_at IS NULL AND sold_at = lastSoldAt
            ORDER BY sequence_number DESC LIMIT 1
          ) AS productName
          FROM (
            SELECT product_key, SUM(quantity) AS unitCount, ${TOTALS_COLUMNS},
              MAX(sold_at) AS lastSoldAt, MAX(sequence_number) AS lastSequenceNumber
            FROM sales INDEXED BY sales_by_time WHERE ${condition.sql}
            GROUP BY product_key ORDER BY ${ranking} LIMIT ?
          ) AS ranked ORDER BY ${ranking}`,
    parameters: [...condition.parameters, limit],
  });
}
