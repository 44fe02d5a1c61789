import { useTranslation } from 'react-i18next';
import { calculatePercentChange, getComparisonCutoff } from '../../../domain/monthComparison';
import { useFormatter } from '../../../state/contexts';
import { useGetPartialMonthTotalsQuery } from '../../../state/dashboardApi';
import { selectDataOrError } from '../../../state/selectDataOrError';
import { useNow } from '../../../state/useNow';

export type Trend = 'up' | 'down' | 'flat';

export interface MonthComparison {
  trend: Trend;
  percentText: string;
  /** Names the days of the previous month that are compared. */
  rangeText: string;
}

const TREND_SIGNS: Record<Trend, string> = { up: '+', down: '−', flat: '' };

function getTrend(percentChange: number): Trend {
  if (percentChange === 0) {
    return 'flat';
  }
  return percentChange > 0 ? 'up' : 'down';
}

/** Returns `undefined` while loading, and `null` when there is nothing to compare. */
export function useMonthComparison(revenueMinor: number): MonthComparison | null | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const cutoff = getComparisonCutoff(useNow());
  const { data: previous, isError } = useGetPartialMonthTotalsQuery(cutoff, {
    selectFromResult: selectDataOrError,
  });
  if (isError) {
    return null;
  }
  if (!previous) {
    return undefined;
  }
  const percentChange = calculatePercentChange(revenueMinor, previous.revenueMinor);
  if (percentChange === null) {
    return null;
  }

  const trend = getTrend(percentChange);
  const { start, end } = previous.range;
  const lastDay = formatDate(end, 'dayMonth');
  const days = start === end ? lastDay : `${formatDate(start, 'day')}–${lastDay}`;
  return {
    trend,
    percentText: TREND_SIGNS[trend] + t('common.percent', { value: Math.abs(percentChange) }),
    rangeText: t('dashboard.comparedDays', { days }),
  };
}
