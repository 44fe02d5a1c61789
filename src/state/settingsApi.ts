import type { Settings, SettingsChanges } from '../domain/settings';
import { getSettings, updateSettings } from '../services/database/settingsRepository';
import { deleteAllData } from '../services/deleteAllData';
import { ALL_TAGS, api, createQueryFn } from './api';

export const { useGetSettingsQuery, useUpdateSettingsMutation, useDeleteAllDataMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      getSettings: build.query<Settings, void>({
        queryFn: createQueryFn(({ database }) => getSettings(database)),
        providesTags: ['Settings'],
      }),
      updateSettings: build.mutation<void, SettingsChanges>({
        queryFn: createQueryFn(({ database }, changes) => updateSettings(database, changes)),
        invalidatesTags: ['Settings'],
      }),
      deleteAllData: build.mutation<void, void>({
        queryFn: createQueryFn(services => deleteAllData(services)),
        invalidatesTags: ALL_TAGS,
      }),
    }),
  });
