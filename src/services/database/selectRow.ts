import type { Database, SqlStatement } from './database';

/** Runs a statement that always returns a row, such as an aggregate without GROUP BY. */
export async function selectRow<Row>(database: Database, statement: SqlStatement): Promise<Row> {
  const [row] = await database.execute<Row>(statement);
  if (row === undefined) {
    throw new Error(`statement must return a row, received none: ${statement.sql}`);
  }
  return row;
}
