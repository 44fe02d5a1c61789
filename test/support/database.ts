import initSqlJs from 'sql.js';
import { injectFaults } from '../../dev/services/injectFaults';
import { createSqlJsDatabase } from '../../dev/services/sqlJsDatabase';
import type { CategorizedSale, SaleDraft } from '../../src/domain/sale';
import type { Database, SqlStatement } from '../../src/services/database/database';
import { migrateDatabase } from '../../src/services/database/migrateDatabase';
import {
  CATEGORIZED_SALE_COLUMNS,
  SALES_WITH_CATEGORIES,
  saveSale,
} from '../../src/services/database/saleRepository';
import { buildSaleDraft } from './builders';

/** Android binds every parameter as text unless the statement is an INSERT, UPDATE or DELETE. */
function bindAsAndroid({ sql, parameters = [] }: SqlStatement): SqlStatement {
  const hasTypedBinding = /^\s*(INSERT|UPDATE|DELETE)\b/.test(sql);
  return {
    sql,
    parameters: hasTypedBinding ? parameters : parameters.map(value => `${value ?? ''}`),
  };
}

/** An unopened in-memory database. Set a field of its `faults` to make it fail. */
export function createTestDatabase(fileBytes?: Uint8Array) {
  const connectionPromise = initSqlJs().then(sqlJs => new sqlJs.Database(fileBytes));
  const sqlJsDatabase = createSqlJsDatabase(() => connectionPromise);
  const database: Database = {
    open: sqlJsDatabase.open,
    execute: statement => sqlJsDatabase.execute(bindAsAndroid(statement)),
    executeAtomically: statements => sqlJsDatabase.executeAtomically(statements.map(bindAsAndroid)),
  };
  const faults = { isNextWriteFailing: false, areReadsFailing: false };

  return {
    ...injectFaults(database, faults),
    faults,
    exportFile: async () => (await connectionPromise).export(),
  };
}

export async function insertSales(database: Database, sales: Partial<SaleDraft>[]) {
  for (const sale of sales) {
    await saveSale(database, buildSaleDraft(sale));
  }
}

/** An open, migrated database that holds the given sales. */
export async function openTestDatabase(sales: Partial<SaleDraft>[] = []) {
  const database = createTestDatabase();
  await database.open();
  await migrateDatabase(database);
  await insertSales(database, sales);
  return database;
}

/** Every row of the sales table in insertion order, including those marked as deleted. */
export function listStoredSales(database: Database): Promise<CategorizedSale[]> {
  return database.execute({
    sql: `SELECT ${CATEGORIZED_SALE_COLUMNS} FROM ${SALES_WITH_CATEGORIES} ORDER BY sequence_number`,
  });
}
