import { useTranslation } from 'react-i18next';
import { useIsWindowShort } from '../../../components/layout/useIsWindowShort';
import { Button } from '../../../components/ui/Button';
import { EmptyState, EmptyStateIcon } from '../../../components/ui/EmptyState';
import type { SaleFilter } from '../../../domain/sale';

interface NoSalesProps {
  filter: SaleFilter;
  onClearSearch(): void;
  onClearPaymentMethod(): void;
}

/** Names the part of the filter that left the list empty, and offers to clear it. */
export function NoSales({ filter, onClearSearch, onClearPaymentMethod }: NoSalesProps) {
  const { t } = useTranslation();
  const { searchText, paymentMethod } = filter;
  // A short window cannot hold both the payment chips and the illustration.
  const isIllustrated = !useIsWindowShort() || paymentMethod === undefined;

  if (searchText) {
    return (
      <EmptyState
        illustration={isIllustrated && <EmptyStateIcon icon="search-outline" />}
        title={t('history.noMatch.title', { searchText })}
        message={t(`history.${paymentMethod === undefined ? 'noMatch' : 'noPaymentMatch'}.message`)}
      >
        <Button variant="surface" label={t('history.clearSearch')} onPress={onClearSearch} />
      </EmptyState>
    );
  }

  if (paymentMethod !== undefined) {
    return (
      <EmptyState
        illustration={isIllustrated && <EmptyStateIcon icon="wallet-outline" />}
        title={t('history.noPaymentMatch.title', {
          paymentMethod: t(`common.paymentMethods.${paymentMethod ?? 'unspecified'}`),
        })}
        message={t('history.noPaymentMatch.message')}
      >
        <Button
          variant="surface"
          label={t('history.noPaymentMatch.action')}
          onPress={onClearPaymentMethod}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      illustration={<EmptyStateIcon icon="receipt-outline" />}
      title={t('history.noSales.title')}
      message={t('history.noSales.message')}
    />
  );
}
