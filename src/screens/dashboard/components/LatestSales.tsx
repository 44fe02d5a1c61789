import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { SpreadRow } from '../../../components/layout/Flex';
import { SaleSummary } from '../../../components/sales/SaleSummary';
import { useSaleDescription } from '../../../components/sales/useSaleDescription';
import { RowGroup } from '../../../components/ui/RowGroup';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { getDatePart, getTimePart } from '../../../domain/localDate';
import type { CategorizedSale } from '../../../domain/sale';
import { useFormatter, useToday } from '../../../state/contexts';
import { spacing } from '../../../theme/metrics';
import { useOpenHistory } from '../hooks/useOpenHistory';

export function LatestSales({ sales }: { sales: readonly CategorizedSale[] }) {
  const { t } = useTranslation();
  const openHistory = useOpenHistory();
  const latestDate = sales[0] && getDatePart(sales[0].soldAt);

  return (
    <Container>
      <SpreadRow>
        <Text role="heading" weight="bold" numberOfLines={1}>
          {t('dashboard.latestSales')}
        </Text>
        <TextButton
          label={t('dashboard.seeAll')}
          onPress={() => openHistory('month', latestDate)}
        />
      </SpreadRow>
      <RowGroup>
        {sales.map(sale => (
          <LatestSaleRow key={sale.id} {...sale} />
        ))}
      </RowGroup>
    </Container>
  );
}

// The sale's fields are the props, because each refetch returns new objects for the same rows.
const LatestSaleRow = memo((sale: CategorizedSale) => {
  const navigation = useNavigation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const date = getDatePart(sale.soldAt);
  const soldAtText =
    date === today
      ? formatTime(getTimePart(sale.soldAt))
      : formatRelativeDate(date, today, 'dayShortMonth');
  const description = useSaleDescription(sale, soldAtText);

  return (
    <ScalePressable
      aria-label={description}
      onPress={() => navigation.navigate('SaleForm', { sale })}
    >
      <SaleSummary sale={sale} soldAtText={soldAtText} />
    </ScalePressable>
  );
});

const Container = styled.View`
  margin-top: ${spacing.sm}px;
`;
