import type { BackupSummary } from '../../domain/backup';
import type { Sale } from '../../domain/sale';
import type { FileStorage } from '../appServices';
import { BackupFileError } from './backupFileError';
import { createBackupParser } from './backupParser';
import { forEachLineBatch } from './jsonLines';

/** About five million sales. Android's file offsets are 32-bit, so this must stay under 2 GiB. */
const MAX_BACKUP_BYTE_COUNT = 1_000_000_000;

export function checkBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupFileError(
      'tooLarge',
      `byteCount must be at most ${MAX_BACKUP_BYTE_COUNT}, received ${byteCount}`,
    );
  }
}

/**
 * Validates a backup file and passes its sales to `handleSales` in batches, with the fraction of
 * the file that has been read. The file is valid only once the promise resolves.
 */
export async function readBackup(
  fileStorage: FileStorage,
  path: string,
  handleSales: (sales: Sale[], fraction: number) => Promise<void>,
): Promise<BackupSummary> {
  const byteCount = (await fileStorage.getFileSize(path)) ?? 0;
  if (byteCount === 0) {
    throw new BackupFileError('empty', `path must name a file with content, received ${path}`);
  }
  checkBackupSize(byteCount);

  const parser = createBackupParser();
  await forEachLineBatch(fileStorage, path, (lines, readByteCount) => {
    const sales = lines.map(parser.parseLine).filter(sale => sale !== null);
    return handleSales(sales, readByteCount / byteCount);
  });
  return parser.finishFile();
}
