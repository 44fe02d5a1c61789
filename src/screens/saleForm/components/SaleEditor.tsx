import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { BrandHeader } from '../../../components/layout/BrandHeader';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useSaleDeletion } from '../../../components/sales/useSaleDeletion';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { RowGroup } from '../../../components/ui/RowGroup';
import type { Sale } from '../../../domain/sale';
import { useSaleForm } from '../hooks/useSaleForm';
import { useSaleSubmission } from '../hooks/useSaleSubmission';
import type { SaleEntry } from '../saleEntry';
import { CategoryField } from './CategoryField';
import { LiveTotal } from './LiveTotal';
import { NoteField } from './NoteField';
import { PaymentMethodField } from './PaymentMethodField';
import { PriceFields } from './PriceFields';
import { ProductField } from './ProductField';
import { SaveButtons } from './SaveButtons';
import { SoldAtField } from './SoldAtField';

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
      <Card>
        <ProductField form={form} entry={entry} onSelectProduct={applyProduct} />
        <PriceFields form={form} currency={currency} />
        <CategoryField form={form} />
        <PaymentMethodField form={form} />
      </Card>
      <RowGroup>
        <SoldAtField form={form} />
        <NoteField form={form} />
      </RowGroup>
      {discardDialog}
    </StackScreen>
  );
}
