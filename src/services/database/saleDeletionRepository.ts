import { createTimestamp } from '../../domain/localDate';
import type { Database } from './database';

export async function markSaleDeleted(database: Database, saleId: string): Promise<void> {
  await database.execute({
    sql: 'UPDATE sales SET deleted_at = ? WHERE id = ?',
    parameters: [createTimestamp(), saleId],
  });
}

export function undoSaleDeletions(database: Database, saleIds: readonly string[]): Promise<void> {
  const sql = 'UPDATE sales SET deleted_at = NULL WHERE id = ?';
  return database.executeAtomically(saleIds.map(saleId => ({ sql, parameters: [saleId] })));
}

/** Removes those of the given sales that are still marked as deleted. */
export function purgeSales(database: Database, saleIds: readonly string[]): Promise<void> {
  const sql = 'DELETE FROM sales WHERE id = ? AND deleted_at IS NOT NULL';
  return database.executeAtomically(saleIds.map(saleId => ({ sql, parameters: [saleId] })));
}

export async function purgeAllDeletedSales(database: Database): Promise<void> {
  // SQLite 3.9 uses the index for a range condition, but scans the table for IS NOT NULL.
  await database.execute({ sql: "DELETE FROM sales WHERE deleted_at > ''" });
}
