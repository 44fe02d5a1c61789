import type { DateRange } from '../domain/period';
import { createReportSummary, type ReportSummary } from '../domain/reportSummary';
import { listCategoryPaymentTotals } from '../services/database/reportTotalsRepository';
import { loadReportInsights, type ReportInsights } from '../services/insights/loadReportInsights';
import { api, createQueryFn } from './api';

export const { useGetReportSummaryQuery, useGetReportInsightsQuery } = api.injectEndpoints({
  endpoints: build => ({
    getReportSummary: build.query<ReportSummary, DateRange>({
      queryFn: createQueryFn(async ({ database }, range) =>
        createReportSummary(await listCategoryPaymentTotals(database, range)),
      ),
      providesTags: ['Sale', 'Category'],
    }),
    getReportInsights: build.query<ReportInsights, DateRange>({
      queryFn: createQueryFn(({ database }, range) => loadReportInsights(database, range)),
      providesTags: ['Sale'],
    }),
  }),
});
