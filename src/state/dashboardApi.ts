import type { LocalDate, LocalDateTime } from '../domain/localDate';
import { type Dashboard, loadDashboard } from '../services/dashboard/loadDashboard';
import {
  getPartialMonthTotals,
  type PartialMonthTotals,
} from '../services/database/comparisonRepository';
import { api, createQueryFn } from './api';

export const { useGetDashboardQuery, useGetPartialMonthTotalsQuery } = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query<Dashboard, LocalDate>({
      queryFn: createQueryFn(({ database }, today) => loadDashboard(database, today)),
      providesTags: ['Sale', 'Category'],
    }),
    getPartialMonthTotals: build.query<PartialMonthTotals, LocalDateTime>({
      queryFn: createQueryFn(({ database }, cutoff) => getPartialMonthTotals(database, cutoff)),
      providesTags: ['Sale'],
    }),
  }),
});
