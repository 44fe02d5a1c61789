import { getDatePart, getEndOfDay, type LocalDateTime } from '../../domain/localDate';
import type { CategorizedSale, SaleFilter } from '../../domain/sale';
import type { Database } from './database';
import { buildSaleCondition } from './saleCondition';
import { CATEGORIZED_SALE_COLUMNS, SALES_WITH_CATEGORIES } from './saleRepository';

/** A position in the list of sales. */
export interface SaleCursor {
  soldAt: LocalDateTime;
  sequenceNumber: number;
}

export type HistorySale = CategorizedSale & SaleCursor;

const SELECT_HISTORY_SALES = `
  SELECT ${CATEGORIZED_SALE_COLUMNS}, sequence_number AS sequenceNumber
  FROM ${SALES_WITH_CATEGORIES}`;

/** Lists matching sales, newest first. With `cursor`, the page starts after that position. */
export function listHistoryPage(
  database: Database,
  filter: SaleFilter,
  limit: number,
  cursor?: SaleCursor,
): Promise<HistorySale[]> {
  const { soldAt, sequenceNumber } = cursor ?? {
    soldAt: getEndOfDay(filter.range.end),
    sequenceNumber: Number.MAX_SAFE_INTEGER,
  };
  // The narrower range makes the index scan start on the cursor's day.
  const range = { start: filter.range.start, end: getDatePart(soldAt) };
  const condition = buildSaleCondition({ ...filter, range });
  return database.execute({
    sql: `${SELECT_HISTORY_SALES}
          WHERE ${condition.sql} AND sold_at <= ? AND NOT (sold_at = ? AND sequence_number >= ?)
          ORDER BY sold_at DESC, sequence_number DESC LIMIT ?`,
    parameters: [...condition.parameters, soldAt, soldAt, sequenceNumber, limit],
  });
}

/** Lists those of `saleIds` that match `filter`, in no particular order. */
export function listHistorySalesById(
  database: Database,
  filter: SaleFilter,
  saleIds: readonly string[],
): Promise<HistorySale[]> {
  const condition = buildSaleCondition(filter);
  const placeholders = saleIds.map(() => '?').join(', ');
  // The unary plus keeps SQLite from scanning the period's index instead of looking up each id.
  return database.execute({
    sql: `${SELECT_HISTORY_SALES} WHERE sales.id IN (${placeholders}) AND +(${condition.sql})`,
    parameters: [...saleIds, ...condition.parameters],
  });
}
