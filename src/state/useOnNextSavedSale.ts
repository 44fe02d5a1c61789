import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { saleEndpoints } from './saleApi';
import { useAppStore } from './store';

/** While `isEnabled`, calls `listener` once, after the next sale that any screen saves. */
export function useOnNextSavedSale(listener: () => void, isEnabled: boolean): void {
  const store = useAppStore();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const removeListener = store.dispatch(
      addListener({
        matcher: saleEndpoints.saveSale.matchFulfilled,
        effect() {
          removeListener();
          listener();
        },
      }),
    );
    return () => removeListener();
  }, [store, listener, isEnabled]);
}
