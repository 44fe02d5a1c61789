import type { LocalDate } from '../domain/localDate';
import { type Dashboard, loadDashboard } from '../services/dashboard/loadDashboard';
import { api, createQueryFn } from './api';

export const { useGetDashboardQuery } = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query<Dashboard, LocalDate>({
      queryFn: createQueryFn(({ database }, today) => loadDashboard(database, today)),
      providesTags: ['Sale', 'Category'],
    }),
  }),
});
