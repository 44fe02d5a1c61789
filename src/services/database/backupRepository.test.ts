import { createBackupText, NO_OP_CONTROL, restoreContent } from '../../../test/support/backup';
import { insertSales } from '../../../test/support/database';
import { seedServices } from '../../../test/support/seedServices';
import { setNow, setTimeZone } from '../../../test/support/time';
import { createBackupFile, shareBackupFile } from '../backup/backupFile';
import { getBackupCoverage } from './backupRepository';
import { markSaleDeleted, undoSaleDeletions } from './saleDeletionRepository';

let services;
let database;

beforeEach(async () => {
  setNow('2027-01-10T09:00:00');
  services = await seedServices({ sales: [{ id: 'tea' }, { id: 'latte' }] });
  ({ database } = services);
  setNow('2027-01-22T14:32:00');
});

async function getFirstChangeTime() {
  return (await getBackupCoverage(database)).firstUncoveredChangeAt;
}

test('keeps the time of the first change through later ones', async () => {
  await insertSales(database, [{}, { id: 'tea', quantity: 2 }]);

  expect(await getFirstChangeTime()).toBe('2027-01-10T09:00:00');
});

test('reports no change once every sale is deleted', async () => {
  await markSaleDeleted(database, 'tea');

  await markSaleDeleted(database, 'latte');

  expect(await getFirstChangeTime()).toBeNull();
});

test.each([
  ['shared', null],
  ['dismissed', '2027-01-10T09:00:00'],
])('after the share outcome "%s", the first uncovered change is %p', async (outcome, expected) => {
  services.shareService.shareFile.mockResolvedValue(outcome);

  await createBackupText(services);

  expect(await getFirstChangeTime()).toBe(expected);
});

test.each([
  ['a backdated sale', () => insertSales(database, [{ soldAt: '2026-03-01T10:00:00' }])],
  ['an edit', () => insertSales(database, [{ id: 'tea', quantity: 2 }])],
  ['a deletion', () => markSaleDeleted(database, 'tea')],
])('reports %s after a backup as uncovered', async (_description, changeSales) => {
  await createBackupText(services);
  setNow('2027-01-25T00:30:00');

  await changeSales();

  expect(await getFirstChangeTime()).toBe('2027-01-25T00:30:00');
});

test('reports a sale whose local time precedes the backup in a new time zone', async () => {
  await createBackupText(services);
  setTimeZone('America/Montreal');

  await insertSales(database, [{ soldAt: '2027-01-22T08:32:00' }]);

  expect(await getFirstChangeTime()).toBe('2027-01-22T08:32:00');
});

test('reports a sale that Undo brings back after a backup omitted it', async () => {
  await markSaleDeleted(database, 'tea');
  await createBackupText(services);

  await undoSaleDeletions(database, ['tea']);

  expect(await getFirstChangeTime()).toBe('2027-01-22T14:32:00');
});

test('keeps the sales uncovered when one changes before the file is shared', async () => {
  const file = await createBackupFile(services, NO_OP_CONTROL);
  await insertSales(database, [{ id: 'tea', quantity: 2 }]);

  await shareBackupFile(services, file);

  expect(await getFirstChangeTime()).toBe('2027-01-10T09:00:00');
});

test('reports no change after a restore', async () => {
  const text = await createBackupText(await seedServices({ sales: [{}] }));

  await restoreContent(services, text);

  expect(await getFirstChangeTime()).toBeNull();
});
