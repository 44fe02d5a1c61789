import type { LocalDate, LocalDateTime } from '../domain/localDate';
import { type Dashboard, loadDashboard } from '../services/dashboard/loadDashboard';
import {
  getPartialMonthTotals,
  type PartialMonthTotals,
} from '../services/database/comparisonRepository';
import { api, createQueryFn } from './api';

const SECONDS_PER_DAY = 86_400;

export const {
  endpoints: dashboardEndpoints,
  usePrefetch,
  useGetDashboardQuery,
  useGetPartialMonthTotalsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query<Dashboard, LocalDate>({
      queryFn: createQueryFn(({ database }, today) => loadDashboard(database, today)),
      providesTags: ['Sale', 'Category'],
      // The hidden tab has no subscription.
      keepUnusedDataFor: SECONDS_PER_DAY,
    }),
    getPartialMonthTotals: build.query<PartialMonthTotals, LocalDateTime>({
      queryFn: createQueryFn(({ database }, cutoff) => getPartialMonthTotals(database, cutoff)),
      providesTags: ['Sale'],
    }),
  }),
});
