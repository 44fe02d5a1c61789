import { type CountedCategory, listCategories } from '../services/database/categoryRepository';
import { api, createQueryFn } from './api';

export const { useListCategoriesQuery } = api.injectEndpoints({
  endpoints: build => ({
    listCategories: build.query<CountedCategory[], void>({
      queryFn: createQueryFn(({ database }) => listCategories(database)),
      providesTags: ['Category', 'Sale'],
    }),
  }),
});
