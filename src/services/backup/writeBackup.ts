import {
  addSaleToOverview,
  type BackupCheckpoint,
  type BackupHeader,
  EMPTY_OVERVIEW,
} from '../../domain/backup';
import type { AppServices } from '../appServices';
import { countUncoveredChanges, getSalesOverview } from '../database/backupRepository';
import { listCategories } from '../database/categoryRepository';
import { getProfile } from '../database/profileRepository';
import { forEachSalePage } from '../database/saleExportRepository';
import { getSettings } from '../database/settingsRepository';
import { readLogo } from '../files/logoFiles';
import type { TaskControl } from '../task';
import { headerSchema, SALE_FIELDS, SIGNATURE } from './backupFormat';
import { appendJsonLines } from './jsonLines';
import { readBackup } from './readBackup';

export type BackupServices = Pick<AppServices, 'clock' | 'database' | 'fileStorage'>;

/** The part of the progress that writing takes. Reading the file back takes the rest. */
const WRITE_FRACTION = 0.5;
const MAX_ATTEMPT_COUNT = 3;

async function loadHeader({ clock, database, fileStorage }: BackupServices): Promise<BackupHeader> {
  const profile = await getProfile(database);
  // Parsing removes the fields that the format omits.
  return headerSchema.parse({
    createdAt: clock.getNow(),
    settings: await getSettings(database),
    profile,
    categories: await listCategories(database),
    logoBase64: await readLogo(fileStorage, profile.logoPath),
  });
}

async function writeRecords(
  services: BackupServices,
  path: string,
  control: TaskControl,
): Promise<void> {
  const { database, fileStorage } = services;
  await appendJsonLines(fileStorage, path, [SIGNATURE, await loadHeader(services)]);

  const stored = await getSalesOverview(database);
  let written = EMPTY_OVERVIEW;
  if (stored.dateRange) {
    await forEachSalePage(database, stored.dateRange, async sales => {
      const records = sales.map(sale => SALE_FIELDS.map(field => sale[field]));
      await appendJsonLines(fileStorage, path, records);
      written = sales.reduce(addSaleToOverview, written);
      await control.reportProgress(
        Math.min(written.saleCount / stored.saleCount, 1) * WRITE_FRACTION,
      );
    });
  }

  const { saleCount, revenueMinor } = written;
  await appendJsonLines(fileStorage, path, [{ saleCount, revenueMinor }]);
}

/** Writes all data to `path`, then reads it back as a restore would. A failure leaves no file. */
export async function writeBackup(
  services: BackupServices,
  path: string,
  control: TaskControl,
): Promise<BackupCheckpoint> {
  const { database, fileStorage } = services;
  try {
    // An Undo can bring back a sale that the paging has passed, and the counts then differ.
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
      const changeCount = await countUncoveredChanges(database);
      await fileStorage.deletePath(path);
      await writeRecords(services, path, control);
      const backup = await readBackup(fileStorage, path, (_sales, fraction) =>
        control.reportProgress(WRITE_FRACTION + fraction * (1 - WRITE_FRACTION)),
      );

      const { saleCount } = await getSalesOverview(database);
      if (backup.overview.saleCount === saleCount) {
        return { createdAt: backup.createdAt, changeCount };
      }
    }
    throw new Error(`saleCount differed from the database in ${MAX_ATTEMPT_COUNT} attempts`);
  } catch (error) {
    await fileStorage.deletePath(path);
    throw error;
  }
}
