import { DEFAULT_THEME_NAME, type DisplayPreferences } from '../domain/settings';
import { logError } from '../services/logError';
import { openStorage } from '../services/openStorage';
import { api, createQueryFn } from './api';

export const { useGetCachedPreferencesQuery, useOpenStorageQuery } = api.injectEndpoints({
  endpoints: build => ({
    getCachedPreferences: build.query<DisplayPreferences, void>({
      queryFn: createQueryFn(async ({ preferenceCache, deviceLocale }) => {
        const preferences = await preferenceCache.read().catch(logError);
        return preferences ?? { language: deviceLocale.getLanguage(), theme: DEFAULT_THEME_NAME };
      }),
    }),
    openStorage: build.query<void, void>({
      queryFn: createQueryFn(services => openStorage(services)),
    }),
  }),
});
