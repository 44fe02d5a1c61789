import type { Category } from '../domain/category';
import {
  type CountedCategory,
  deleteCategory,
  insertCategory,
  listCategories,
  renameCategory,
} from '../services/database/categoryRepository';
import { api, createQueryFn } from './api';

export const {
  useListCategoriesQuery,
  useInsertCategoryMutation,
  useRenameCategoryMutation,
  useDeleteCategoryMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listCategories: build.query<CountedCategory[], void>({
      queryFn: createQueryFn(({ database }) => listCategories(database)),
      providesTags: ['Category', 'Sale'],
    }),
    insertCategory: build.mutation<void, Category>({
      queryFn: createQueryFn(({ database }, category) => insertCategory(database, category)),
      invalidatesTags: ['Category'],
    }),
    renameCategory: build.mutation<void, Pick<Category, 'id' | 'name'>>({
      queryFn: createQueryFn(({ database }, category) => renameCategory(database, category)),
      invalidatesTags: ['Category'],
    }),
    deleteCategory: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, categoryId) => deleteCategory(database, categoryId)),
      invalidatesTags: ['Category', 'Sale'],
    }),
  }),
});
