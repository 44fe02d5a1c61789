import type { AppServices } from './appServices';
import type { Database, SqlStatement } from './database/database';
import { MIGRATIONS } from './database/migrations';
import { buildSettingsReplacement, getSettings } from './database/settingsRepository';
import { deleteAllExports } from './files/exportFiles';
import { deleteAllLogos } from './files/logoFiles';
import { logError } from './logError';
import { getInitialSettings } from './openStorage';

/** Recreates every table. DELETE would visit each sale, to run its trigger and update its indexes. */
async function buildSchemaReset(database: Database): Promise<SqlStatement[]> {
  // Sales come first, because dropping categories would otherwise update each of them.
  const tables = await database.execute<{ name: string }>({
    sql: `SELECT name FROM sqlite_master
          WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name != 'android_metadata'
          ORDER BY name = 'sales' DESC`,
  });
  const dropStatements = tables.map(({ name }) => `DROP TABLE ${name}`);
  return [...dropStatements, ...MIGRATIONS.flat()].map(sql => ({ sql }));
}

/** Removes the dropped rows from the file's free pages and, on iOS, from its write-ahead log. */
async function compactDatabase(database: Database): Promise<void> {
  await database.execute({ sql: 'VACUUM' });
  await database.execute({ sql: 'PRAGMA wal_checkpoint(TRUNCATE)' });
}

/** Returns the storage to the state of a fresh install. When it rejects, nothing was deleted. */
export async function deleteAllData({
  database,
  deviceLocale,
  fileStorage,
}: Pick<AppServices, 'database' | 'deviceLocale' | 'fileStorage'>): Promise<void> {
  // The system still holds this notification, and cancelling it requires its id.
  const { reminderNotificationId } = await getSettings(database);
  // Zeroing each dropped page, Android's default, needs a journal as large as the database.
  await database.execute({ sql: 'PRAGMA secure_delete = OFF' });
  await database.executeAtomically([
    ...(await buildSchemaReset(database)),
    buildSettingsReplacement({ ...getInitialSettings(deviceLocale), reminderNotificationId }),
  ]);

  await deleteAllLogos(fileStorage).catch(logError);
  await deleteAllExports(fileStorage).catch(logError);
  await compactDatabase(database).catch(logError);
}
