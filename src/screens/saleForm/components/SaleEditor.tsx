import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { BrandHeader } from '../../../components/layout/BrandHeader';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useSaleDeletion } from '../../../components/sales/useSaleDeletion';
import { IconButton } from '../../../components/ui/IconButton';
import type { Sale } from '../../../domain/sale';
import { useSaleForm } from '../hooks/useSaleForm';
import { useSaleSubmission } from '../hooks/useSaleSubmission';
import type { SaleEntry } from '../saleEntry';
import { LiveTotal } from './LiveTotal';
import { SaleFields } from './SaleFields';
import { SaveButtons } from './SaveButtons';

interface SaleEditorProps {
  entry: SaleEntry;
  onAddAnother(keptValues: Pick<SaleEntry, 'paymentMethod' | 'soldAt'>): void;
}

export function SaleEditor({ entry, onAddAnother }: SaleEditorProps) {
  const { t } = useTranslation();
  const { editedSale, followsSavedSale = false } = entry;
  const { form, currency, applyProduct } = useSaleForm(entry);
  const { isDirty } = form.formState;
  const { discardDialog, closeWithoutAsking } = useDiscardGuard(isDirty);
  const deleteSale = useSaleDeletion();
  const { submitSale, isSaving } = useSaleSubmission(form, entry);

  function saveAndAddAnother() {
    submitSale(() => onAddAnother(form.getValues()));
  }

  async function deleteEditedSale(sale: Sale) {
    if (await deleteSale(sale)) {
      closeWithoutAsking();
    }
  }

  const deleteButton = editedSale && (
    <IconButton
      icon="trash-outline"
      color="onGradient"
      label={t('saleForm.deleteSale')}
      onPress={() => deleteEditedSale(editedSale)}
    />
  );

  return (
    <StackScreen
      header={
        <BrandHeader
          title={t(editedSale ? 'saleForm.editTitle' : 'saleForm.addTitle')}
          exitAction="close"
          action={deleteButton}
        >
          <LiveTotal form={form} currency={currency} />
        </BrandHeader>
      }
      footer={
        <SaveButtons
          isSaving={isSaving}
          // The second tap of a double tap lands on the next, empty entry.
          isAddAnotherDisabled={followsSavedSale && !isDirty}
          onSave={() => submitSale(closeWithoutAsking)}
          onSaveAndAddAnother={editedSale ? undefined : saveAndAddAnother}
        />
      }
    >
      <SaleFields form={form} entry={entry} currency={currency} onSelectProduct={applyProduct} />
      {discardDialog}
    </StackScreen>
  );
}
