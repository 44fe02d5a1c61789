import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sale } from '../../domain/sale';
import { useServices } from '../../state/contexts';
import { addPendingDeletion, clearPendingDeletions } from '../../state/pendingDeletionsSlice';
import {
  useMarkSaleDeletedMutation,
  usePurgeSalesMutation,
  useUndoSaleDeletionsMutation,
} from '../../state/saleApi';
import { useAppStore } from '../../state/store';
import { showErrorToast, showUndoToast } from '../toast/showToast';

/** Returns a function that shows Undo for every pending deletion, then restores or purges them. */
function useUndoOffer() {
  const { t } = useTranslation();
  const store = useAppStore();
  const [undoSaleDeletions] = useUndoSaleDeletionsMutation();
  const [purgeSales] = usePurgeSalesMutation();

  return useCallback(
    async function offerUndo(message: string): Promise<void> {
      const saleIds = store.getState().pendingDeletions;
      const outcome = await showUndoToast({
        message,
        icon: 'trash-outline',
        iconColor: 'inverseText',
        position: 'bottom',
      });
      // A later deletion has replaced the toast, and its offer includes these sales.
      if (store.getState().pendingDeletions !== saleIds) {
        return;
      }

      store.dispatch(clearPendingDeletions());
      if (outcome === 'closed') {
        await purgeSales(saleIds);
        return;
      }
      const { error } = await undoSaleDeletions(saleIds);
      if (error) {
        saleIds.forEach(saleId => store.dispatch(addPendingDeletion(saleId)));
        await offerUndo(t('common.deletion.undoFailed'));
      }
    },
    [store, purgeSales, undoSaleDeletions, t],
  );
}

/** Returns a function that deletes a sale with Undo, and resolves with whether it succeeded. */
export function useSaleDeletion() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const store = useAppStore();
  const [markSaleDeleted] = useMarkSaleDeletedMutation();
  const offerUndo = useUndoOffer();

  return useCallback(
    async ({ id, productName }: Pick<Sale, 'id' | 'productName'>): Promise<boolean> => {
      const { error } = await markSaleDeleted(id);
      if (error) {
        showErrorToast(t('common.deletion.failed'));
        return false;
      }

      haptics.triggerLightImpact();
      store.dispatch(addPendingDeletion(id));
      const saleCount = store.getState().pendingDeletions.length;
      offerUndo(
        saleCount === 1
          ? t('common.deletion.oneSale', { productName })
          : t('common.deletion.severalSales', { saleCount }),
      );
      return true;
    },
    [markSaleDeleted, haptics, store, offerUndo, t],
  );
}
