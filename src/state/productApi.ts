import type { Product } from '../domain/product';
import { searchProducts } from '../services/database/productRepository';
import { api, createQueryFn } from './api';

const SUGGESTION_COUNT = 12;

export const { useListProductSuggestionsQuery } = api.injectEndpoints({
  endpoints: build => ({
    listProductSuggestions: build.query<Product[], string>({
      queryFn: createQueryFn(({ database }, searchText) =>
        searchProducts(database, searchText, SUGGESTION_COUNT),
      ),
      providesTags: ['Sale', 'Category'],
    }),
  }),
});
