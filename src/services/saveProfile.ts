import type { ProfileDetails } from '../domain/profile';
import type { AppServices } from './appServices';
import { buildProfileUpdate, getProfile } from './database/profileRepository';
import { deleteLogo, writeLogo } from './files/logoFiles';
import { logError } from './logError';

export interface ProfileDraft extends ProfileDetails {
  logoBase64: string | null;
}

/** Deletes the previous logo file last, so that a failure leaves the stored profile intact. */
export async function saveProfile(
  { database, fileStorage }: Pick<AppServices, 'database' | 'fileStorage'>,
  { logoBase64, ...details }: ProfileDraft,
): Promise<void> {
  const previousProfile = await getProfile(database);
  const logoPath = logoBase64 === null ? null : await writeLogo(fileStorage, logoBase64);
  try {
    await database.execute(buildProfileUpdate({ ...details, logoPath }));
  } catch (error) {
    await deleteLogo(fileStorage, logoPath).catch(logError);
    throw error;
  }
  await deleteLogo(fileStorage, previousProfile.logoPath).catch(logError);
}
