import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listCategories } from '../../src/services/database/categoryRepository';
import { getProfile } from '../../src/services/database/profileRepository';
import { getSettings } from '../../src/services/database/settingsRepository';
import { openStorage } from '../../src/services/openStorage';
import { createFakeServices } from '../fakes/createFakeServices';
import { createBackupText, restoreContent } from '../support/backup';
import { createTestDatabase, listStoredSales, openTestDatabase } from '../support/database';
import { seedServices } from '../support/seedServices';
import { listSchemaObjects } from '../support/storedData';

// The fixtures stand for files on owners' phones. Never regenerate one: add one for each version.

function readFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures', fileName));
}

async function openDatabaseFixture(fileName) {
  const services = { ...createFakeServices(), database: createTestDatabase(readFixture(fileName)) };
  await openStorage(services);
  return services;
}

async function restoreBackupFixture(fileName) {
  const services = await seedServices();
  await restoreContent(services, readFixture(fileName));
  return services;
}

describe.each([
  ['database-v1.sqlite', openDatabaseFixture],
  ['backup-v1.jsonl', restoreBackupFixture],
])('%s', (fileName, loadFixture) => {
  let database;

  beforeEach(async () => {
    ({ database } = await loadFixture(fileName));
  });

  test('yields its sales', async () => {
    expect(await listStoredSales(database)).toMatchObject([
      { productName: '抹茶 gift box', unitAmountMinor: 4000, soldAt: '2026-12-31T23:59:59' },
      {
        productName: 'Thé glacé',
        unitAmountMinor: 380,
        quantity: 2,
        categoryName: 'Boissons fraîches',
        paymentMethod: 'cash',
        note: 'Sans sucre\n"Merci" 🍋',
        soldAt: '2027-01-22T09:15:00',
        createdAt: '2027-01-22T13:32:00.000Z',
      },
      { productName: 'Espresso', categoryName: null, paymentMethod: null, note: null },
    ]);
  });

  test('yields its categories', async () => {
    expect(await listCategories(database)).toMatchObject([
      { name: 'Gifts', colorIndex: 0, saleCount: 1 },
      { name: 'Boissons fraîches', colorIndex: 1, saleCount: 1 },
    ]);
  });

  test('yields its profile', async () => {
    expect(await getProfile(database)).toEqual({
      ownerName: 'Zoé Martin',
      company: 'Corner Café',
      email: 'zoe@example.com',
      contactLine: '+41 21 000 00 00',
      logoPath: expect.stringMatching(/^logos\/.+\.jpg$/),
    });
  });

  test('yields its settings', async () => {
    expect(await getSettings(database)).toMatchObject({
      currencySymbol: 'CHF',
      currencyPosition: 'before',
      language: 'fr',
      theme: 'light',
      reminderEnabled: false,
      defaultPaymentMethod: 'card',
    });
  });
});

test('database-v1.sqlite migrates to the schema of a fresh install', async () => {
  const { database } = await openDatabaseFixture('database-v1.sqlite');

  expect(await listSchemaObjects(database)).toEqual(
    await listSchemaObjects(await openTestDatabase()),
  );
});

test('a backup of the restored backup-v1.jsonl is the same file', async () => {
  const services = await restoreBackupFixture('backup-v1.jsonl');

  expect(await createBackupText(services)).toBe(readFixture('backup-v1.jsonl').toString());
});
