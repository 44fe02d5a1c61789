import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Currency } from '../../../domain/currency';
import { hasFraction } from '../../../domain/money';
import type { Product } from '../../../domain/product';
import { useFormatter, useServices, useSettings } from '../../../state/contexts';
import { useStableCallback } from '../../../state/useStableCallback';
import type { SaleEntry } from '../saleEntry';
import { createSaleFormSchema, type SaleForm } from '../saleFormSchema';

export function useSaleForm(entry: SaleEntry) {
  const { editedSale, paymentMethod, soldAt } = entry;
  const { clock } = useServices();
  const settings = useSettings();
  const { formatPlainAmount } = useFormatter();
  const [appliedProduct, setAppliedProduct] = useState(entry.product);

  // A stored price with a fraction stays valid after a change to a currency without decimals.
  const hasStoredFraction = [editedSale, appliedProduct].some(
    source => source && hasFraction(source.unitAmountMinor),
  );
  const currency = useMemo(
    (): Currency => (hasStoredFraction ? { ...settings, decimals: 2 } : settings),
    [hasStoredFraction, settings],
  );
  const schema = useMemo(
    () => createSaleFormSchema({ currency, clock, storedSoldAt: editedSale?.soldAt }),
    [currency, clock, editedSale],
  );

  function toFieldValues(product: Omit<Product, 'productKey'> | undefined) {
    return {
      productName: product?.productName ?? '',
      amountText: product ? formatPlainAmount(product.unitAmountMinor) : '',
      categoryName: product?.categoryName ?? null,
    };
  }

  const form: SaleForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...toFieldValues(editedSale ?? entry.product),
      quantityText: String(editedSale?.quantity ?? 1),
      newCategoryName: '',
      paymentMethod,
      note: editedSale?.note ?? '',
      soldAt,
    },
  });

  function hasOwnerInput(name: 'amountText' | 'categoryName') {
    const value = form.getValues(name);
    return Boolean(value) && value !== toFieldValues(appliedProduct)[name];
  }

  /** Sets the product's name, and its last price and category unless the owner entered them. */
  function applyProduct(product: Product) {
    const values = toFieldValues(product);
    for (const name of ['productName', 'amountText', 'categoryName'] as const) {
      if (name === 'productName' || !hasOwnerInput(name)) {
        form.setValue(name, values[name], { shouldDirty: true });
        form.clearErrors(name);
      }
    }
    setAppliedProduct(product);
  }

  return { form, currency, applyProduct: useStableCallback(applyProduct) };
}
