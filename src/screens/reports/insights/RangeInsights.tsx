import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Skeleton } from '../../../components/ui/Skeleton';
import type { DateRange } from '../../../domain/period';
import { useGetReportInsightsQuery } from '../../../state/reportApi';
import { HourCard } from './HourCard';
import { RevenueTrendCard } from './RevenueTrendCard';
import { TopProductsCard } from './TopProductsCard';
import { WeekdayCard } from './WeekdayCard';

const SKELETON_CARD_HEIGHTS = [229, 274, 229, 229];

interface RangeInsightsProps {
  range: DateRange;
  /** The charts are the slow part of the screen, so they wait for its summary. */
  isPaused: boolean;
}

export function RangeInsights({ range, isPaused }: RangeInsightsProps) {
  const { t } = useTranslation();
  const { currentData, isError, refetch } = useGetReportInsightsQuery(range, { skip: isPaused });
  // A tap on another period interrupts the rendering of the bars.
  const insights = useDeferredValue(currentData);

  if (isError) {
    return (
      <Card>
        <ErrorState onRetry={refetch} />
      </Card>
    );
  }
  if (!insights) {
    return <Skeleton cardHeights={SKELETON_CARD_HEIGHTS} />;
  }

  const { trend, topProducts, weekdayTotals, hourTotals } = insights;
  if (range.start === range.end) {
    return (
      <>
        <HourCard
          title={t('reports.insights.revenueBy.hour')}
          measure="revenueMinor"
          hourTotals={hourTotals}
        />
        <TopProductsCard products={topProducts} />
      </>
    );
  }
  return (
    <>
      <RevenueTrendCard trend={trend} />
      <TopProductsCard products={topProducts} />
      <WeekdayCard weekdayTotals={weekdayTotals} />
      <HourCard
        title={t('reports.insights.busiestHours')}
        measure="saleCount"
        hourTotals={hourTotals}
      />
    </>
  );
}
