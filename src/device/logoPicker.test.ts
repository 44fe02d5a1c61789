import { Platform } from 'react-native';
import { addFile, files } from '../../test/native/modules/fileSystemModule';
import { nativeCropper, nativeImagePicker } from '../../test/native/modules/mockModules';
import { logoPicker } from './logoPicker';

const LABELS = { title: 'Recadrer', confirm: 'Choisir', cancel: 'Annuler' };

function mockCropResult(resultPath) {
  nativeCropper.openCropper.mockImplementation(async () => {
    addFile('/pictures/crop.jpg', 'JPEG');
    return { path: resultPath };
  });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  addFile('/cache/my photo.png', 'PNG');
  nativeImagePicker.launchImageLibrary.mockImplementation((_options, onResult) =>
    onResult({ assets: [{ uri: 'file:///cache/my%20photo.png' }] }),
  );
  nativeCropper.clean.mockResolvedValue(null);
  mockCropResult('file:///pictures/crop.jpg');
});

test.each([
  ['a URI, as on Android', 'file:///pictures/crop.jpg'],
  ['a bare path, as on iOS', '/pictures/crop.jpg'],
])('returns the crop in base64 when the cropper reports %s', async (_description, resultPath) => {
  mockCropResult(resultPath);

  expect(await logoPicker.pickLogo(LABELS)).toBe('SlBFRw==');
});

test('opens a translated cropper for a 512 px square', async () => {
  await logoPicker.pickLogo(LABELS);

  expect(nativeCropper.openCropper.mock.calls[0][0]).toMatchObject({
    path: 'file:///cache/my%20photo.png',
    width: 512,
    height: 512,
    cropperToolbarTitle: 'Recadrer',
    cropperChooseText: 'Choisir',
    cropperCancelText: 'Annuler',
  });
});

test('leaves no temporary file', async () => {
  await logoPicker.pickLogo(LABELS);

  expect([...files.keys()]).toEqual([]);
});

test('keeps the logo when the cleanup fails', async () => {
  nativeCropper.clean.mockRejectedValue({ code: 'E_ACTIVITY_DOES_NOT_EXIST' });

  expect(await logoPicker.pickLogo(LABELS)).toBe('SlBFRw==');
});

test('resolves with null when the photo picker resolves with a cancellation', async () => {
  nativeImagePicker.launchImageLibrary.mockImplementation((_options, onResult) =>
    onResult({ didCancel: true }),
  );

  expect(await logoPicker.pickLogo(LABELS)).toBeNull();
});

test('rejects when the photo picker resolves with an error code', async () => {
  nativeImagePicker.launchImageLibrary.mockImplementation((_options, onResult) =>
    onResult({ errorCode: 'others', errorMessage: 'Unsupported file type' }),
  );

  await expect(logoPicker.pickLogo(LABELS)).rejects.toThrow('Unsupported file type');
});

test('resolves with null when the cropper rejects for a cancellation', async () => {
  nativeCropper.openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  expect(await logoPicker.pickLogo(LABELS)).toBeNull();
});

test('deletes the photo after a cancelled crop', async () => {
  nativeCropper.openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  await logoPicker.pickLogo(LABELS);

  expect([...files.keys()]).toEqual([]);
});

test('rejects when the storage permission is refused', async () => {
  nativeCropper.openCropper.mockRejectedValue({ code: 'E_NO_LIBRARY_PERMISSION' });

  await expect(logoPicker.pickLogo(LABELS)).rejects.toEqual({ code: 'E_NO_LIBRARY_PERMISSION' });
});

test.each([
  [699, 0],
  [700, 1],
])('on iOS, %i ms after the pick, has opened %i croppers', async (elapsedMs, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  logoPicker.pickLogo(LABELS);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(nativeCropper.openCropper).toHaveBeenCalledTimes(expected);
});
