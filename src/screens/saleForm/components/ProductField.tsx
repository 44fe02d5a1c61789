import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column, Row } from '../../../components/layout/Flex';
import { Chip } from '../../../components/ui/Chip';
import type { Product } from '../../../domain/product';
import { useFormatter } from '../../../state/contexts';
import { useListProductSuggestionsQuery } from '../../../state/productApi';
import { spacing } from '../../../theme/metrics';
import type { SaleForm, SaleFormValues } from '../saleFormSchema';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

type SuggestedValues = Pick<SaleFormValues, 'amountText' | 'categoryName'>;

export function ProductField({ form, isEditing }: { form: SaleForm; isEditing: boolean }) {
  const { t } = useTranslation();
  const { formatMoney, formatPlainAmount } = useFormatter();
  const productName = useWatch({ control: form.control, name: 'productName' });
  const { data: suggestions = [] } = useListProductSuggestionsQuery(productName);
  const suggestedValuesRef = useRef<Partial<SuggestedValues>>({});

  /** Fills a field that is empty or holds an earlier suggestion, never the owner's own input. */
  function fillField(name: keyof SuggestedValues, value: string | null) {
    const currentValue = form.getValues(name);
    if (!currentValue || currentValue === suggestedValuesRef.current[name]) {
      form.setValue(name, value, USER_EDIT);
      suggestedValuesRef.current = { ...suggestedValuesRef.current, [name]: value };
    }
  }

  function applySuggestion(product: Product) {
    form.setValue('productName', product.productName, USER_EDIT);
    fillField('amountText', formatPlainAmount(product.unitAmountMinor));
    fillField('categoryName', product.categoryName);
  }

  return (
    <Column $gap="xs">
      <FormTextField
        control={form.control}
        name="productName"
        label={t('saleForm.product')}
        placeholder={t('saleForm.productPlaceholder')}
        autoFocus={!isEditing}
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('amountText')}
      />
      {suggestions.length > 0 && (
        <SuggestionArea>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
          >
            <SuggestionRow $gap="sm">
              {suggestions.map(product => (
                <Chip
                  key={product.productKey}
                  label={product.productName}
                  detail={formatMoney(product.unitAmountMinor)}
                  onPress={() => applySuggestion(product)}
                />
              ))}
            </SuggestionRow>
          </ScrollView>
        </SuggestionArea>
      )}
    </Column>
  );
}

// The suggestions scroll to the card's edges, past its padding.
const SuggestionArea = styled.View`
  margin: 0 -${spacing.lg}px -${spacing.xs}px;
`;

const SuggestionRow = styled(Row)`
  padding: 0 ${spacing.lg}px;
`;
