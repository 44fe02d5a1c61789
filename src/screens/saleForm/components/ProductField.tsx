import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Flex';
import type { Product } from '../../../domain/product';
import { useFormatter, useToday } from '../../../state/contexts';
import { useGetProductSuggestionsQuery } from '../../../state/productApi';
import type { SaleEntry } from '../saleEntry';
import type { SaleForm } from '../saleFormSchema';
import { ProductSuggestions } from './ProductSuggestions';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };
const FREQUENT_PRODUCT_ROW_COUNT = 3;

export function ProductField({ form, entry }: { form: SaleForm; entry: SaleEntry }) {
  const { t } = useTranslation();
  const { formatPlainAmount } = useFormatter();
  const searchText = useWatch({ control: form.control, name: 'productName' });
  const { data: suggestions } = useGetProductSuggestionsQuery({ searchText, today: useToday() });
  const appliedProductRef = useRef(entry.product);
  const isInitialFocusPendingRef = useRef(!entry.followsSavedSale);

  // The keyboard would cover the frequent products, so it opens only when each has a tile.
  useEffect(() => {
    if (suggestions && isInitialFocusPendingRef.current) {
      isInitialFocusPendingRef.current = false;
      if (suggestions.kind === 'tilesOnly') {
        form.setFocus('productName');
      }
    }
  }, [form, suggestions]);

  /** Fills a field that is empty or holds an earlier suggestion, never the owner's own input. */
  function fillField(name: 'amountText' | 'categoryName', product: Product) {
    const getValue = ({ unitAmountMinor, categoryName }: Product) =>
      name === 'amountText' ? formatPlainAmount(unitAmountMinor) : categoryName;
    const currentValue = form.getValues(name);
    const appliedProduct = appliedProductRef.current;
    if (!currentValue || (appliedProduct && currentValue === getValue(appliedProduct))) {
      form.setValue(name, getValue(product), USER_EDIT);
    }
  }

  function applySuggestion(product: Product) {
    form.setValue('productName', product.productName, USER_EDIT);
    fillField('amountText', product);
    fillField('categoryName', product);
    appliedProductRef.current = product;
  }

  return (
    <Column $gap="xs">
      <FormTextField
        control={form.control}
        name="productName"
        label={t('saleForm.product')}
        placeholder={t('saleForm.productPlaceholder')}
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('amountText')}
      />
      {suggestions && suggestions.products.length > 0 && (
        <ProductSuggestions
          products={suggestions.products}
          maxRowCount={suggestions.kind === 'matches' ? 1 : FREQUENT_PRODUCT_ROW_COUNT}
          onSelect={applySuggestion}
        />
      )}
    </Column>
  );
}
