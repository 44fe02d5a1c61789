import type { StagedRestore } from '../../domain/backup';
import type { PickedFile } from '../appServices';
import { getSalesOverview } from '../database/backupRepository';
import * as staging from '../database/stagingRepository';
import { createExportPath } from '../files/exportFiles';
import { logError } from '../logError';
import type { TaskControl } from '../task';
import { BackupFileError } from './backupFileError';
import { discardStagedData, type StorageServices } from './discardStagedData';
import { checkBackupSize, readBackup } from './readBackup';

async function stageBackupFile(
  { database, fileStorage }: StorageServices,
  path: string,
  control: TaskControl,
): Promise<StagedRestore> {
  await staging.createStagingTables(database);
  const backup = await readBackup(fileStorage, path, async (sales, fraction) => {
    await staging.stageSales(database, sales);
    await control.reportProgress(fraction);
  });

  const { saleCount } = backup.overview;
  const idCount = await staging.countDistinctStagedIds(database);
  if (idCount !== saleCount) {
    throw new BackupFileError('corrupt', `idCount must be ${saleCount}, received ${idCount}`);
  }

  const currentOverview = await getSalesOverview(database);
  const { matchingCount, editedCount } = await staging.countMatchingSales(database);
  await control.reportProgress(1);
  return {
    backup,
    currentOverview,
    lostSaleCount: currentOverview.saleCount - matchingCount,
    editedSaleCount: editedCount,
  };
}

/** Validates and stages the whole file. The owner's data is unchanged until `commitRestore`. */
export async function stageRestore(
  services: StorageServices,
  file: PickedFile,
  control: TaskControl,
): Promise<StagedRestore> {
  const { fileStorage } = services;
  checkBackupSize(file.byteCount ?? 0);
  await discardStagedData(services);

  // Each launch empties the export directory, so an interrupted restore leaves no copy.
  const path = await createExportPath(fileStorage, 'restore.jsonl');
  try {
    await fileStorage.moveFile(await file.copyToCache(), path);
    return await stageBackupFile(services, path, control);
  } catch (error) {
    await discardStagedData(services).catch(logError);
    throw error;
  } finally {
    await fileStorage.deletePath(path).catch(logError);
  }
}
