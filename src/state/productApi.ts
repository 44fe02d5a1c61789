import {
  loadProductSuggestions,
  type ProductSuggestions,
  type SuggestionRequest,
} from '../services/loadProductSuggestions';
import { api, createQueryFn } from './api';

export const { useGetProductSuggestionsQuery } = api.injectEndpoints({
  endpoints: build => ({
    getProductSuggestions: build.query<ProductSuggestions, SuggestionRequest>({
      queryFn: createQueryFn(({ database }, request) => loadProductSuggestions(database, request)),
      providesTags: ['Sale', 'Category'],
    }),
  }),
});
