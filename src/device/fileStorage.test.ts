import { addFile, files } from '../../test/native/modules/fileSystemModule';
import { fileStorage } from './fileStorage';

test('returns the size of a file in bytes', async () => {
  addFile('/cache/a.csv', 'Thé');

  expect(await fileStorage.getFileSize('/cache/a.csv')).toBe(4);
});

test('returns null as the size of a missing file', async () => {
  expect(await fileStorage.getFileSize('/cache/missing')).toBeNull();
});

test('accepts the deletion of a missing path', async () => {
  await expect(fileStorage.deletePath('/cache/missing')).resolves.toBeUndefined();
});

test('replaces the destination of a move', async () => {
  addFile('/cache/new.pdf', 'new');
  addFile('/cache/report.pdf', 'old');

  await fileStorage.moveFile('/cache/new.pdf', '/cache/report.pdf');

  expect(files.get('/cache/report.pdf').toString()).toBe('new');
});

test('writes base64 as binary data', async () => {
  await fileStorage.writeBase64('/documents/logo.jpg', '/9j/');

  expect([...files.get('/documents/logo.jpg')]).toEqual([0xff, 0xd8, 0xff]);
});

test.each([
  [1, 2, [98, 99]],
  [3, 10, [100]],
  [4, 10, []],
])('from offset %i of "abcd" reads up to %i bytes', async (offset, byteCount, expected) => {
  addFile('/cache/a.txt', 'abcd');

  const bytes = await fileStorage.readBytes('/cache/a.txt', offset, byteCount);

  expect([...bytes]).toEqual(expected);
});

test.each([
  ['text in any script', 'Thé 抹茶 ☕', 'name;Thé 抹茶 ☕'],
  ['an unpaired surrogate', 'Tea \ud83c', 'name;Tea \ufffd'],
])('appends %s as UTF-8', async (_description, text, expected) => {
  addFile('/cache/a.csv', 'name;');

  await fileStorage.appendText('/cache/a.csv', text);

  expect(files.get('/cache/a.csv').toString()).toBe(expected);
});
