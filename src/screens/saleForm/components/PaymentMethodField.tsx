import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldLabel } from '../../../components/forms/FieldLabel';
import { Column } from '../../../components/layout/Flex';
import { PaymentMethodChips } from '../../../components/sales/PaymentMethodChips';
import type { SaleForm } from '../saleFormSchema';

export function PaymentMethodField({ form }: { form: SaleForm }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'paymentMethod' });

  return (
    <Column>
      <FieldLabel label={t('saleForm.paymentMethod')} />
      <PaymentMethodChips value={field.value} onChange={field.onChange} />
    </Column>
  );
}
