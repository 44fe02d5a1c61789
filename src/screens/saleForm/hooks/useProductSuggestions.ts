import { useState } from 'react';
import type { Product } from '../../../domain/product';
import { useToday } from '../../../state/contexts';
import { useGetProductSuggestionsQuery } from '../../../state/productApi';

/** A selection keeps the list that it was made from, so that one more tap corrects a wrong one. */
export function useProductSuggestions(productName: string) {
  const today = useToday();
  const [lastSelection, setLastSelection] = useState<{ product: Product; searchText: string }>();
  const selection = lastSelection?.product.productName === productName ? lastSelection : undefined;
  const searchText = selection?.searchText ?? productName;
  const { data: suggestions } = useGetProductSuggestionsQuery({ searchText, today });
  const { data: unfilteredSuggestions } = useGetProductSuggestionsQuery({ searchText: '', today });

  return {
    suggestions,
    unfilteredSuggestions,
    selectedProductKey: selection?.product.productKey,
    selectProduct: (product: Product) => setLastSelection({ product, searchText }),
  };
}
