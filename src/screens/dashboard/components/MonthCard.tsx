import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { SpreadRow } from '../../../components/layout/Flex';
import { AmountFigure } from '../../../components/ui/AmountFigure';
import { PressableCard } from '../../../components/ui/Card';
import { Gradient } from '../../../components/ui/Gradient';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { SaleTotals } from '../../../domain/money';
import { useFormatter, useToday } from '../../../state/contexts';
import { radius, spacing } from '../../../theme/metrics';
import { heights } from '../dashboardLayout';
import { useMonthComparison } from '../hooks/useMonthComparison';
import { useOpenHistory } from '../hooks/useOpenHistory';
import { ComparisonBadge } from './ComparisonBadge';

export function MonthCard({ revenueMinor, saleCount }: SaleTotals) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const openHistory = useOpenHistory();
  const title = t('dashboard.monthRevenue', { month: formatDate(useToday(), 'month') });
  const comparison = useMonthComparison(revenueMinor);
  const saleCountText = t('dashboard.monthSaleCount', {
    saleCount: t('common.saleCount', { count: saleCount }),
  });

  return (
    <Container
      aria-label={`${title}, ${formatMoney(revenueMinor)}`}
      aria-valuetext={
        comparison ? `${comparison.percentText} ${comparison.rangeText}` : saleCountText
      }
      onPress={() => openHistory('month')}
    >
      <Gradient />
      <SpreadRow>
        <Text size="label" weight="medium" color="onGradient" numberOfLines={2}>
          {title}
        </Text>
        <Icon name="chevron-forward" size={18} color="onGradient" />
      </SpreadRow>
      <AmountFigure amountMinor={revenueMinor} size="display" color="onGradient" />
      {comparison && <ComparisonBadge {...comparison} />}
      {comparison === null && (
        <Text size="label" color="onGradient">
          {saleCountText}
        </Text>
      )}
    </Container>
  );
}

const Container = styled(PressableCard)`
  min-height: ${heights.monthCard}px;
  gap: 0;
  padding: ${spacing.md}px ${spacing.lg}px;
  overflow: hidden;
  border-radius: ${radius.sheet}px;
`;
