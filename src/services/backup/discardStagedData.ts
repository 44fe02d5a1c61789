import type { AppServices } from '../appServices';
import * as staging from '../database/stagingRepository';
import { deleteLogo } from '../files/logoFiles';

export type StorageServices = Pick<AppServices, 'database' | 'fileStorage'>;

/** Removes what a committed, abandoned or interrupted restore has left. */
export async function discardStagedData({ database, fileStorage }: StorageServices): Promise<void> {
  if (await staging.hasStagingTables(database)) {
    for (const logoPath of await staging.listUnusedLogoPaths(database)) {
      await deleteLogo(fileStorage, logoPath);
    }
    await staging.dropStagingTables(database);
  }
}
