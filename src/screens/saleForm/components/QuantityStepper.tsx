import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { FormTextField } from '../../../components/forms/FormTextField';
import { IconButton } from '../../../components/ui/IconButton';
import { MAX_QUANTITY } from '../../../domain/sale';
import { spacing } from '../../../theme/metrics';
import { quantityTextSchema, type SaleForm } from '../saleFormSchema';

const BUTTON_STYLE = { color: 'accent', size: 36, hasCircle: true } as const;

interface QuantityStepperProps {
  form: SaleForm;
  isMessageShown: boolean;
}

export function QuantityStepper({ form, isMessageShown }: QuantityStepperProps) {
  const { t } = useTranslation();
  const quantityText = useWatch({ control: form.control, name: 'quantityText' });
  const quantity = quantityTextSchema.safeParse(quantityText).data ?? 0;

  function setQuantity(newQuantity: number) {
    form.setValue('quantityText', String(newQuantity), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormTextField
      control={form.control}
      name="quantityText"
      label={t('saleForm.quantity')}
      inputMode="numeric"
      isBold
      isMessageShown={isMessageShown}
      selectTextOnFocus
      style={styles.input}
      leading={
        <ButtonArea>
          <IconButton
            {...BUTTON_STYLE}
            icon="remove"
            label={t('saleForm.decreaseQuantity')}
            isDisabled={quantity <= 1}
            onPress={() => setQuantity(quantity - 1)}
          />
        </ButtonArea>
      }
      trailing={
        <ButtonArea>
          <IconButton
            {...BUTTON_STYLE}
            icon="add"
            label={t('saleForm.increaseQuantity')}
            isDisabled={quantity >= MAX_QUANTITY}
            onPress={() => setQuantity(quantity + 1)}
          />
        </ButtonArea>
      }
    />
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'center' } });

const ButtonArea = styled.View`
  padding: 0 ${spacing.xxs}px;
`;
