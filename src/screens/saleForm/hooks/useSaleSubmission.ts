import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showSuccessToast } from '../../../components/toast/showToast';
import { createId } from '../../../domain/createId';
import { useServices } from '../../../state/contexts';
import { useSaveSaleMutation } from '../../../state/saleApi';
import type { SaleForm } from '../saleFormSchema';

interface SaleSubmissionOptions {
  form: SaleForm;
  editedSaleId: string | undefined;
  onSaved(): void;
}

export function useSaleSubmission({ form, editedSaleId, onSaved }: SaleSubmissionOptions) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [saveSale, { isLoading: isSaving }] = useSaveSaleMutation();
  // The id is fixed when the form opens, so that a repeated tap or a retry stores one sale.
  const [saleId] = useState(() => editedSaleId ?? createId());

  const submitSale = form.handleSubmit(async fields => {
    const { error } = await saveSale({ ...fields, id: saleId });
    if (error) {
      showErrorToast(t('saleForm.saveFailed'));
      return;
    }
    haptics.triggerLightImpact();
    showSuccessToast(t(editedSaleId ? 'saleForm.updated' : 'saleForm.saved'));
    onSaved();
  });

  return { submitSale, isSaving };
}
