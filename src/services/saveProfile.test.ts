import { seedServices } from '../../test/support/seedServices';
import { getProfile } from './database/profileRepository';
import { readLogo } from './files/logoFiles';
import { saveProfile } from './saveProfile';

const DRAFT = { ownerName: '', company: '', email: '', contactLine: '', logoBase64: btoa('new') };

let services;

beforeEach(async () => {
  services = await seedServices({ logoBase64: btoa('old') });
});

async function readStoredLogo() {
  const { logoPath } = await getProfile(services.database);
  return atob(await readLogo(services.fileStorage, logoPath));
}

test('stores the new logo although the previous file cannot be deleted', async () => {
  jest.spyOn(services.fileStorage, 'deletePath').mockRejectedValue(new Error('EPERM'));

  await saveProfile(services, DRAFT);

  expect(await readStoredLogo()).toBe('new');
});

test('keeps the previous logo when the new file cannot be written', async () => {
  jest.spyOn(services.fileStorage, 'writeBase64').mockRejectedValue(new Error('ENOSPC'));

  await Promise.allSettled([saveProfile(services, DRAFT)]);

  expect(await readStoredLogo()).toBe('old');
});

test('leaves only the previous file when the database write fails', async () => {
  services.database.faults.isNextWriteFailing = true;

  await Promise.allSettled([saveProfile(services, DRAFT)]);

  expect([...services.fileStorage.files.values()].map(String)).toEqual(['old']);
});
