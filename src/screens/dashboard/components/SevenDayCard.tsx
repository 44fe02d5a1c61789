import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { type Bar, BarChart } from '../../../components/charts/BarChart';
import { FlushCard } from '../../../components/ui/Card';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { sumTotals } from '../../../domain/money';
import type { DailyTotals } from '../../../domain/totals';
import { capitalizeText } from '../../../i18n/dateFormat';
import { useFormatter, useToday } from '../../../state/contexts';
import { sizes, spacing } from '../../../theme/metrics';
import { heights } from '../dashboardLayout';
import { useOpenHistory } from '../hooks/useOpenHistory';

export function SevenDayCard({ dailyTotals }: { dailyTotals: readonly DailyTotals[] }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate, formatMoney } = useFormatter();
  const today = useToday();
  const openHistory = useOpenHistory();
  const totalText = formatMoney(sumTotals(dailyTotals).revenueMinor);

  const bars = dailyTotals.map(({ date, revenueMinor }): Bar => {
    const weekday = capitalizeText(formatDate(date, 'shortWeekday'));
    const dateText = formatRelativeDate(date, today, 'weekdayDayMonth');
    return {
      key: date,
      value: revenueMinor,
      axisLabel: date === today ? t('dashboard.todayBar') : weekday,
      accessibilityLabel: `${dateText}, ${formatMoney(revenueMinor)}`,
      isHighlighted: date === today,
    };
  });

  return (
    <Container>
      <Header
        aria-label={`${t('dashboard.lastSevenDays')}, ${totalText}`}
        onPress={() => openHistory('week')}
      >
        <Text weight="bold" numberOfLines={2}>
          {t('dashboard.lastSevenDays')}
        </Text>
        <Text size="label" color="textSecondary">
          {totalText}
        </Text>
      </Header>
      <BarChart
        bars={bars}
        plotHeight={heights.sevenDayPlot}
        onBarPress={date => openHistory('day', date)}
      />
    </Container>
  );
}

const Container = styled(FlushCard)`
  min-height: ${heights.sevenDayCard}px;
  padding: 0 ${spacing.md}px ${spacing.md}px;
`;

const Header = styled(ScalePressable)`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${spacing.sm}px;
`;
