import type { BackupCheckpoint } from '../../domain/backup';
import { getDatePart, getTimePart } from '../../domain/localDate';
import { i18nInstances } from '../../i18n/instances';
import type { AppServices, SharedFile, ShareOutcome } from '../appServices';
import { recordBackup } from '../database/backupRepository';
import { getProfile } from '../database/profileRepository';
import { getSettings } from '../database/settingsRepository';
import { buildFileName, createExportPath } from '../files/exportFiles';
import type { TaskControl } from '../task';
import { type BackupServices, writeBackup } from './writeBackup';

/** Android offers only the apps that accept the type, and few declare one for JSON Lines. */
const MIME_TYPE = 'application/octet-stream';

export interface BackupFile extends SharedFile {
  checkpoint: BackupCheckpoint;
}

export async function createBackupFile(
  services: BackupServices,
  control: TaskControl,
): Promise<BackupFile> {
  const { clock, database, fileStorage } = services;
  const { language } = await getSettings(database);
  const { company } = await getProfile(database);
  const title = i18nInstances[language].t('backup.fileTitle');
  const now = clock.getNow();

  // The time keeps a second backup on the same day from replacing the first at its destination.
  const fileName = buildFileName([title, company, getDatePart(now), getTimePart(now)], 'jsonl');
  const path = await createExportPath(fileStorage, fileName);
  const checkpoint = await writeBackup(services, path, control);
  return { path, mimeType: MIME_TYPE, title, checkpoint };
}

/** Opens the share sheet. Only a file that is shared counts as the last backup. */
export async function shareBackupFile(
  { database, shareService }: Pick<AppServices, 'database' | 'shareService'>,
  { checkpoint, ...file }: BackupFile,
): Promise<ShareOutcome> {
  const outcome = await shareService.shareFile(file);
  if (outcome === 'shared') {
    await recordBackup(database, checkpoint);
  }
  return outcome;
}
