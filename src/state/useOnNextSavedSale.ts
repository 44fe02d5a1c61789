import { addListener, isFulfilled, type UnknownAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useAppStore } from './store';

function isSaleSaved(action: UnknownAction): boolean {
  return (
    isFulfilled(action) &&
    (action.meta.arg as { endpointName?: string }).endpointName === 'saveSale'
  );
}

/** While `isEnabled`, calls `listener` once, after the next sale that any screen saves. */
export function useOnNextSavedSale(listener: () => void, isEnabled: boolean): void {
  const store = useAppStore();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const removeListener = store.dispatch(
      addListener({
        predicate: isSaleSaved,
        effect() {
          removeListener();
          listener();
        },
      }),
    );
    return () => removeListener();
  }, [store, listener, isEnabled]);
}
