import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Flex';
import type { Product } from '../../../domain/product';
import { useProductSuggestions } from '../hooks/useProductSuggestions';
import type { SaleEntry } from '../saleEntry';
import type { SaleForm } from '../saleFormSchema';
import { ProductSuggestions } from './ProductSuggestions';

/** About this many chips of a row are visible without scrolling. */
const VISIBLE_CHIPS_PER_ROW = 2;

interface ProductFieldProps {
  form: SaleForm;
  entry: SaleEntry;
  onSelectProduct(product: Product): void;
}

/** Independent of the typed text, so that the fields below do not move during typing. */
function countSuggestionRows(entry: SaleEntry, productCount: number | undefined) {
  const maxRowCount = entry.editedSale || entry.product ? 1 : 2;
  return productCount === undefined
    ? maxRowCount
    : Math.min(maxRowCount, Math.ceil(productCount / VISIBLE_CHIPS_PER_ROW));
}

export function ProductField({ form, entry, onSelectProduct }: ProductFieldProps) {
  const { t } = useTranslation();
  const productName = useWatch({ control: form.control, name: 'productName' });
  const { suggestions, unfilteredSuggestions, selectedProductKey, selectProduct } =
    useProductSuggestions(productName);
  const rowCount = countSuggestionRows(entry, unfilteredSuggestions?.products.length);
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
      {rowCount > 0 && (
        <ProductSuggestions
          products={suggestions?.products}
          rowCount={rowCount}
          selectedProductKey={selectedProductKey}
          onSelect={product => {
            selectProduct(product);
            onSelectProduct(product);
          }}
        />
      )}
    </Column>
  );
}
