import type { Settings, SettingsChanges } from '../domain/settings';
import { getSettings, updateSettings } from '../services/database/settingsRepository';
import { api, createQueryFn } from './api';

export const { useGetSettingsQuery, useUpdateSettingsMutation } = api.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query<Settings, void>({
      queryFn: createQueryFn(({ database }) => getSettings(database)),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation<void, SettingsChanges>({
      queryFn: createQueryFn(({ database }, changes) => updateSettings(database, changes)),
      invalidatesTags: ['Settings'],
    }),
  }),
});
