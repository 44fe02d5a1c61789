import type { Database as SqlJsConnection } from 'sql.js';
import type { Database, SqlStatement } from '../../src/services/database/database';

function runStatement<Row>(connection: SqlJsConnection, statement: SqlStatement): Row[] {
  const preparedStatement = connection.prepare(statement.sql, [...(statement.parameters ?? [])]);
  try {
    const rows: Row[] = [];
    while (preparedStatement.step()) {
      rows.push(preparedStatement.getAsObject() as Row);
    }
    return rows;
  } finally {
    preparedStatement.free();
  }
}

/** The `Database` of the preview, the tests and the benchmarks. */
export function createSqlJsDatabase(openConnection: () => Promise<SqlJsConnection>): Database {
  let connection: SqlJsConnection | undefined;

  function getConnection(): SqlJsConnection {
    if (!connection) {
      throw new Error('Database.open must resolve before the first statement');
    }
    return connection;
  }

  return {
    async open() {
      connection ??= await openConnection();
    },

    async execute<Row>(statement: SqlStatement) {
      return runStatement<Row>(getConnection(), statement);
    },

    async executeAtomically(statements) {
      getConnection().run('BEGIN');
      try {
        statements.forEach(statement => runStatement(getConnection(), statement));
        getConnection().run('COMMIT');
      } catch (error) {
        getConnection().run('ROLLBACK');
        throw error;
      }
    },
  };
}

export function isWriteStatement({ sql }: SqlStatement): boolean {
  return /^\s*(INSERT|UPDATE|DELETE|CREATE|DROP)\b/.test(sql);
}
