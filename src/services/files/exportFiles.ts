import { createId } from '../../domain/createId';
import type { DateRange } from '../../domain/period';
import type { Language } from '../../domain/settings';
import { formatDateRange } from '../../i18n/dateFormat';
import type { FileStorage } from '../appServices';
import { logError } from '../logError';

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

/** The name ends with the first and last dates, or with one date for a single day. */
export function buildRangeFileName(
  nameParts: readonly string[],
  { start, end }: DateRange,
  extension: string,
): string {
  const dates = start === end ? [start] : [start, end];
  return buildFileName([...nameParts, ...dates], extension);
}

/** Builds a mail subject such as `Corner Café · Sales · 1 – 31 January 2027`. */
export function buildRangeTitle(
  titleParts: readonly string[],
  range: DateRange,
  language: Language,
): string {
  return [...titleParts, formatDateRange(range, language)].filter(Boolean).join(' · ');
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

/** Returns the path that `writeFile` wrote to. If `writeFile` rejects, no file is left. */
export async function writeExportFile(
  fileStorage: FileStorage,
  fileName: string,
  writeFile: (path: string) => Promise<void>,
): Promise<string> {
  const path = await createExportPath(fileStorage, fileName);
  try {
    await writeFile(path);
    return path;
  } catch (error) {
    await fileStorage.deletePath(path).catch(logError);
    throw error;
  }
}

export function deleteAllExports(fileStorage: FileStorage): Promise<void> {
  return fileStorage.deletePath(getExportDirectory(fileStorage));
}
