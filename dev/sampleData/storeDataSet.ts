import type { Sale } from '../../src/domain/sale';
import { buildCategoryInsert } from '../../src/services/database/categoryRepository';
import type { Database } from '../../src/services/database/database';
import { buildProfileUpdate } from '../../src/services/database/profileRepository';
import * as staging from '../../src/services/database/stagingRepository';
import type { DataSet } from './dataSet';

const BATCH_SIZE = 10_000;

/** Inserts as a restore does. One statement per sale would compile the table's triggers each time. */
async function insertSales(database: Database, sales: readonly Sale[]): Promise<void> {
  await staging.createStagingTables(database);
  await staging.stageSales(database, sales);
  await database.executeAtomically(staging.buildStagedSalesCopy(sales.length));
  await staging.dropStagingTables(database);
}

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

  let batch: Sale[] = [];
  for (const sale of sales) {
    batch.push(sale);
    if (batch.length === BATCH_SIZE) {
      await insertSales(database, batch);
      batch = [];
    }
  }
  await insertSales(database, batch);
}
