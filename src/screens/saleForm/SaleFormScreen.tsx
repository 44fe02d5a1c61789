import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { BrandHeader } from '../../components/layout/BrandHeader';
import { StackScreen } from '../../components/layout/StackScreen';
import { useSaleDeletion } from '../../components/sales/useSaleDeletion';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { RowGroup } from '../../components/ui/RowGroup';
import type { Sale } from '../../domain/sale';
import type { StackRouteProps } from '../../types/navigation';
import { CategoryField } from './components/CategoryField';
import { LiveTotal } from './components/LiveTotal';
import { NoteField } from './components/NoteField';
import { PriceFields } from './components/PriceFields';
import { ProductField } from './components/ProductField';
import { SoldAtField } from './components/SoldAtField';
import { useSaleForm } from './hooks/useSaleForm';
import { useSaleSubmission } from './hooks/useSaleSubmission';

export function SaleFormScreen({ route }: StackRouteProps<'SaleForm'>) {
  const { t } = useTranslation();
  const editedSale = route.params?.sale;
  const { form, currency } = useSaleForm(editedSale);
  const { discardDialog, closeWithoutAsking } = useDiscardGuard(form.formState.isDirty);
  const deleteSale = useSaleDeletion();
  const { submitSale, isSaving } = useSaleSubmission({
    form,
    editedSaleId: editedSale?.id,
    onSaved: closeWithoutAsking,
  });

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
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={submitSale} />}
    >
      <Card>
        <ProductField form={form} isEditing={editedSale !== undefined} />
        <PriceFields form={form} currency={currency} />
        <CategoryField form={form} />
      </Card>
      <RowGroup>
        <SoldAtField form={form} />
        <NoteField form={form} />
      </RowGroup>
      {discardDialog}
    </StackScreen>
  );
}
