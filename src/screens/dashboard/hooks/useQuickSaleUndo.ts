import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ToastPosition } from 'react-native-toast-message';
import {
  ERROR_APPEARANCE,
  hideToast,
  showUndoToast,
  SUCCESS_APPEARANCE,
} from '../../../components/toast/showToast';
import { calculateLineTotal } from '../../../domain/money';
import type { SaleDraft } from '../../../domain/sale';
import type { EnqueueOperation } from '../../../services/serialQueue';
import { useFormatter } from '../../../state/contexts';
import { useMarkSaleDeletedMutation, usePurgeSalesMutation } from '../../../state/saleApi';

/** Shows the Undo toast of a quick sale. The sale is "open" while that toast is visible. */
export function useQuickSaleUndo(
  enqueueOperation: EnqueueOperation,
  getToastPosition: () => ToastPosition,
) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [markSaleDeleted] = useMarkSaleDeletedMutation();
  const [purgeSales] = usePurgeSalesMutation();
  const openSaleRef = useRef<SaleDraft | null>(null);

  // The toast would cover the header buttons of the next screen.
  useFocusEffect(
    useCallback(() => {
      return function hideOpenSaleToast() {
        if (openSaleRef.current) {
          hideToast();
        }
      };
    }, []),
  );

  async function offerUndo(sale: SaleDraft) {
    const message = t('dashboard.quickSale.saved', {
      productName: sale.productName,
      quantity: sale.quantity,
      total: formatMoney(calculateLineTotal(sale)),
    });
    openSaleRef.current = sale;
    const position = getToastPosition();
    const outcome = await showUndoToast({ ...SUCCESS_APPEARANCE, message, position });
    if (openSaleRef.current === sale) {
      openSaleRef.current = null;
    }
    if (outcome === 'undone') {
      enqueueOperation(() => removeSale(sale.id));
    }
  }

  async function offerUndoRetry(saleId: string) {
    const message = t('common.deletion.undoFailed');
    const position = getToastPosition();
    if ((await showUndoToast({ ...ERROR_APPEARANCE, message, position })) === 'undone') {
      enqueueOperation(() => removeSale(saleId));
    }
  }

  async function removeSale(saleId: string) {
    // A tap that was still being stored when Undo was pressed has opened the sale again.
    if (openSaleRef.current?.id === saleId) {
      hideToast();
    }
    const { error } = await markSaleDeleted(saleId);
    if (error) {
      offerUndoRetry(saleId);
    } else {
      await purgeSales([saleId]);
    }
  }

  return { offerUndo, getOpenSale: () => openSaleRef.current };
}
