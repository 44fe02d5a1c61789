import { Buffer } from 'node:buffer';
import { NativeModules } from 'react-native';

/** The contents of each file, by path. */
export const files = new Map<string, Buffer>();

afterEach(() => files.clear());

function getContents(path: string): Buffer {
  const contents = files.get(path);
  if (!contents) {
    throw new Error('File does not exist');
  }
  return contents;
}

// The native module of react-native-fs. Where the platforms differ, it has the stricter behavior.
NativeModules.RNFSManager = {
  RNFSCachesDirectoryPath: '/cache',
  RNFSDocumentDirectoryPath: '/documents',
  addListener: () => {},
  removeListeners: () => {},
  exists: async path => files.has(path),
  stat: async path => ({ size: getContents(path).length }),
  readFile: async path => getContents(path).toString('base64'),
  read: async (path, length, position) =>
    getContents(path).toString('base64', position, position + length),

  async writeFile(path, base64) {
    files.set(path, Buffer.from(base64, 'base64'));
  },

  async appendFile(path, base64) {
    const contents = files.get(path) ?? Buffer.alloc(0);
    files.set(path, Buffer.concat([contents, Buffer.from(base64, 'base64')]));
  },

  async moveFile(sourcePath, destinationPath) {
    if (files.has(destinationPath)) {
      throw new Error('An item with the same name already exists');
    }
    files.set(destinationPath, getContents(sourcePath));
    files.delete(sourcePath);
  },

  async unlink(path) {
    if (!files.delete(path)) {
      throw new Error('File does not exist');
    }
  },
};

export function addFile(path: string, text: string): void {
  files.set(path, Buffer.from(text));
}
