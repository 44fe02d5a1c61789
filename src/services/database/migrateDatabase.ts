import type { Database } from './database';
import { MIGRATIONS } from './migrations';
import { selectRow } from './selectRow';

export const NEWER_SCHEMA_ERROR_NAME = 'NewerSchemaError';

class NewerSchemaError extends Error {
  override name = NEWER_SCHEMA_ERROR_NAME;
}

/** Applies each pending migration in its own transaction. Leaves a newer database untouched. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { user_version: storedVersion } = await selectRow<{ user_version: number }>(database, {
    sql: 'PRAGMA user_version',
  });
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      const statements = [...migration, `PRAGMA user_version = ${index + 1}`];
      await database.executeAtomically(statements.map(sql => ({ sql })));
    }
  }
}
