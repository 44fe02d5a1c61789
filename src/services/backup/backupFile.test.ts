import { createBackupText, stageContent } from '../../../test/support/backup';
import { seedServices } from '../../../test/support/seedServices';
import { markSaleDeleted, purgeSales, undoSaleDeletions } from '../database/saleDeletionRepository';
import { getSettings } from '../database/settingsRepository';
import { TaskCancelledError } from '../task';

let services;

beforeEach(async () => {
  services = await seedServices({
    sales: [{ id: 'old', unitAmountMinor: 900, soldAt: '2026-03-01T10:00:00' }, {}],
    profile: { company: '../Corner Café' },
  });
});

test('names the file after the company', async () => {
  await createBackupText(services);

  const [{ path }] = services.shareService.shareFile.mock.lastCall;
  expect(path.split('/').at(-1)).toBe('Tillday-backup_Corner-Café_2027-01-22_14-32.jsonl');
});

test.each([
  ['shared', '2027-01-22T14:32:00'],
  ['dismissed', null],
])('after the outcome "%s", the time of the last backup is %p', async (outcome, expected) => {
  services.shareService.shareFile.mockResolvedValue(outcome);

  await createBackupText(services);

  expect((await getSettings(services.database)).lastBackupAt).toBe(expected);
});

test.each([
  ['omits a sale whose deletion is pending', async () => {}, 250],
  ['omits a sale that is purged during the backup', purgeSales, 250],
  ['includes a sale whose deletion is undone during the backup', undoSaleDeletions, 1150],
])('%s', async (_title, resolveDeletion, expected) => {
  await markSaleDeleted(services.database, 'old');
  const control = { reportProgress: () => resolveDeletion(services.database, ['old']) };

  const text = await createBackupText(services, control);

  expect((await stageContent(services, text)).backup.overview.revenueMinor).toBe(expected);
});

describe.each([
  [
    'a write is lost without an error',
    () => jest.spyOn(services.fileStorage, 'appendText').mockResolvedValueOnce(),
  ],
  [
    'the file is over the size limit',
    () => jest.spyOn(services.fileStorage, 'getFileSize').mockResolvedValue(1_000_000_001),
  ],
  [
    'a stored sale breaks a rule',
    () => services.database.execute({ sql: "UPDATE sales SET product_name = ' '" }),
  ],
])('when %s', (_description, injectFault) => {
  beforeEach(async () => {
    await injectFault();
    await expect(createBackupText(services)).rejects.toThrow();
  });

  test('shares nothing', () => {
    expect(services.shareService.shareFile).not.toHaveBeenCalled();
  });

  test('leaves no file', () => {
    expect([...services.fileStorage.files.keys()]).toEqual([]);
  });
});

test('reports the progress of writing, then of reading back', async () => {
  const reportProgress = jest.fn();

  await createBackupText(services, { reportProgress });

  expect([...new Set(reportProgress.mock.calls.flat())]).toEqual([0.5, 1]);
});

test('leaves no file after a cancellation', async () => {
  const control = { reportProgress: jest.fn().mockRejectedValue(new TaskCancelledError()) };

  await Promise.allSettled([createBackupText(services, control)]);

  expect([...services.fileStorage.files.keys()]).toEqual([]);
});
