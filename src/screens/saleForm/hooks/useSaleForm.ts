import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import type { Currency } from '../../../domain/currency';
import { hasFraction } from '../../../domain/money';
import type { CategorizedSale } from '../../../domain/sale';
import { useFormatter, useServices, useSettings } from '../../../state/contexts';
import { createSaleFormSchema, type SaleForm } from '../saleFormSchema';

/** Creates the form's state for a new sale, or for `editedSale`. */
export function useSaleForm(editedSale: CategorizedSale | undefined) {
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

  const form: SaleForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      productName: editedSale?.productName ?? '',
      amountText: editedSale ? formatPlainAmount(editedSale.unitAmountMinor) : '',
      quantityText: String(editedSale?.quantity ?? 1),
      categoryName: editedSale?.categoryName ?? null,
      newCategoryName: '',
      paymentMethod: editedSale ? editedSale.paymentMethod : settings.defaultPaymentMethod,
      note: editedSale?.note ?? '',
      soldAt: editedSale?.soldAt ?? null,
    },
  });

  return { form, currency };
}
