import { wrap } from 'comlink';
import type { Database, SqlStatement } from '../../src/services/database/database';
import DatabaseWorker from './databaseWorker?worker';
import { injectFaults } from './injectFaults';

export const databaseFaults = { isNextWriteFailing: false, areReadsFailing: false };

/** Runs SQL in a worker, because a phone also runs it outside the JavaScript thread. */
export function createBrowserDatabase(): Database {
  const remoteDatabase = wrap<Database>(new DatabaseWorker());
  const database: Database = {
    open: () => remoteDatabase.open(),
    execute: <Row>(statement: SqlStatement) => remoteDatabase.execute(statement) as Promise<Row[]>,
    executeAtomically: statements => remoteDatabase.executeAtomically(statements),
  };
  return injectFaults(database, databaseFaults);
}
