import { useTranslation } from 'react-i18next';
import { type DateRange, resolvePeriod } from '../../../domain/period';
import type { RevenueTrend, TrendUnit } from '../../../domain/revenueTrend';
import { capitalizeText, type DateStyle } from '../../../i18n/dateFormat';
import { useFormatter } from '../../../state/contexts';
import { ChartCard } from './ChartCard';

interface Axis {
  style: DateStyle;
  maxLabelCount: number;
}

const WEEKDAY_AXIS: Axis = { style: 'shortWeekday', maxLabelCount: 7 };
const AXES: Record<TrendUnit, Axis> = {
  day: { style: 'dayShortMonth', maxLabelCount: 4 },
  week: { style: 'dayShortMonth', maxLabelCount: 4 },
  month: { style: 'shortMonth', maxLabelCount: 6 },
  year: { style: 'year', maxLabelCount: 6 },
};

const WHOLE_UNIT_STYLES = { day: 'weekdayDayMonth', month: 'monthYear', year: 'year' } as const;

export function RevenueTrendCard({ trend: { unit, buckets } }: { trend: RevenueTrend }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const axis =
    unit === 'day' && buckets.length <= WEEKDAY_AXIS.maxLabelCount ? WEEKDAY_AXIS : AXES[unit];

  function formatBucket(bucket: DateRange): string {
    const { start, end } = resolvePeriod({ unit, anchorDate: bucket.start });
    const isWholeUnit = bucket.start === start && bucket.end === end;
    return unit !== 'week' && isWholeUnit
      ? formatDate(start, WHOLE_UNIT_STYLES[unit])
      : formatDateRange(bucket);
  }

  return (
    <ChartCard
      title={t(`reports.insights.revenueBy.${unit}`)}
      measure="revenueMinor"
      maxAxisLabelCount={axis.maxLabelCount}
      points={buckets.map(bucket => ({
        ...bucket,
        label: capitalizeText(formatBucket(bucket)),
        axisLabel: capitalizeText(formatDate(bucket.start, axis.style)),
      }))}
    />
  );
}
