import type { SaleDraft } from '../domain/sale';
import {
  markSaleDeleted,
  purgeSales,
  undoSaleDeletions,
} from '../services/database/saleDeletionRepository';
import { saveSale } from '../services/database/saleRepository';
import { api, createQueryFn } from './api';

export const {
  endpoints: saleEndpoints,
  useSaveSaleMutation,
  useMarkSaleDeletedMutation,
  useUndoSaleDeletionsMutation,
  usePurgeSalesMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    saveSale: build.mutation<void, SaleDraft>({
      queryFn: createQueryFn(({ database }, draft) => saveSale(database, draft)),
      invalidatesTags: ['Sale', 'Category'],
    }),
    markSaleDeleted: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, saleId) => markSaleDeleted(database, saleId)),
      invalidatesTags: ['Sale'],
    }),
    undoSaleDeletions: build.mutation<void, readonly string[]>({
      queryFn: createQueryFn(({ database }, saleIds) => undoSaleDeletions(database, saleIds)),
      invalidatesTags: ['Sale'],
    }),
    // No query returns a deleted sale, so a purge invalidates nothing.
    purgeSales: build.mutation<void, readonly string[]>({
      queryFn: createQueryFn(({ database }, saleIds) => purgeSales(database, saleIds)),
    }),
  }),
});
