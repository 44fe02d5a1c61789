import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import type { Sale } from '../../domain/sale';
import type { Database, SqlStatement, SqlValue } from './database';
import { toProductKeys, toSaleColumns } from './saleRepository';
import { selectRow } from './selectRow';

// The staging tables exist only during a restore. No screen reads them.

const MAX_PARAMETER_COUNT = 999;
const PAGE_CACHE_KIB = 32 * 1024;
/** Android keeps a statement's rollback journal in memory, so no statement changes more rows. */
const MAX_ROWS_PER_STATEMENT = 20_000;

export function createStagingTables(database: Database): Promise<void> {
  return database.executeAtomically([
    { sql: 'CREATE TABLE staged_sales AS SELECT * FROM sales LIMIT 0' },
    { sql: 'CREATE TABLE staged_logos (path TEXT)' },
  ]);
}

/** Drops staged_logos last, so that `hasStagingTables` stays true after an interruption. */
export async function dropStagingTables(database: Database): Promise<void> {
  await database.execute({ sql: 'DROP TABLE IF EXISTS staged_sales' });
  await database.execute({ sql: 'DROP TABLE IF EXISTS staged_logos' });
}

export async function hasStagingTables(database: Database): Promise<boolean> {
  const rows = await database.execute({
    sql: "SELECT name FROM sqlite_master WHERE name = 'staged_logos'",
  });
  return rows.length > 0;
}

function buildStagingInsert(columnNames: string[], rows: SqlValue[][]): SqlStatement {
  const placeholders = `(${columnNames.map(() => '?').join(', ')})`;
  return {
    sql: `INSERT INTO staged_sales (${columnNames.join(', ')})
          VALUES ${rows.map(() => placeholders).join(', ')}`,
    parameters: rows.flat(),
  };
}

export async function stageSales(database: Database, sales: readonly Sale[]): Promise<void> {
  const [firstSale] = sales;
  if (!firstSale) {
    return;
  }
  const columnNames = Object.keys(toSaleColumns(firstSale));
  const getProductKeys = memoize(toProductKeys);
  const rows = sales.map(sale =>
    Object.values(toSaleColumns(sale, getProductKeys(sale.productName))),
  );
  const batches = chunk(rows, Math.floor(MAX_PARAMETER_COUNT / columnNames.length));
  await database.executeAtomically(batches.map(batch => buildStagingInsert(columnNames, batch)));
}

/** Records the current and the restored logo, one of which is unused however the restore ends. */
export async function stageLogoPaths(database: Database, restoredLogoPath: string): Promise<void> {
  await database.execute({
    sql: 'INSERT INTO staged_logos (path) SELECT logo_path FROM profile UNION SELECT ?',
    parameters: [restoredLogoPath],
  });
}

export async function listUnusedLogoPaths(database: Database): Promise<string[]> {
  const rows = await database.execute<{ path: string }>({
    sql: `SELECT path FROM staged_logos
          WHERE path IS NOT NULL AND path IS NOT (SELECT logo_path FROM profile)`,
  });
  return rows.map(row => row.path);
}

async function selectNumber(database: Database, sql: string): Promise<number> {
  return (await selectRow<{ value: number }>(database, { sql })).value;
}

export function countStagedSales(database: Database): Promise<number> {
  return selectNumber(database, 'SELECT COUNT(*) AS value FROM staged_sales');
}

export function countDistinctStagedIds(database: Database): Promise<number> {
  return selectNumber(database, 'SELECT COUNT(DISTINCT id) AS value FROM staged_sales');
}

/** Counts the current sales that are also staged, and those of them that were edited since. */
export function countMatchingSales(
  database: Database,
): Promise<{ matchingCount: number; editedCount: number }> {
  return selectRow(database, {
    sql: `SELECT COUNT(*) AS matchingCount,
            COALESCE(SUM(sales.updated_at > staged_sales.updated_at), 0) AS editedCount
          FROM staged_sales CROSS JOIN sales ON sales.id = staged_sales.id
          WHERE sales.deleted_at IS NULL`,
  });
}

/** Replacing the sales visits the id index in random order, which thrashes the default cache. */
export async function enlargePageCache(database: Database): Promise<void> {
  await database.execute({ sql: `PRAGMA cache_size = -${PAGE_CACHE_KIB}` });
}

/** Builds the statements that empty the sales table, from its last row to its first. */
export async function buildCurrentSalesDeletion(database: Database): Promise<SqlStatement[]> {
  const lastSequenceNumber = await selectNumber(
    database,
    'SELECT COALESCE(MAX(sequence_number), 1) AS value FROM sales',
  );
  return range(0, lastSequenceNumber, MAX_ROWS_PER_STATEMENT)
    .reverse()
    .map(offset => ({ sql: 'DELETE FROM sales WHERE sequence_number > ?', parameters: [offset] }));
}

/** A staged row has no sequence_number, so the copy numbers the sales in file order. */
export function buildStagedSalesCopy(saleCount: number): SqlStatement[] {
  return range(0, saleCount, MAX_ROWS_PER_STATEMENT).map(offset => ({
    sql: 'INSERT INTO sales SELECT * FROM staged_sales WHERE rowid > ? ORDER BY rowid LIMIT ?',
    parameters: [offset, MAX_ROWS_PER_STATEMENT],
  }));
}
