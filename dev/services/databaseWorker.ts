import { expose } from 'comlink';
import { delMany, entries, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { Database, SqlStatement } from '../../src/services/database/database';
import { createSqlJsDatabase, isWriteStatement } from './sqlJsDatabase';

// Exporting the database after each write would cost time in proportion to its size. Each write is
// therefore appended to a journal under a numeric key, and the next launch folds it into a snapshot.
interface Snapshot {
  /** IndexedDB limits the size of any other kind of value. */
  file: Blob;
  nextJournalKey: number;
}

let nextJournalKey = 0;

const database = createSqlJsDatabase(async () => {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const snapshot = await get<Snapshot>('snapshot');
  const connection = new sqlJs.Database(
    snapshot && new Uint8Array(await snapshot.file.arrayBuffer()),
  );
  nextJournalKey = snapshot?.nextJournalKey ?? 0;

  const journal = (await entries<number, SqlStatement[]>()).filter(
    ([key]) => key >= nextJournalKey,
  );
  connection.run('PRAGMA foreign_keys = ON');
  for (const [key, statements] of journal) {
    connection.run('BEGIN');
    statements.forEach(({ sql, parameters = [] }) => connection.run(sql, [...parameters]));
    connection.run('COMMIT');
    nextJournalKey = key + 1;
  }

  if (journal.length > 0) {
    const file = new Blob([connection.export() as Uint8Array<ArrayBuffer>]);
    await set('snapshot', { file, nextJournalKey } satisfies Snapshot);
    await delMany(journal.map(([key]) => key));
  }
  return connection;
});

const journaledDatabase: Database = {
  open: database.open,

  async execute<Row>(statement: SqlStatement) {
    const rows = await database.execute<Row>(statement);
    if (isWriteStatement(statement)) {
      await set(nextJournalKey++, [statement]);
    }
    return rows;
  },

  async executeAtomically(statements) {
    await database.executeAtomically(statements);
    await set(nextJournalKey++, statements);
  },
};

expose(journaledDatabase);
