import type { Database, SqlStatement } from '../../src/services/database/database';
import { isWriteStatement } from './sqlJsDatabase';

export interface DatabaseFaults {
  isNextWriteFailing: boolean;
  areReadsFailing: boolean;
}

/** Wraps a database so that it fails whenever `faults` says so. */
export function injectFaults(database: Database, faults: DatabaseFaults): Database {
  function throwWriteFault() {
    if (faults.isNextWriteFailing) {
      faults.isNextWriteFailing = false;
      throw new Error('simulated write failure');
    }
  }

  return {
    open: database.open,

    async execute<Row>(statement: SqlStatement) {
      if (isWriteStatement(statement)) {
        throwWriteFault();
      } else if (faults.areReadsFailing) {
        throw new Error('simulated read failure');
      }
      return database.execute<Row>(statement);
    },

    async executeAtomically(statements) {
      throwWriteFault();
      await database.executeAtomically(statements);
    },
  };
}
