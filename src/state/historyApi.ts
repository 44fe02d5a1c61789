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

interface CachedHistory extends History {
  /** How many entries of the `changedSaleIds` log the sales reflect. */
  changeCount: number;
}

/** Builds on the cached pages, so that neither scrolling nor an edit reads them again. */
async function updateCachedHistory(
  database: Database,
  request: HistoryRequest,
  state: StoreState,
): Promise<CachedHistory> {
  const history = historyApi.endpoints.getHistory.select(request)(state).data;
  const changeCount = state.changedSaleIds.length;
  const changedSaleIds = state.changedSaleIds.slice(history?.changeCount);

  if (history?.pageCount === request.pageCount - 1 && changedSaleIds.length === 0) {
    return { ...(await appendHistoryPage(database, history)), changeCount };
  }
  if (history?.pageCount === request.pageCount && changedSaleIds.length > 0) {
    return { ...(await refreshHistory(database, history, changedSaleIds)), changeCount };
  }
  // This also follows any write made while the tab is hidden, which evicts the cached pages.
  return { ...(await loadHistory(database, request)), changeCount };
}

const historyApi = api.injectEndpoints({
  endpoints: build => ({
    getHistory: build.query<CachedHistory, HistoryRequest>({
      queryFn: (request, queryApi) =>
        createQueryFn(({ database }) =>
          updateCachedHistory(database, request, queryApi.getState() as StoreState),
        )(request, queryApi),
      providesTags: ['Sale', 'Category'],
      // All pages of a filter share one cache entry.
      serializeQueryArgs: ({ queryArgs }) => queryArgs.filter,
      forceRefetch: ({ currentArg, previousArg }) =>
        currentArg?.pageCount !== previousArg?.pageCount,
      // It compares by index, so a deletion would give each later sale a new identity.
      structuralSharing: false,
      // Each keystroke adds a cache entry.
      keepUnusedDataFor: 5,
    }),
    // A separate query, because it reads the whole period and does not change with the page.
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
