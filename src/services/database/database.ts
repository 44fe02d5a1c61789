export type SqlValue = string | number | null;

/**
 * One statement in the dialect of SQLite 3.9. Unless `sql` starts with INSERT, UPDATE or DELETE,
 * Android binds a number as text and `null` as an empty string: write `CAST(? AS INTEGER)` inside
 * an expression, and a literal `IS NULL`.
 */
export interface SqlStatement {
  sql: string;
  parameters?: readonly SqlValue[];
}

export interface Database {
  /**
   * Opens the file, or creates it when it is missing. It never deletes or replaces one.
   * Does nothing when the connection is already open.
   */
  open(): Promise<void>;
  /** Runs one statement outside any transaction. Calls run in the order in which they are made. */
  execute<Row = unknown>(statement: SqlStatement): Promise<Row[]>;
  /** Runs the statements in one transaction, and rolls all of them back when one fails. */
  executeAtomically(statements: readonly SqlStatement[]): Promise<void>;
}
