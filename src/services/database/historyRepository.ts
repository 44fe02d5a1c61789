import { getDatePart, getEndOfDay } from '../../domain/localDate';
import type { CategorizedSale, SaleFilter } from '../../domain/sale';
import type { Database } from './database';
import { buildSaleCondition } from './saleCondition';
import { CATEGORIZED_SALE_COLUMNS, SALES_WITH_CATEGORIES } from './saleRepository';

export interface HistorySale extends CategorizedSale {
  sequenceNumber: number;
  /** Starts with `sequenceNumber`, and changes with any field that the owner can see. */
  fingerprint: string;
}

const FINGERPRINT_COLUMN = `printf('%d|%s|%s|%d|%d|%s|%Q|%Q|%Q',
  sequence_number, sales.id, sold_at, unit_amount_minor, quantity, payment_method,
  product_name, categories.name, note) AS fingerprint`;

/** A control character, which validation removes from every stored text. */
const FINGERPRINT_SEPARATOR = '\u001e';

const SELECT_HISTORY_SALES = `
  SELECT ${CATEGORIZED_SALE_COLUMNS}, sequence_number AS sequenceNumber, ${FINGERPRINT_COLUMN}
  FROM ${SALES_WITH_CATEGORIES}`;

const NEWEST_FIRST = 'ORDER BY sold_at DESC, sequence_number DESC';

/** Lists matching sales, newest first. With `previousSale`, the page starts after that sale. */
export function listHistoryPage(
  database: Database,
  filter: SaleFilter,
  limit: number,
  previousSale?: HistorySale,
): Promise<HistorySale[]> {
  const { soldAt, sequenceNumber } = previousSale ?? {
    soldAt: getEndOfDay(filter.range.end),
    sequenceNumber: Number.MAX_SAFE_INTEGER,
  };
  // The narrower range makes the index scan start on the cursor's day.
  const range = { start: filter.range.start, end: getDatePart(soldAt) };
  const condition = buildSaleCondition({ ...filter, range });
  return database.execute({
    sql: `${SELECT_HISTORY_SALES}
          WHERE ${condition.sql} AND sold_at <= ? AND NOT (sold_at = ? AND sequence_number >= ?)
          ${NEWEST_FIRST} LIMIT ?`,
    parameters: [...condition.parameters, soldAt, soldAt, sequenceNumber, limit],
  });
}

/** Lists the fingerprints of the newest `limit` matching sales, in no particular order. */
export async function listFingerprints(
  database: Database,
  filter: SaleFilter,
  limit: number,
): Promise<string[]> {
  const condition = buildSaleCondition(filter);
  // The native module converts each value separately, so a few long texts arrive much faster than
  // thousands of rows. One text per day stays below Android's limit of 2 MB for a row.
  const days = await database.execute<{ fingerprints: string }>({
    sql: `SELECT group_concat(fingerprint, ?) AS fingerprints
          FROM (
            SELECT substr(sold_at, 1, 10) AS date, ${FINGERPRINT_COLUMN}
            FROM ${SALES_WITH_CATEGORIES} WHERE ${condition.sql} ${NEWEST_FIRST} LIMIT ?
          ) GROUP BY date`,
    parameters: [FINGERPRINT_SEPARATOR, ...condition.parameters, limit],
  });
  return days.flatMap(day => day.fingerprints.split(FINGERPRINT_SEPARATOR));
}

export function listSalesByFingerprint(
  database: Database,
  fingerprints: readonly string[],
): Promise<HistorySale[]> {
  // The integers are literals, because a statement takes at most 999 parameters.
  const sequenceNumbers = fingerprints.map(fingerprint => parseInt(fingerprint, 10));
  return database.execute({
    sql: `${SELECT_HISTORY_SALES} WHERE sequence_number IN (${sequenceNumbers.join(', ')})`,
  });
}
