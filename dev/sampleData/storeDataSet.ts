import { buildCategoryInsert } from '../../src/services/database/categoryRepository';
import type { Database, SqlStatement } from '../../src/services/database/database';
import { buildProfileUpdate } from '../../src/services/database/profileRepository';
import { buildSaleInsert } from '../../src/services/database/saleRepository';
import type { DataSet } from './dataSet';

const BATCH_SIZE = 10_000;

/** Replaces the sales, categories and profile of an open database. */
export async function storeDataSet(
  database: Database,
  { profile, categories, sales }: DataSet,
  logoPath: string | null,
): Promise<void> {
  await database.executeAtomically([
    { sql: 'DELETE FROM sales' },
    { sql: 'DELETE FROM categories' },
    ...categories.map(buildCategoryInsert),
    buildProfileUpdate({ ...profile, logoPath }),
  ]);

  let batch: SqlStatement[] = [];
  for (const sale of sales) {
    batch.push(buildSaleInsert(sale));
    if (batch.length === BATCH_SIZE) {
      await database.executeAtomically(batch);
      batch = [];
    }
  }
  await database.executeAtomically(batch);
}
