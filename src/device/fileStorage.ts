import { Buffer } from 'buffer';
import RNFS from 'react-native-fs';
import type { FileStorage } from '../services/appServices';

// `stat` and `unlink` reject for a missing path, and on Android the error has no code to test.

async function getFileSize(path: string): Promise<number | null> {
  return (await RNFS.exists(path)) ? (await RNFS.stat(path)).size : null;
}

async function deletePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

export const fileStorage: FileStorage = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  getFileSize,
  deletePath,
  createDirectory: path => RNFS.mkdir(path),
  readBase64: path => RNFS.readFile(path, 'base64'),
  writeBase64: (path, base64) => RNFS.writeFile(path, base64, 'base64'),

  async readBytes(path, offset, byteCount) {
    const base64 = await RNFS.read(path, byteCount, offset, 'base64');
    return new Uint8Array(Buffer.from(base64, 'base64'));
  },

  appendText(path, text) {
    // The library's own UTF-8 encoder throws on an unpaired surrogate.
    return RNFS.appendFile(path, Buffer.from(text).toString('base64'), 'base64');
  },

  async moveFile(sourcePath, destinationPath) {
    // iOS refuses an existing destination.
    await deletePath(destinationPath);
    await RNFS.moveFile(sourcePath, destinationPath);
  },
};
