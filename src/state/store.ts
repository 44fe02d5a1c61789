import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { useStore } from 'react-redux';
import type { AppServices } from '../services/appServices';
import { api } from './api';
import { changedSaleIdsSlice } from './changedSaleIdsSlice';
import { pendingDeletionsSlice } from './pendingDeletionsSlice';

export function createAppStore(services: AppServices) {
  return configureStore({
    reducer: {
      [api.reducerPath]: api.reducer,
      changedSaleIds: changedSaleIdsSlice.reducer,
      pendingDeletions: pendingDeletionsSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk every loaded sale on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
    // The default waits for an animation frame before it shows a query's result.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: __DEV__,
  });
}

export type AppStore = ReturnType<typeof createAppStore>;

export const useAppStore = useStore.withTypes<AppStore>();
