import SQLite, { type Connection, type Transaction } from 'react-native-sqlite-storage';
import type { Database, SqlStatement } from '../services/database/database';

// The library's promise mode stays off, because it reports a failed open as a success. The library
// runs statements and transactions from one queue, so a read never enters an open transaction.

function openConnection(): Promise<Connection> {
  return new Promise((resolve, reject) => {
    // iOS excludes the default location from backups. Android's backup rules list the file name.
    SQLite.openDatabase({ name: 'tillday.db', location: 'Library' }, resolve, reject);
  });
}

function runStatement<Row>(
  connection: Connection,
  { sql, parameters = [] }: SqlStatement,
): Promise<Row[]> {
  return new Promise((resolve, reject) => {
    connection.executeSql<Row>(
      sql,
      parameters,
      result => resolve(result.rows.raw()),
      failure => reject(new Error(failure.message)),
    );
  });
}

/**
 * Sends each statement after the previous one has succeeded. `sqlBatch` is not atomic: it continues
 * after a failure, and on a full disk SQLite has already rolled back, so the rest would commit.
 */
function runTransaction(
  connection: Connection,
  statements: readonly SqlStatement[],
): Promise<void> {
  return new Promise((resolve, reject) => {
    function sendStatement(transaction: Transaction, index: number): void {
      const statement = statements[index];
      if (statement) {
        transaction.executeSql(
          statement.sql,
          statement.parameters ?? [],
          () => sendStatement(transaction, index + 1),
          failure => reject(new Error(failure.message)),
        );
      }
    }

    connection.transaction(
      transaction => sendStatement(transaction, 0),
      failure => reject(new Error(failure.message)),
      resolve,
    );
  });
}

export function createSqliteDatabase(): Database {
  let connection: Connection | null = null;

  function getConnection(): Connection {
    if (connection === null) {
      throw new Error('Database.open must resolve before a statement is executed');
    }
    return connection;
  }

  return {
    async open() {
      connection ??= await openConnection();
    },
    execute: async statement => runStatement(getConnection(), statement),
    executeAtomically: async statements => runTransaction(getConnection(), statements),
  };
}
