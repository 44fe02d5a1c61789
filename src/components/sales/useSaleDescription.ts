import { useTranslation } from 'react-i18next';
import { calculateLineTotal } from '../../domain/money';
import type { CategorizedSale } from '../../domain/sale';
import { useFormatter } from '../../state/contexts';

/** Returns what a screen reader says for a sale's row. */
export function useSaleDescription(sale: CategorizedSale, soldAtText: string): string {
  const { t } = useTranslation();
  const { formatMoney, formatInteger } = useFormatter();

  return [
    sale.productName,
    formatMoney(calculateLineTotal(sale)),
    `${formatInteger(sale.quantity)} × ${formatMoney(sale.unitAmountMinor)}`,
    sale.categoryName ?? t('common.uncategorized'),
    sale.paymentMethod && t(`common.paymentMethods.${sale.paymentMethod}`),
    soldAtText,
    sale.note,
  ]
    .filter(Boolean)
    .join(', ');
}
