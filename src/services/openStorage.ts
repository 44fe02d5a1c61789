import { createDefaultSettings, type Settings } from '../domain/settings';
import type { AppServices, DeviceLocale } from './appServices';
import { discardStagedData } from './backup/discardStagedData';
import { migrateDatabase } from './database/migrateDatabase';
import { purgeAllDeletedSales } from './database/saleDeletionRepository';
import { buildSettingsReplacement, findSettings } from './database/settingsRepository';
import { deleteAllExports } from './files/exportFiles';
import { logError } from './logError';

export function getInitialSettings(deviceLocale: DeviceLocale): Settings {
  return createDefaultSettings(deviceLocale.getLanguage(), deviceLocale.getCurrencyCode());
}

/** Makes the stored data ready for use at launch. */
export async function openStorage({
  database,
  deviceLocale,
  fileStorage,
}: Pick<AppServices, 'database' | 'deviceLocale' | 'fileStorage'>): Promise<void> {
  await database.open();
  await migrateDatabase(database);
  await database.execute({ sql: 'PRAGMA foreign_keys = ON' });
  if (!(await findSettings(database))) {
    await database.execute(buildSettingsReplacement(getInitialSettings(deviceLocale)));
  }

  // A failed cleanup, on a full disk for example, must not prevent reading the sales.
  await purgeAllDeletedSales(database).catch(logError);
  await discardStagedData({ database, fileStorage }).catch(logError);
  await deleteAllExports(fileStorage).catch(logError);
}
