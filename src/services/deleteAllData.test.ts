import { createFakeServices } from '../../test/fakes/createFakeServices';
import { listStoredSales } from '../../test/support/database';
import { seedServices } from '../../test/support/seedServices';
import { deleteAllData } from './deleteAllData';
import { createExportPath } from './files/exportFiles';
import { openStorage } from './openStorage';

let services;

beforeEach(async () => {
  services = await seedServices({
    sales: [{ productName: 'Espresso', categoryName: 'Drinks' }],
    profile: { company: 'Corner Café' },
    settings: { language: 'fr', theme: 'light', currencySymbol: 'CHF', reminderEnabled: false },
    logoBase64: btoa('logo'),
  });
  const reportPath = await createExportPath(services.fileStorage, 'report.pdf');
  await services.fileStorage.appendText(reportPath, 'report');
});

test.each([
  'SELECT * FROM sales',
  'SELECT * FROM categories',
  'SELECT * FROM profile',
  'SELECT * FROM settings',
  'SELECT name, sql FROM sqlite_master ORDER BY name',
  'PRAGMA user_version',
])('answers "%s" as a fresh install does', async sql => {
  const freshServices = createFakeServices();
  await openStorage(freshServices);

  await deleteAllData(services);

  expect(await services.database.execute({ sql })).toEqual(
    await freshServices.database.execute({ sql }),
  );
});

test('deletes every file', async () => {
  await deleteAllData(services);

  expect([...services.fileStorage.files.keys()]).toEqual([]);
});

test('leaves no product name in the database file', async () => {
  await deleteAllData(services);

  expect(Buffer.from(await services.database.exportFile()).includes('Espresso')).toBe(false);
});

describe('when its last statement fails', () => {
  beforeEach(async () => {
    services.deviceLocale.getLanguage.mockReturnValue('unsupported');
    await Promise.allSettled([deleteAllData(services)]);
  });

  test('keeps the sales', async () => {
    expect(await listStoredSales(services.database)).toMatchObject([{ categoryName: 'Drinks' }]);
  });

  test('keeps the files', () => {
    expect([...services.fileStorage.files.values()].map(String)).toEqual(['logo', 'report']);
  });
});
