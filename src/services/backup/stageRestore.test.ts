import {
  buildPickedFile,
  createBackupText,
  NO_OP_CONTROL,
  stageContent,
} from '../../../test/support/backup';
import { insertSales } from '../../../test/support/database';
import { seedServices } from '../../../test/support/seedServices';
import { CAFE_DATA, readTables } from '../../../test/support/storedData';
import { setNow } from '../../../test/support/time';
import { hasStagingTables } from '../database/stagingRepository';
import { TaskCancelledError } from '../task';
import { stageRestore } from './stageRestore';

let backupText;
let services;

beforeEach(async () => {
  backupText = await createBackupText(await seedServices(CAFE_DATA));
  services = await seedServices({ sales: [{ quantity: 3 }] });
});

test('describes the sales of the backup', async () => {
  const { backup } = await stageContent(services, backupText);

  expect(backup.overview).toEqual({
    saleCount: 3,
    revenueMinor: 4810,
    dateRange: { start: '2026-12-31', end: '2027-01-22' },
  });
});

test('counts the sales logged after the backup as lost', async () => {
  const text = await createBackupText(services);
  await insertSales(services.database, [{}, { soldAt: '2026-05-01T10:00:00' }]);

  expect((await stageContent(services, text)).lostSaleCount).toBe(2);
});

test('counts the sales edited after the backup', async () => {
  await insertSales(services.database, [{ id: 'edited' }]);
  const text = await createBackupText(services);
  setNow('2027-01-22T15:00:00');
  await insertSales(services.database, [{ id: 'edited', quantity: 2 }]);

  expect((await stageContent(services, text)).editedSaleCount).toBe(1);
});

test('changes no stored data', async () => {
  const expected = await readTables(services.database);

  await stageContent(services, backupText);

  expect(await readTables(services.database)).toEqual(expected);
});

test('binds at most 999 parameters to a statement', async () => {
  const text = await createBackupText(await seedServices({ sales: Array(100).fill({}) }));
  const executeAtomically = jest.spyOn(services.database, 'executeAtomically');

  await stageContent(services, text);

  const statements = executeAtomically.mock.calls.flat(2);
  const parameterCounts = statements.map(({ parameters = [] }) => parameters.length);
  expect(Math.max(...parameterCounts)).toBeLessThanOrEqual(999);
});

test('refuses two sales with one id', async () => {
  const text = await createBackupText(await seedServices({ sales: [{ id: 'a' }, { id: 'b' }] }));

  const staging = stageContent(services, text.replace('["b"', '["a"'));

  await expect(staging).rejects.toMatchObject({ code: 'corrupt' });
});

test('refuses a file over the size limit without copying it', async () => {
  const file = { byteCount: 1_000_000_001, copyToCache: jest.fn().mockRejectedValue(new Error()) };

  const staging = stageRestore(services, file, NO_OP_CONTROL);

  await expect(staging).rejects.toMatchObject({ code: 'tooLarge' });
});

test('measures the copy when the provider reports no size', async () => {
  const file = { ...buildPickedFile(services, backupText), byteCount: null };
  jest.spyOn(services.fileStorage, 'getFileSize').mockResolvedValue(1_000_000_001);

  const staging = stageRestore(services, file, NO_OP_CONTROL);

  await expect(staging).rejects.toMatchObject({ code: 'tooLarge' });
});

describe.each([
  ['a truncated file', () => stageContent(services, backupText.slice(0, -10))],
  [
    'a cancellation',
    () =>
      stageContent(services, backupText, {
        reportProgress: jest.fn().mockRejectedValue(new TaskCancelledError()),
      }),
  ],
])('after %s', (_description, stageFile) => {
  beforeEach(() => expect(stageFile()).rejects.toThrow());

  test('leaves no staging table', async () => {
    expect(await hasStagingTables(services.database)).toBe(false);
  });

  test('leaves no copy of the file', () => {
    expect([...services.fileStorage.files.keys()]).toEqual([]);
  });
});
