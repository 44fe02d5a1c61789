import { getDatePart, getTimePart } from '../../domain/localDate';
import { i18nInstances } from '../../i18n/instances';
import type { AppServices, ShareOutcome } from '../appServices';
import { getProfile } from '../database/profileRepository';
import { getSettings, updateSettings } from '../database/settingsRepository';
import { buildFileName, createExportPath } from '../files/exportFiles';
import type { TaskControl } from '../task';
import { writeBackup } from './writeBackup';

/** Writes a backup and opens the share sheet. Only a shared file counts as the last backup. */
export async function shareBackup(
  services: AppServices,
  control: TaskControl,
): Promise<ShareOutcome> {
  const { clock, database, fileStorage, shareService } = services;
  const { language } = await getSettings(database);
  const { company } = await getProfile(database);
  const title = i18nInstances[language].t('backup.fileTitle');
  const now = clock.getNow();

  // The time keeps a second backup on the same day from replacing the first at its destination.
  const fileName = buildFileName([title, company, getDatePart(now), getTimePart(now)], 'jsonl');
  const path = await createExportPath(fileStorage, fileName);
  const { createdAt } = await writeBackup(services, path, control);

  // Android lists only the apps that accept the type, and few declare JSON Lines.
  const outcome = await shareService.shareFile({
    path,
    title,
    mimeType: 'application/octet-stream',
  });
  if (outcome === 'shared') {
    await updateSettings(database, { lastBackupAt: createdAt });
  }
  return outcome;
}
