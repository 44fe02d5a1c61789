import type { AppServices } from './appServices';
import type { Database } from './database/database';
import { MIGRATIONS } from './database/migrations';
import { buildSettingsReplacement, getSettings } from './database/settingsRepository';
import { deleteAllExports } from './files/exportFiles';
import { deleteAllLogos } from './files/logoFiles';
import { logError } from './logError';
import { getInitialSettings } from './openStorage';

/** Sales come first, because dropping categories would otherwise update each of them. */
const TABLE_NAMES = ['sales', 'categories', 'profile', 'settings'];

// DELETE would visit every sale, to run its trigger and update its indexes.
const SCHEMA_RESET_SQL = [...TABLE_NAMES.map(name => `DROP TABLE ${name}`), ...MIGRATIONS.flat()];

/** Dropped rows stay readable in the file's free pages and, on iOS, in its write-ahead log. */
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
  await database.executeAtomically([
    ...SCHEMA_RESET_SQL.map(sql => ({ sql })),
    buildSettingsReplacement({ ...getInitialSettings(deviceLocale), reminderNotificationId }),
  ]);

  await deleteAllLogos(fileStorage).catch(logError);
  await deleteAllExports(fileStorage).catch(logError);
  await compactDatabase(database).catch(logError);
}
