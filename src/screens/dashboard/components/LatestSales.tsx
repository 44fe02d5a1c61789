import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column, SpreadRow } from '../../../components/layout/Flex';
import { SaleSummary } from '../../../components/sales/SaleSummary';
import { useSaleDescription } from '../../../components/sales/useSaleDescription';
import { RowGroup } from '../../../components/ui/RowGroup';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { getDatePart, getTimePart } from '../../../domain/localDate';
import type { CategorizedSale } from '../../../domain/sale';
import { useFormatter, useToday } from '../../../state/contexts';
import { useOpenHistory } from '../hooks/useOpenHistory';

export function LatestSales({ sales }: { sales: readonly CategorizedSale[] }) {
  const { t } = useTranslation();
  const openHistory = useOpenHistory();
  const latestDate = sales[0] && getDatePart(sales[0].soldAt);

  return (
    <Column>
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
          <LatestSaleRow key={sale.id} sale={sale} />
        ))}
      </RowGroup>
    </Column>
  );
}

function LatestSaleRow({ sale }: { sale: CategorizedSale }) {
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
}
