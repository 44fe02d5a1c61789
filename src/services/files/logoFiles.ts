import { createId } from '../../domain/createId';
import type { FileStorage } from '../appServices';

const LOGO_DIRECTORY = 'logos';

function resolvePath(fileStorage: FileStorage, relativePath: string): string {
  return `${fileStorage.documentDirectory}/${relativePath}`;
}

export function toLogoDataUri(logoBase64: string): string {
  return `data:image/jpeg;base64,${logoBase64}`;
}

/** Resolves with the JPEG in base64, or with `null` when there is no logo or its file is missing. */
export async function readLogo(
  fileStorage: FileStorage,
  logoPath: string | null,
): Promise<string | null> {
  if (logoPath === null) {
    return null;
  }
  const path = resolvePath(fileStorage, logoPath);
  return (await fileStorage.getFileSize(path)) ? fileStorage.readBase64(path) : null;
}

export function createLogoPath(): string {
  return `${LOGO_DIRECTORY}/${createId()}.jpg`;
}

/** Writes a new file and returns its `logoPath`, so a failed save leaves the old logo intact. */
export async function writeLogo(
  fileStorage: FileStorage,
  logoBase64: string,
  logoPath = createLogoPath(),
): Promise<string> {
  await fileStorage.createDirectory(resolvePath(fileStorage, LOGO_DIRECTORY));
  await fileStorage.writeBase64(resolvePath(fileStorage, logoPath), logoBase64);
  return logoPath;
}

export async function deleteLogo(fileStorage: FileStorage, logoPath: string | null): Promise<void> {
  if (logoPath !== null) {
    await fileStorage.deletePath(resolvePath(fileStorage, logoPath));
  }
}

export function deleteAllLogos(fileStorage: FileStorage): Promise<void> {
  return fileStorage.deletePath(resolvePath(fileStorage, LOGO_DIRECTORY));
}
