import type { Sale, SaleFilter } from '../../domain/sale';
import type { Database } from './database';
import { buildSaleCondition } from './saleCondition';

export type ReportSale = Pick<
  Sale,
  'soldAt' | 'productName' | 'categoryId' | 'quantity' | 'unitAmountMinor'
>;

/** Lists the fields that a full report prints, oldest sale first. */
export function listReportSales(database: Database, filter: SaleFilter): Promise<ReportSale[]> {
  const condition = buildSaleCondition(filter);
  return database.execute({
    sql: `SELECT sold_at AS soldAt, product_name AS productName, category_id AS categoryId,
            quantity, unit_amount_minor AS unitAmountMinor
          FROM sales WHERE ${condition.sql} ORDER BY sold_at, sequence_number`,
    parameters: condition.parameters,
  });
}
