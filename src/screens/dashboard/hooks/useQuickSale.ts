import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../../components/toast/showToast';
import { createId } from '../../../domain/createId';
import type { PaymentMethod } from '../../../domain/paymentMethod';
import type { Product } from '../../../domain/product';
import { mergeRepeatedSale } from '../../../domain/quickSale';
import type { SaleDraft } from '../../../domain/sale';
import { createSerialQueue } from '../../../services/serialQueue';
import { useServices } from '../../../state/contexts';
import { useSaveSaleMutation } from '../../../state/saleApi';
import { useStableCallback } from '../../../state/useStableCallback';
import { useQuickSaleUndo } from './useQuickSaleUndo';
import { useToastPosition } from './useToastPosition';

/** Taps and undos run one at a time, so that each builds on what the previous one really stored. */
export function useQuickSale() {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const [saveSale] = useSaveSaleMutation();
  const [enqueueOperation] = useState(createSerialQueue);
  const { panelRef, updateToastPosition, getToastPosition } = useToastPosition();
  const { offerUndo, getOpenSale } = useQuickSaleUndo(enqueueOperation, getToastPosition);
  // The next sale's toast replaces an error toast, so the tile shows the failure too.
  const [failedProductKeys, setFailedProductKeys] = useState<readonly string[]>([]);

  // On another screen, the owner may enter the failed sale through the form.
  useFocusEffect(useCallback(() => () => setFailedProductKeys([]), []));

  async function storeSale(tappedSale: SaleDraft, productKey: string) {
    const sale = mergeRepeatedSale(getOpenSale(), tappedSale);
    const { error } = await saveSale(sale);
    if (error) {
      setFailedProductKeys(keys => [...keys, productKey]);
      const message = t('dashboard.quickSale.saveFailed', { productName: sale.productName });
      showErrorToast(message, getToastPosition());
      return;
    }
    haptics.triggerLightImpact();
    offerUndo(sale);
  }

  function sellProduct(product: Product, paymentMethod: PaymentMethod | null) {
    const { productKey, productName, unitAmountMinor, categoryName } = product;
    const tappedSale: SaleDraft = {
      id: createId(),
      productName,
      unitAmountMinor,
      quantity: 1,
      categoryName,
      paymentMethod,
      note: null,
      soldAt: clock.getNow(),
    };
    if (failedProductKeys.includes(productKey)) {
      setFailedProductKeys(keys => keys.filter(key => key !== productKey));
    }
    updateToastPosition();
    enqueueOperation(() => storeSale(tappedSale, productKey));
  }

  return { panelRef, sellProduct: useStableCallback(sellProduct), failedProductKeys };
}
