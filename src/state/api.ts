import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { AppServices } from '../services/appServices';
import { logError } from '../services/logError';

export const ALL_TAGS = ['Sale', 'Category', 'Profile', 'Settings'] as const;

/** The endpoints are injected by one file per entity. */
export const api = createApi({
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: ALL_TAGS,
  endpoints: () => ({}),
});

/** Adapts an operation on the injected services to an endpoint's `queryFn`. */
export function createQueryFn<Argument, Result>(
  operation: (services: AppServices, argument: Argument) => Promise<Result>,
) {
  return async (
    argument: Argument,
    { extra }: BaseQueryApi,
  ): Promise<{ data: Result } | { error: SerializedError }> => {
    try {
      const result = await operation(extra as AppServices, argument);
      // RTK Query rejects `{ data: undefined }`, which a void operation would produce.
      return { data: (result ?? null) as Result };
    } catch (error) {
      logError(error);
      return { error: miniSerializeError(error) };
    }
  };
}
