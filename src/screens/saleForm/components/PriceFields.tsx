import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ValidationMessage } from '../../../components/forms/ValidationMessage';
import { Column } from '../../../components/layout/Flex';
import { Text } from '../../../components/ui/Text';
import type { Currency } from '../../../domain/currency';
import { useFormatter } from '../../../state/contexts';
import { spacing } from '../../../theme/metrics';
import type { SaleForm } from '../saleFormSchema';
import { QuantityStepper } from './QuantityStepper';

/** Fits the largest price, or the largest quantity between its two buttons. */
const MIN_FIELD_WIDTH = 136;
/** Both fields and their gap, within the paddings of the screen and the card. */
const MIN_ROW_WINDOW_WIDTH = 2 * MIN_FIELD_WIDTH + spacing.md + 4 * spacing.lg;

export function PriceFields({ form, currency }: { form: SaleForm; currency: Currency }) {
  const { t } = useTranslation();
  const { formatPlainAmount } = useFormatter();
  const { errors } = useFormState({ control: form.control });
  const isStacked = useWindowDimensions().width < MIN_ROW_WINDOW_WIDTH;

  return (
    <Column $gap="xs">
      <FieldRow>
        <FieldArea>
          <FormTextField
            control={form.control}
            name="amountText"
            label={t('saleForm.unitPrice')}
            placeholder={formatPlainAmount(0)}
            inputMode={currency.decimals === 0 ? 'numeric' : 'decimal'}
            isBold
            isMessageShown={isStacked}
            selectTextOnFocus
            // An iOS keypad has no return key: a hint would add a toolbar below the Save button.
            enterKeyHint={Platform.select({ android: 'next' })}
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('quantityText')}
            trailing={
              <CurrencySymbol color="textSecondary">{currency.currencySymbol}</CurrencySymbol>
            }
          />
        </FieldArea>
        <FieldArea>
          <QuantityStepper form={form} isMessageShown={isStacked} />
        </FieldArea>
      </FieldRow>
      {!isStacked && <ValidationMessage error={errors.amountText} />}
      {!isStacked && <ValidationMessage error={errors.quantityText} />}
    </Column>
  );
}

const FieldRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.md}px;
`;

const FieldArea = styled.View`
  flex: 1 0 ${MIN_FIELD_WIDTH}px;
`;

const CurrencySymbol = styled(Text)`
  padding: 0 ${spacing.md}px 0 ${spacing.xs}px;
`;
