import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { FilePicker } from '../services/appServices';
import { toPath } from './fileUri';
import { resolveNullOnCancellation } from './resolveNullOnCancellation';

/** The provider's file name is not used for the copy, because it can be missing or hold a slash. */
const COPY_FILE_NAME = 'picked-file';

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for uri ${uri}: ${copy.copyError}`);
  }
  return toPath(copy.localUri);
}

export const filePicker: FilePicker = {
  async pickFile() {
    // No type filter: mail and messaging apps store an attachment under a generic MIME type.
    const files = await resolveNullOnCancellation(pick(), errorCodes.OPERATION_CANCELED);
    if (files === null) {
      return null;
    }
    const [{ name, size, uri }] = files;
    return { fileName: name ?? '', byteCount: size, copyToCache: () => copyToCache(uri) };
  },
};
