import { ScrollingTabScreen } from '../../components/layout/TabScreen';
import { ErrorState } from '../../components/ui/ErrorState';
import { DashboardHeader } from './components/DashboardHeader';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { FigureTiles } from './components/FigureTiles';
import { FirstUseCard } from './components/FirstUseCard';
import { LatestSales } from './components/LatestSales';
import { MonthCard } from './components/MonthCard';
import { QuickSale } from './components/QuickSale';
import { SevenDayCard } from './components/SevenDayCard';
import { useDashboardQuery } from './hooks/useDashboardQuery';
import { useIsMainActionFirst } from './hooks/useIsMainActionFirst';

export function DashboardScreen() {
  return (
    <ScrollingTabScreen>
      <DashboardHeader />
      <DashboardCards />
    </ScrollingTabScreen>
  );
}

function DashboardCards() {
  const { data: dashboard, isError, refetch } = useDashboardQuery();
  const isMainActionFirst = useIsMainActionFirst();

  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (!dashboard) {
    return <DashboardSkeleton />;
  }

  if (dashboard.latestSales.length === 0) {
    return (
      <>
        {isMainActionFirst && <FirstUseCard />}
        <MonthCard {...dashboard.monthTotals} />
        {!isMainActionFirst && <FirstUseCard />}
        <FigureTiles dashboard={dashboard} />
      </>
    );
  }
  return (
    <>
      <MonthCard {...dashboard.monthTotals} />
      {isMainActionFirst && <QuickSale tiles={dashboard.tiles} />}
      <FigureTiles dashboard={dashboard} />
      <SevenDayCard dailyTotals={dashboard.lastSevenDays} />
      {!isMainActionFirst && <QuickSale tiles={dashboard.tiles} />}
      <LatestSales sales={dashboard.latestSales} />
    </>
  );
}
