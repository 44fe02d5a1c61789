import { createId } from '../../domain/createId';
import type { FileStorage } from '../appServices';

/** Keeps a file name under the 255-byte limit when a part has four bytes per code point. */
const MAX_NAME_PART_LENGTH = 40;

function getExportDirectory(fileStorage: FileStorage): string {
  return `${fileStorage.cacheDirectory}/exports`;
}

function sanitizeNamePart(namePart: string): string {
  const words = namePart.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return Array.from(words.join('-')).slice(0, MAX_NAME_PART_LENGTH).join('');
}

/** Builds a name such as `Corner-Café_Sales_2027-01.pdf` from letters and digits of any script. */
export function buildFileName(nameParts: readonly string[], extension: string): string {
  return `${nameParts.map(sanitizeNamePart).filter(Boolean).join('_')}.${extension}`;
}

/** Returns a path in a new directory, because another app may still be reading an earlier export. */
export async function createExportPath(
  fileStorage: FileStorage,
  fileName: string,
): Promise<string> {
  const directory = `${getExportDirectory(fileStorage)}/${createId()}`;
  await fileStorage.createDirectory(directory);
  return `${directory}/${fileName}`;
}

export function deleteAllExports(fileStorage: FileStorage): Promise<void> {
  return fileStorage.deletePath(getExportDirectory(fileStorage));
}
