import { buildProfileUpdate, getProfile } from '../../src/services/database/profileRepository';
import { updateSettings } from '../../src/services/database/settingsRepository';
import { writeLogo } from '../../src/services/files/logoFiles';
import { openStorage } from '../../src/services/openStorage';
import { createFakeServices } from '../fakes/createFakeServices';
import { insertSales } from './database';

/** Fake services whose storage is open and holds the given data. Amounts read as "7.50 €". */
export async function seedServices({ sales = [], settings, profile, logoBase64 } = {}) {
  const services = createFakeServices();
  const { database, fileStorage } = services;
  await openStorage(services);

  await updateSettings(database, { currencyPosition: 'after', ...settings });
  const logoPath = logoBase64 ? await writeLogo(fileStorage, logoBase64) : null;
  await database.execute(
    buildProfileUpdate({ ...(await getProfile(database)), logoPath, ...profile }),
  );
  await insertSales(database, sales);
  return services;
}
