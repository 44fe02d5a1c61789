import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import type { Currency } from '../../../domain/currency';
import { hasFraction } from '../../../domain/money';
import { useFormatter, useServices, useSettings } from '../../../state/contexts';
import type { SaleEntry } from '../saleEntry';
import { createSaleFormSchema, type SaleForm } from '../saleFormSchema';

export function useSaleForm({ editedSale, product, paymentMethod, soldAt }: SaleEntry) {
  const { clock } = useServices();
  const settings = useSettings();
  const { formatPlainAmount } = useFormatter();

  // A price with a fraction stays editable after a change to a currency without decimals.
  const hasStoredFraction = editedSale !== undefined && hasFraction(editedSale.unitAmountMinor);
  const currency = useMemo(
    (): Currency => (hasStoredFraction ? { ...settings, decimals: 2 } : settings),
    [hasStoredFraction, settings],
  );
  const schema = useMemo(
    () => createSaleFormSchema({ currency, clock, storedSoldAt: editedSale?.soldAt }),
    [currency, clock, editedSale],
  );

  const initialProduct = editedSale ?? product;
  const form: SaleForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      productName: initialProduct?.productName ?? '',
      amountText: initialProduct ? formatPlainAmount(initialProduct.unitAmountMinor) : '',
      quantityText: String(editedSale?.quantity ?? 1),
      categoryName: initialProduct?.categoryName ?? null,
      newCategoryName: '',
      paymentMethod,
      note: editedSale?.note ?? '',
      soldAt,
    },
  });

  return { form, currency };
}
