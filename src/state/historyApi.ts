import type { SaleFilter } from '../domain/sale';
import type { PaymentTotals } from '../domain/totals';
import type { Database } from '../services/database/database';
import { listPaymentTotals } from '../services/database/totalsRepository';
import {
  appendHistoryPage,
  type History,
  type HistoryRequest,
  loadHistory,
  refreshHistory,
} from '../services/history/loadHistory';
import { api, createQueryFn } from './api';
import type { AppStore } from './store';

type StoreState = ReturnType<AppStore['getState']>;

interface HistoryTotals {
  filter: SaleFilter;
  paymentTotals: PaymentTotals[];
}

/** Builds on the cached pages, so that neither scrolling nor an edit reads them again. */
function loadHistoryIncrementally(
  database: Database,
  request: HistoryRequest,
  state: StoreState,
): Promise<History> {
  const { select } = historyApi.endpoints.getHistory;
  const outdatedHistory = select(request)(state).data;
  if (outdatedHistory) {
    return refreshHistory(database, outdatedHistory);
  }
  const previousPages = select({ ...request, pageCount: request.pageCount - 1 })(state);
  return previousPages.isSuccess
    ? appendHistoryPage(database, previousPages.data)
    : loadHistory(database, request);
}

const historyApi = api.injectEndpoints({
  endpoints: build => ({
    getHistory: build.query<History, HistoryRequest>({
      queryFn: (request, queryApi) =>
        createQueryFn(({ database }) =>
          loadHistoryIncrementally(database, request, queryApi.getState() as StoreState),
        )(request, queryApi),
      providesTags: ['Sale', 'Category'],
      // It compares by index, so a deletion would give each later sale a new identity.
      structuralSharing: false,
      // Each page and each keystroke adds a cache entry.
      keepUnusedDataFor: 5,
    }),
    // A separate query, because it reads the whole period and the first page must not wait for it.
    getHistoryTotals: build.query<HistoryTotals, Omit<SaleFilter, 'paymentMethod'>>({
      queryFn: createQueryFn(async ({ database }, filter) => ({
        filter,
        paymentTotals: await listPaymentTotals(database, filter),
      })),
      providesTags: ['Sale'],
    }),
  }),
});

export const { useGetHistoryQuery, useGetHistoryTotalsQuery } = historyApi;
