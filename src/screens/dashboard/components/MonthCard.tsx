import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { SpreadRow } from '../../../components/layout/Flex';
import { AmountFigure } from '../../../components/ui/AmountFigure';
import { PressableCard } from '../../../components/ui/Card';
import { Gradient } from '../../../components/ui/Gradient';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useFormatter, useToday } from '../../../state/contexts';
import { radius, spacing } from '../../../theme/metrics';
import { useOpenHistory } from '../hooks/useOpenHistory';

export function MonthCard({ revenueMinor }: { revenueMinor: number }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const openHistory = useOpenHistory();
  const title = t('dashboard.monthRevenue', { month: formatDate(useToday(), 'month') });

  return (
    <Container
      aria-label={`${title}, ${formatMoney(revenueMinor)}`}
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
    </Container>
  );
}

const Container = styled(PressableCard)`
  gap: 0;
  padding: ${spacing.md}px ${spacing.lg}px;
  overflow: hidden;
  border-radius: ${radius.sheet}px;
`;
