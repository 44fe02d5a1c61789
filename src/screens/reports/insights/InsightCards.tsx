import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportInsights } from '../../../services/insights/loadReportInsights';
import { HourCard } from './HourCard';
import { RevenueTrendCard } from './RevenueTrendCard';
import { TopProductsCard } from './TopProductsCard';
import { WeekdayCard } from './WeekdayCard';

export const InsightCards = memo(({ insights }: { insights: ReportInsights }) => {
  const { t } = useTranslation();
  const { range, trend, topProducts, weekdayTotals, hourTotals } = insights;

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
});
