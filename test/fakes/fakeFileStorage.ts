import { posix } from 'node:path';

/** Like a phone's file system, it refuses to write into a directory that does not exist. */
export function createFakeFileStorage() {
  const files = new Map<string, Buffer>();
  const directories = new Set(['/documents', '/cache']);

  function readFile(path: string): Buffer {
    if (!files.has(path)) {
      throw new Error(`path must name an existing file, received ${path}`);
    }
    return files.get(path);
  }

  function writeFile(path: string, bytes: Buffer) {
    if (!directories.has(posix.dirname(path))) {
      throw new Error(`path must be in an existing directory, received ${path}`);
    }
    files.set(path, bytes);
  }

  return {
    files,
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    async createDirectory(path) {
      for (let directory = path; directory !== '/'; directory = posix.dirname(directory)) {
        directories.add(directory);
      }
    },
    getFileSize: async path => files.get(path)?.length ?? null,
    readBase64: async path => readFile(path).toString('base64'),
    readBytes: async (path, offset, byteCount) =>
      new Uint8Array(readFile(path).subarray(offset, offset + byteCount)),
    writeBase64: async (path, base64) => writeFile(path, Buffer.from(base64, 'base64')),
    appendText: async (path, text) =>
      writeFile(path, Buffer.concat([files.get(path) ?? Buffer.alloc(0), Buffer.from(text)])),
    async moveFile(sourcePath, destinationPath) {
      writeFile(destinationPath, readFile(sourcePath));
      files.delete(sourcePath);
    },
    async deletePath(deletedPath) {
      for (const path of [...files.keys(), ...directories]) {
        if (path === deletedPath || path.startsWith(`${deletedPath}/`)) {
          files.delete(path);
          directories.delete(path);
        }
      }
    },
  };
}
