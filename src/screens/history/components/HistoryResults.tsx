import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Skeleton } from '../../../components/ui/Skeleton';
import type { HistoryPeriodUnit } from '../../../domain/period';
import type { SaleFilter } from '../../../domain/sale';
import { sizes, spacing } from '../../../theme/metrics';
import { useHistoryQueries } from '../hooks/useHistoryQueries';
import { NoSales } from './NoSales';
import { PaymentFilter } from './PaymentFilter';
import { SaleList } from './SaleList';
import { TotalFooter } from './TotalFooter';

const SKELETON_CARD_HEIGHTS = [sizes.input, 18, 378];

interface HistoryResultsProps {
  filter: SaleFilter;
  periodUnit: HistoryPeriodUnit;
  onSearchTextChange(searchText: string): void;
  onPaymentMethodChange(paymentMethod: SaleFilter['paymentMethod']): void;
}

export function HistoryResults(props: HistoryResultsProps) {
  const { filter, periodUnit, onSearchTextChange, onPaymentMethodChange } = props;
  const { history, paymentTotals, isError, loadNextPage, retryQueries } = useHistoryQueries(filter);

  if (isError) {
    return (
      <ScrollView contentContainerStyle={styles.errorContent} keyboardShouldPersistTaps="handled">
        <ErrorState onRetry={retryQueries} />
      </ScrollView>
    );
  }

  const paymentFilter = (
    <PaymentFilter
      paymentTotals={paymentTotals}
      loadedSales={history?.sales ?? []}
      value={filter.paymentMethod}
      onChange={onPaymentMethodChange}
    />
  );

  const emptyContent = history ? (
    <NoSales
      filter={history.filter}
      onClearSearch={() => onSearchTextChange('')}
      onClearPaymentMethod={() => onPaymentMethodChange(undefined)}
    />
  ) : (
    <SkeletonArea>
      <Skeleton cardHeights={SKELETON_CARD_HEIGHTS} />
    </SkeletonArea>
  );

  return (
    <>
      <SaleList
        history={history}
        header={paymentFilter}
        emptyContent={emptyContent}
        onEndReached={loadNextPage}
      />
      <TotalFooter
        periodUnit={periodUnit}
        paymentMethod={filter.paymentMethod}
        paymentTotals={paymentTotals}
      />
    </>
  );
}

const styles = StyleSheet.create({
  errorContent: { flexGrow: 1, padding: spacing.sm, paddingBottom: sizes.addButtonOverhang },
});

const SkeletonArea = styled.View`
  padding-top: ${spacing.sm}px;
`;
