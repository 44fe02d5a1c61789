import { nativeDocumentPicker } from '../../test/native/modules/mockModules';
import { filePicker } from './filePicker';

beforeEach(() => {
  nativeDocumentPicker.pick.mockResolvedValue([
    { uri: 'content://downloads/7', name: 'Café.json', size: 2048 },
  ]);
});

test('describes the picked file', async () => {
  expect(await filePicker.pickFile()).toMatchObject({ fileName: 'Café.json', byteCount: 2048 });
});

test('resolves with null when the library rejects for a cancellation', async () => {
  nativeDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile()).toBeNull();
});

test('passes any other rejection on', async () => {
  nativeDocumentPicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(filePicker.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('returns the copy as a decoded path', async () => {
  nativeDocumentPicker.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///App%20Data/cache/1/picked-file' },
  ]);
  const file = await filePicker.pickFile();

  expect(await file.copyToCache()).toBe('/App Data/cache/1/picked-file');
});

test('rejects when the library resolves with a failed copy', async () => {
  nativeDocumentPicker.keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No space left on device' },
  ]);
  const file = await filePicker.pickFile();

  await expect(file.copyToCache()).rejects.toThrow('No space left on device');
});
