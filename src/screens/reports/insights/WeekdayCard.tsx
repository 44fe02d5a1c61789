import { useTranslation } from 'react-i18next';
import { calculateAverageDay, type WeekdayTotals } from '../../../domain/busiestTimes';
import { addDays } from '../../../domain/localDate';
import { capitalizeText } from '../../../i18n/dateFormat';
import { useFormatter, useSettings } from '../../../state/contexts';
import { ChartCard, type ChartPoint } from './ChartCard';

/** The formatter names a weekday from a date. */
const REFERENCE_MONDAY = '2024-01-01';

export function WeekdayCard({ weekdayTotals }: { weekdayTotals: readonly WeekdayTotals[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { decimals } = useSettings();

  const points = weekdayTotals.map((totals): ChartPoint => {
    const date = addDays(REFERENCE_MONDAY, totals.weekdayIndex);
    return {
      ...calculateAverageDay(totals, decimals),
      label: t('reports.insights.averageWeekday', { weekday: formatDate(date, 'weekday') }),
      axisLabel: capitalizeText(formatDate(date, 'shortWeekday')),
    };
  });

  return (
    <ChartCard
      title={t('reports.insights.busiestWeekdays')}
      measure="saleCount"
      maxAxisLabelCount={points.length}
      points={points}
    />
  );
}
