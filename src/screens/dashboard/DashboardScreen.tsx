import { ScrollingTabScreen } from '../../components/layout/TabScreen';
import { ErrorState } from '../../components/ui/ErrorState';
import { Skeleton } from '../../components/ui/Skeleton';
import { useToday } from '../../state/contexts';
import { useGetDashboardQuery } from '../../state/dashboardApi';
import { DashboardHeader } from './components/DashboardHeader';
import { FigureTiles } from './components/FigureTiles';
import { FirstUseCard } from './components/FirstUseCard';
import { LatestSales } from './components/LatestSales';
import { MonthCard } from './components/MonthCard';
import { SevenDayCard } from './components/SevenDayCard';

const SKELETON_CARD_HEIGHTS = [116, 82, 82, 148];

export function DashboardScreen() {
  return (
    <ScrollingTabScreen>
      <DashboardHeader />
      <DashboardCards />
    </ScrollingTabScreen>
  );
}

function DashboardCards() {
  const { data: dashboard, isError, refetch } = useGetDashboardQuery(useToday());

  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (!dashboard) {
    return <Skeleton cardHeights={SKELETON_CARD_HEIGHTS} />;
  }

  const hasSales = dashboard.latestSales.length > 0;
  return (
    <>
      <MonthCard revenueMinor={dashboard.monthTotals.revenueMinor} />
      {!hasSales && <FirstUseCard />}
      <FigureTiles dashboard={dashboard} />
      {hasSales && <SevenDayCard dailyTotals={dashboard.lastSevenDays} />}
      {hasSales && <LatestSales sales={dashboard.latestSales} />}
    </>
  );
}
