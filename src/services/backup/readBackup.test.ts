import { createFakeFileStorage } from '../../../test/fakes/fakeFileStorage';
import { createBackupText } from '../../../test/support/backup';
import { seedServices } from '../../../test/support/seedServices';
import { CAFE_DATA } from '../../../test/support/storedData';
import { readBackup } from './readBackup';

const PATH = '/cache/backup';

let backupText;
let fileStorage;

beforeEach(async () => {
  backupText = await createBackupText(await seedServices(CAFE_DATA));
  fileStorage = createFakeFileStorage();
});

async function readContent(content) {
  fileStorage.files.set(PATH, Buffer.from(content));
  const sales = [];
  const summary = await readBackup(fileStorage, PATH, async batch => {
    sales.push(...batch);
  });
  return { summary, sales };
}

async function getErrorCode(content) {
  const [outcome] = await Promise.allSettled([readContent(content)]);
  return outcome.reason?.code;
}

function unescapeText(text) {
  return text.replace(/^.+$/gm, line => JSON.stringify(JSON.parse(line)));
}

test.each([
  ['a byte order mark', text => `\ufeff${text}`],
  ['CRLF line endings', text => text.replaceAll('\n', '\r\n')],
  ['no final line feed', text => text.trimEnd()],
  ['blank lines', text => `\n${text.replaceAll('\n', '\n \n')}`],
  ['UTF-8 in place of escapes', unescapeText],
  ['the Latin-1 encoding', text => Buffer.from(text, 'latin1')],
])('reads the same data from a file with %s', async (_description, alterText) => {
  expect(await readContent(alterText(backupText))).toEqual(await readContent(backupText));
});

test('decodes a character that spans two chunks', async () => {
  const { readBytes } = fileStorage;
  fileStorage.readBytes = (path, offset) => readBytes(path, offset, 1);

  const { sales } = await readContent(unescapeText(backupText));

  expect(sales[1].productName).toBe('Thé glacé 🍋');
});

test.each([
  ['no bytes', 'empty', ''],
  ['only white space', 'empty', '\ufeff \r\n'],
  ['a CSV export', 'unknownFormat', 'Date,Product,Total\r\n2027-01-22,Tea,2.50\r\n'],
  ['JSON from another app', 'unknownFormat', '{\n  "version": 2,\n  "transactions": []\n}'],
  ['a JPEG image', 'unknownFormat', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x0a, 0x80])],
  ['a later version', 'newerVersion', '{"format":"tillday-backup","version":2}\nother syntax\n'],
])('refuses %s as "%s"', async (_description, expected, content) => {
  expect(await getErrorCode(content)).toBe(expected);
});

test('refuses a backup cut at any byte after the app name as "truncated"', async () => {
  const codes = new Set();

  for (let length = '{"format":"tillday'.length; length < backupText.trim().length; length++) {
    codes.add(await getErrorCode(backupText.slice(0, length)));
  }

  expect([...codes]).toEqual(['truncated']);
});

test.each([
  ['a missing sale', /^\[.*\n/m, ''],
  ['a repeated sale', /^\[.*\n/m, '$&$&'],
  ['a wrapped line', ',380,', ',\n380,'],
  ['zeroed bytes inside a note', 'quoted', '\0'.repeat(6)],
  ['a changed amount', ',380,', ',390,'],
  ['a fractional quantity', ',380,2,', ',304,2.5,'],
  ['a date that does not exist', '2026-12-31T', '2026-02-30T'],
  ['a blank product name', '"007"', '" "'],
  ['a product name of 61 characters', '"007"', `"${'x'.repeat(61)}"`],
  ['an unknown payment method', '"cash"', '"cheque"'],
  ['an unknown category', '"id":"', '"id":"other-'],
  ['two categories with one name', '"Gifts"', '"BOISSONS FRAÎCHES"'],
  ['an unknown language', '"fr"', '"de"'],
  ['a malformed e-mail address', 'zoe@', 'zoe '],
  ['a logo that is not base64', '/9j/', '/9j?'],
  ['a second backup after its trailer', /^.*$/s, '$&$&'],
])('refuses a backup with %s as "corrupt"', async (_description, pattern, replacement) => {
  expect(await getErrorCode(backupText.replace(pattern, replacement))).toBe('corrupt');
});

test('stops reading a large file that has no line feed', async () => {
  const readBytes = jest.spyOn(fileStorage, 'readBytes');

  await getErrorCode(Buffer.alloc(20_000_000, 'x'));

  const [, lastOffset] = readBytes.mock.lastCall;
  expect(lastOffset).toBeLessThan(5_000_000);
});
