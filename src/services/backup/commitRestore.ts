import type { BackupSummary } from '../../domain/backup';
import { buildCategoryInsert } from '../database/categoryRepository';
import { buildProfileUpdate } from '../database/profileRepository';
import { buildSettingsReplacement, getSettings } from '../database/settingsRepository';
import * as staging from '../database/stagingRepository';
import { createLogoPath, writeLogo } from '../files/logoFiles';
import { logError } from '../logError';
import { discardStagedData, type StorageServices } from './discardStagedData';

/** Replaces all data in one transaction. A failure keeps the staged sales, for a retry. */
export async function commitRestore(
  services: StorageServices,
  backup: BackupSummary,
): Promise<void> {
  const { database, fileStorage } = services;
  const { saleCount } = backup.overview;
  const stagedCount = await staging.countStagedSales(database);
  if (stagedCount !== saleCount) {
    throw new Error(`stagedCount must be ${saleCount}, received ${stagedCount}`);
  }

  const logoPath = createLogoPath();
  await staging.stageLogoPaths(database, logoPath);
  if (backup.logoBase64) {
    await writeLogo(fileStorage, backup.logoBase64, logoPath);
  }

  const settings = { ...(await getSettings(database)), ...backup.settings };
  await staging.enlargePageCache(database);
  await database.executeAtomically([
    ...(await staging.buildCurrentSalesDeletion(database)),
    { sql: 'DELETE FROM categories' },
    { sql: 'DELETE FROM quick_sale_tiles' },
    ...backup.categories.map(buildCategoryInsert),
    ...staging.buildStagedSalesCopy(saleCount),
    buildProfileUpdate({ ...backup.profile, logoPath: backup.logoBase64 ? logoPath : null }),
    // Last, because replacing the row also clears the uncovered changes that the copy has counted.
    buildSettingsReplacement({ ...settings, lastBackupAt: backup.createdAt }),
  ]);

  // The restore has succeeded, and the next launch repeats a cleanup that fails here.
  await discardStagedData(services).catch(logError);
}
