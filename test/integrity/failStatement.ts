import { isWriteStatement } from '../../dev/services/sqlJsDatabase';
import type { Database, SqlStatement } from '../../src/services/database/database';

const FAILING_STATEMENT = { sql: 'INSERT INTO missing_table VALUES (1)' };

/**
 * Makes the write at `failingIndex`, counted from now, fail inside SQLite. The earlier statements of
 * its transaction therefore run, and must be rolled back.
 */
export function failStatement(database: Database, failingIndex: number) {
  const { execute, executeAtomically } = database;
  const fault = {
    writeCount: 0,
    remove: () => Object.assign(database, { execute, executeAtomically }),
  };

  function replaceStatement(statement: SqlStatement): SqlStatement {
    return fault.writeCount++ === failingIndex ? FAILING_STATEMENT : statement;
  }

  database.execute = statement =>
    execute(isWriteStatement(statement) ? replaceStatement(statement) : statement);
  database.executeAtomically = statements => executeAtomically(statements.map(replaceStatement));
  return fault;
}
