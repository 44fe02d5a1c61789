import {
  getDatePart,
  getEndOfDay,
  getStartOfDay,
  type LocalDateTime,
} from '../../domain/localDate';
import type { DateRange } from '../../domain/period';
import type { CategorizedSale } from '../../domain/sale';
import type { Database } from './database';
import { CATEGORIZED_SALE_COLUMNS, SALES_WITH_CATEGORIES } from './saleRepository';
import { selectRow } from './selectRow';

const PAGE_SIZE = 1_000;

interface SaleCursor {
  soldAt: LocalDateTime;
  sequenceNumber: number;
}

type PagedSale = CategorizedSale & SaleCursor;

function listSalesAfter(
  database: Database,
  cursor: SaleCursor,
  lastSoldAt: LocalDateTime,
): Promise<PagedSale[]> {
  // The cursor is the only lower bound on sold_at, so that the index search starts there.
  return database.execute({
    sql: `SELECT ${CATEGORIZED_SALE_COLUMNS}, sequence_number AS sequenceNumber
          FROM ${SALES_WITH_CATEGORIES}
          WHERE deleted_at IS NULL AND sold_at BETWEEN ? AND ?
            AND (sold_at > ? OR sequence_number > CAST(? AS INTEGER))
          ORDER BY sold_at, sequence_number LIMIT ${PAGE_SIZE}`,
    parameters: [cursor.soldAt, lastSoldAt, cursor.soldAt, cursor.sequenceNumber],
  });
}

/** Passes the sales of `range` to `handlePage`, oldest first, in pages that are never empty. */
export async function forEachSalePage(
  database: Database,
  range: DateRange,
  handlePage: (sales: CategorizedSale[]) => Promise<void>,
): Promise<void> {
  let cursor: SaleCursor | undefined = { soldAt: getStartOfDay(range.start), sequenceNumber: -1 };
  while (cursor) {
    const sales: PagedSale[] = await listSalesAfter(database, cursor, getEndOfDay(range.end));
    if (sales.length > 0) {
      await handlePage(sales);
    }
    cursor = sales[PAGE_SIZE - 1];
  }
}

/** Returns the dates of the first and last sales, or `null` when there is no sale. */
export async function getSaleDateRange(database: Database): Promise<DateRange | null> {
  // SQLite answers MIN or MAX with one index lookup only when it is alone in its SELECT.
  const { first, last } = await selectRow<Record<'first' | 'last', LocalDateTime | null>>(
    database,
    {
      sql: `SELECT (SELECT MIN(sold_at) FROM sales WHERE deleted_at IS NULL) AS first,
                 (SELECT MAX(sold_at) FROM sales WHERE deleted_at IS NULL) AS last`,
    },
  );
  return first && last ? { start: getDatePart(first), end: getDatePart(last) } : null;
}
