import type { PickedFile } from '../../src/services/appServices';
import { createBackupFile, shareBackupFile } from '../../src/services/backup/backupFile';
import { commitRestore } from '../../src/services/backup/commitRestore';
import { stageRestore } from '../../src/services/backup/stageRestore';

export const NO_OP_CONTROL = { reportProgress: async () => {} };

/** Backs up through the share sheet, and returns the text of the shared file. */
export async function createBackupText(services, control = NO_OP_CONTROL): Promise<string> {
  const file = await createBackupFile(services, control);
  await shareBackupFile(services, file);
  return services.fileStorage.files.get(file.path).toString();
}

export function buildPickedFile({ fileStorage }, content: string | Buffer): PickedFile {
  const bytes = Buffer.from(content);
  return {
    fileName: 'renamed copy (2).txt',
    byteCount: bytes.length,
    async copyToCache() {
      const path = `${fileStorage.cacheDirectory}/picked-file`;
      fileStorage.files.set(path, bytes);
      return path;
    },
  };
}

export function stageContent(services, content: string | Buffer, control = NO_OP_CONTROL) {
  return stageRestore(services, buildPickedFile(services, content), control);
}

export async function restoreContent(services, content: string | Buffer) {
  const { backup } = await stageContent(services, content);
  await commitRestore(services, backup);
}
