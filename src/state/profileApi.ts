import type { Profile } from '../domain/profile';
import { getProfile } from '../services/database/profileRepository';
import { readLogo } from '../services/files/logoFiles';
import { type ProfileDraft, saveProfile } from '../services/saveProfile';
import { api, createQueryFn } from './api';

export interface ProfileWithLogo extends Profile {
  logoBase64: string | null;
}

export const { useGetProfileQuery, useSaveProfileMutation } = api.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<ProfileWithLogo, void>({
      queryFn: createQueryFn(async ({ database, fileStorage }) => {
        const profile = await getProfile(database);
        return { ...profile, logoBase64: await readLogo(fileStorage, profile.logoPath) };
      }),
      providesTags: ['Profile'],
    }),
    saveProfile: build.mutation<void, ProfileDraft>({
      queryFn: createQueryFn(saveProfile),
      invalidatesTags: ['Profile'],
    }),
  }),
});
