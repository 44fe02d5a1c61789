import { ScrollingTabScreen } from '../../components/layout/TabScreen';
import { ErrorState } from '../../components/ui/ErrorState';
import { useToday } from '../../state/contexts';
import { useGetDashboardQuery } from '../../state/dashboardApi';
import { selectDataOrError } from '../../state/selectDataOrError';
import { DashboardHeader } from './components/DashboardHeader';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { FigureTiles } from './components/FigureTiles';
import { FirstUseCard } from './components/FirstUseCard';
import { LatestSales } from './components/LatestSales';
import { MonthCard } from './components/MonthCard';
import { QuickSale } from './components/QuickSale';
import { SevenDayCard } from './components/SevenDayCard';
import { useIsQuickSaleFirst } from './hooks/useIsQuickSaleFirst';

export function DashboardScreen() {
  return (
    <ScrollingTabScreen>
      <DashboardHeader />
      <DashboardCards />
    </ScrollingTabScreen>
  );
}

function DashboardCards() {
  const {
    data: dashboard,
    isError,
    refetch,
  } = useGetDashboardQuery(useToday(), { selectFromResult: selectDataOrError });
  const isQuickSaleFirst = useIsQuickSaleFirst();

  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (!dashboard) {
    return <DashboardSkeleton />;
  }

  const hasSales = dashboard.latestSales.length > 0;
  const quickSale = hasSales && <QuickSale tiles={dashboard.tiles} />;
  return (
    <>
      <MonthCard {...dashboard.monthTotals} />
      {!hasSales && <FirstUseCard />}
      {isQuickSaleFirst && quickSale}
      <FigureTiles dashboard={dashboard} />
      {hasSales && <SevenDayCard dailyTotals={dashboard.lastSevenDays} />}
      {!isQuickSaleFirst && quickSale}
      {hasSales && <LatestSales sales={dashboard.latestSales} />}
    </>
  );
}
