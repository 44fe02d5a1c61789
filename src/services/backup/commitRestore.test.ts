import { createBackupText, restoreContent, stageContent } from '../../../test/support/backup';
import { insertSales, listStoredSales } from '../../../test/support/database';
import { seedServices } from '../../../test/support/seedServices';
import { CAFE_DATA, listSchemaObjects, readStoredData } from '../../../test/support/storedData';
import { setNow, setTimeZone } from '../../../test/support/time';
import { getSettings } from '../database/settingsRepository';
import { commitRestore } from './commitRestore';

const OTHER_DATA = {
  sales: [{ productName: 'Haircut', categoryName: 'gifts' }],
  profile: { company: 'Barber' },
  logoBase64: 'AAAA',
};

async function transferData(sourceServices, targetData = OTHER_DATA) {
  const targetServices = await seedServices(targetData);
  await restoreContent(targetServices, await createBackupText(sourceServices));
  return targetServices;
}

test.each([
  ['a full backup', CAFE_DATA],
  ['a backup of a fresh install', {}],
])('replaces every stored field with those of %s', async (_description, data) => {
  const sourceServices = await seedServices(data);

  const targetServices = await transferData(sourceServices);

  expect(await readStoredData(targetServices)).toEqual(await readStoredData(sourceServices));
});

test('replaces more sales than one statement changes', async () => {
  const services = await seedServices();
  await services.database.execute({
    sql: `INSERT INTO sales (id, product_name, product_key, search_key, unit_amount_minor, quantity,
            sold_at, created_at, updated_at)
          WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers LIMIT 20001)
          SELECT n, 'Tea', 'tea', 'tea', n, 1, '2027-01-22T09:00:00', ?1, ?1 FROM numbers`,
    parameters: ['2027-01-22T08:00:00.000Z'],
  });

  await restoreContent(services, await createBackupText(services));

  const sql = 'SELECT COUNT(*) AS saleCount FROM sales WHERE sequence_number = unit_amount_minor';
  expect(await services.database.execute({ sql })).toEqual([{ saleCount: 20_001 }]);
});

test('keeps stored text that the form would normalize', async () => {
  const sourceServices = await seedServices({ sales: [{}] });
  await sourceServices.database.execute({
    sql: 'UPDATE sales SET product_name = ?, note = ?',
    parameters: ['The\u0301  vert ', 'a\r\nb'],
  });

  const { database } = await transferData(sourceServices);

  expect(await listStoredSales(database)).toMatchObject([
    { productName: 'The\u0301  vert ', note: 'a\r\nb' },
  ]);
});

test('keeps a local time that is still in the future in the new time zone', async () => {
  setNow('2026-07-01T00:30:00', 'Europe/Paris');
  const text = await createBackupText(await seedServices({ sales: [{}] }));
  setTimeZone('America/Montreal');
  const services = await seedServices();

  await restoreContent(services, text);

  expect(await listStoredSales(services.database)).toMatchObject([
    { soldAt: '2026-07-01T00:30:00' },
  ]);
});

test('keeps the notification state of the restoring device', async () => {
  const sourceServices = await seedServices({
    settings: { reminderNotificationId: 'old-phone', reminderPermissionRequested: true },
  });

  const { database } = await transferData(sourceServices, {
    settings: { reminderNotificationId: 'new-phone' },
  });

  expect(await getSettings(database)).toMatchObject({
    reminderNotificationId: 'new-phone',
    reminderPermissionRequested: false,
  });
});

test('leaves the restored logo as the only file', async () => {
  const { fileStorage } = await transferData(await seedServices(CAFE_DATA));

  const contents = [...fileStorage.files.values()].map(bytes => bytes.toString('base64'));
  expect(contents).toEqual([CAFE_DATA.logoBase64]);
});

test('leaves no staging table', async () => {
  const sourceServices = await seedServices(CAFE_DATA);

  const { database } = await transferData(sourceServices);

  expect(await listSchemaObjects(database)).toEqual(
    await listSchemaObjects(sourceServices.database),
  );
});

test('succeeds on a retry after a failed write', async () => {
  const services = await seedServices({ sales: [{ productName: 'Tea' }] });
  const text = await createBackupText(services);
  await insertSales(services.database, [{ productName: 'Latte' }]);
  const { backup } = await stageContent(services, text);
  services.database.faults.isNextWriteFailing = true;
  await Promise.allSettled([commitRestore(services, backup)]);

  await commitRestore(services, backup);

  expect(await listStoredSales(services.database)).toMatchObject([{ productName: 'Tea' }]);
});

test('keeps the sales when a completed restore is committed again', async () => {
  const services = await seedServices({ sales: [{ productName: 'Tea' }] });
  const { backup } = await stageContent(services, await createBackupText(services));
  await commitRestore(services, backup);

  await Promise.allSettled([commitRestore(services, backup)]);

  expect(await listStoredSales(services.database)).toMatchObject([{ productName: 'Tea' }]);
});

test('keeps the sales when another file was staged after the reviewed one', async () => {
  const services = await seedServices({ sales: [{ productName: 'Tea' }] });
  const { backup } = await stageContent(services, await createBackupText(services));
  await stageContent(services, await createBackupText(await seedServices()));

  await Promise.allSettled([commitRestore(services, backup)]);

  expect(await listStoredSales(services.database)).toMatchObject([{ productName: 'Tea' }]);
});
