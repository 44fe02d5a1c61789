import type { BackupCoverage, BackupSummary } from '../domain/backup';
import { commitRestore } from '../services/backup/commitRestore';
import { getBackupCoverage } from '../services/database/backupRepository';
import { ALL_TAGS, api, createQueryFn } from './api';

export const { useGetBackupCoverageQuery, useCommitRestoreMutation } = api.injectEndpoints({
  endpoints: build => ({
    getBackupCoverage: build.query<BackupCoverage, void>({
      queryFn: createQueryFn(({ database }) => getBackupCoverage(database)),
      providesTags: ['Sale', 'Settings'],
    }),
    commitRestore: build.mutation<void, BackupSummary>({
      queryFn: createQueryFn(commitRestore),
      invalidatesTags: ALL_TAGS,
    }),
  }),
});
