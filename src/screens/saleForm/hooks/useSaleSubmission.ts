import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showSuccessToast } from '../../../components/toast/showToast';
import { useServices, useSettings } from '../../../state/contexts';
import { useSaveSaleMutation } from '../../../state/saleApi';
import { useUpdateSettingsMutation } from '../../../state/settingsApi';
import type { SaleEntry } from '../saleEntry';
import type { SaleForm, SaleFormOutput } from '../saleFormSchema';

export function useSaleSubmission(form: SaleForm, { saleId, editedSale }: SaleEntry) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { defaultPaymentMethod } = useSettings();
  const [saveSale, { isLoading: isSaving }] = useSaveSaleMutation();
  const [updateSettings] = useUpdateSettingsMutation();
  // Validation is asynchronous, so a second tap can arrive before `isSaving` is true.
  const isSubmittingRef = useRef(false);

  async function storeSale(fields: SaleFormOutput, onSaved: () => void) {
    const { error } = await saveSale({ ...fields, id: saleId });
    if (error) {
      showErrorToast(t('saleForm.saveFailed'));
      return;
    }
    if (!editedSale && fields.paymentMethod !== defaultPaymentMethod) {
      updateSettings({ defaultPaymentMethod: fields.paymentMethod });
    }
    haptics.triggerLightImpact();
    showSuccessToast(t(editedSale ? 'saleForm.updated' : 'saleForm.saved'));
    onSaved();
  }

  async function submitSale(onSaved: () => void) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(fields => storeSale(fields, onSaved))();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { submitSale, isSaving };
}
