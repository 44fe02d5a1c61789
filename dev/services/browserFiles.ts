import { Buffer } from 'buffer';
import { get, set } from 'idb-keyval';
import type { FileStorage } from '../../src/services/appServices';

const DOCUMENT_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';

export type BrowserFiles = Awaited<ReturnType<typeof createBrowserFiles>>;

/** An in-memory file system whose document directory is kept in IndexedDB. */
export async function createBrowserFiles() {
  const blobsByPath = new Map(await get<[string, Blob][]>('documents'));

  function persistDocuments() {
    return set(
      'documents',
      [...blobsByPath].filter(([path]) => path.startsWith(DOCUMENT_DIRECTORY)),
    );
  }

  function getBlob(path: string): Blob {
    const blob = blobsByPath.get(path);
    if (!blob) {
      throw new Error(`path must name an existing file, received ${path}`);
    }
    return blob;
  }

  function writeBlob(path: string, blob: Blob): Promise<void> {
    blobsByPath.set(path, blob);
    return persistDocuments();
  }

  async function writeTemporaryBlob(blob: Blob): Promise<string> {
    const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}`;
    await writeBlob(path, blob);
    return path;
  }

  function deletePath(deletedPath: string): Promise<void> {
    [...blobsByPath.keys()]
      .filter(path => path === deletedPath || path.startsWith(`${deletedPath}/`))
      .forEach(path => blobsByPath.delete(path));
    return persistDocuments();
  }

  const fileStorage: FileStorage = {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    // Directories exist only as path prefixes.
    createDirectory: async () => {},
    getFileSize: async path => blobsByPath.get(path)?.size ?? null,
    readBase64: async path => Buffer.from(await getBlob(path).arrayBuffer()).toString('base64'),
    async readBytes(path, offset, byteCount) {
      const slice = getBlob(path).slice(offset, offset + byteCount);
      return new Uint8Array(await slice.arrayBuffer());
    },
    writeBase64: (path, base64) =>
      writeBlob(path, new Blob([new Uint8Array(Buffer.from(base64, 'base64'))])),
    appendText: (path, text) => writeBlob(path, new Blob([blobsByPath.get(path) ?? '', text])),
    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, getBlob(sourcePath));
      await deletePath(sourcePath);
    },
    deletePath,
  };

  return { fileStorage, getBlob, writeTemporaryBlob };
}
