import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ScrollingTabScreen, TabTitle } from '../../components/layout/TabScreen';
import { useIsTabSelected } from '../../components/layout/useIsTabSelected';
import { Card } from '../../components/ui/Card';
import { ErrorState } from '../../components/ui/ErrorState';
import { PERIOD_UNITS_BY_RANGE_TYPE, type ReportRequest } from '../../domain/report';
import { useGetReportSummaryQuery } from '../../state/reportApi';
import { AnchorDateControl } from './components/AnchorDateControl';
import { CustomRangeControl } from './components/CustomRangeControl';
import { CategoryCard, TotalCard } from './components/RangeCards';
import { RangeTypeControl } from './components/RangeTypeControl';
import { ReportActions } from './components/ReportActions';
import { useReportRequest } from './hooks/useReportRequest';
import { RangeInsights } from './insights/RangeInsights';

/** In a shorter window, "Generate PDF" below the categories would need scrolling. */
const MIN_CATEGORIES_FIRST_WINDOW_HEIGHT = 780;

export function ReportsScreen() {
  const { t } = useTranslation();
  const { request, anchorDate, selectRangeType, setAnchorDate, setCustomRange } =
    useReportRequest();
  const { rangeType } = request;

  return (
    <ScrollingTabScreen>
      <TabTitle title={t('common.tabs.Reports')} />
      <RangeTypeControl rangeType={rangeType} anchorDate={anchorDate} onChange={selectRangeType} />
      {rangeType === 'custom' ? (
        <CustomRangeControl range={request} onChange={setCustomRange} />
      ) : (
        <AnchorDateControl
          period={{ unit: PERIOD_UNITS_BY_RANGE_TYPE[rangeType], anchorDate }}
          onChange={setAnchorDate}
        />
      )}
      <ReportContent request={request} />
    </ScrollingTabScreen>
  );
}

function ReportContent({ request }: { request: ReportRequest }) {
  const { height, fontScale } = useWindowDimensions();
  const areCategoriesFirst = height >= MIN_CATEGORIES_FIRST_WINDOW_HEIGHT * Math.max(fontScale, 1);
  const range = { start: request.start, end: request.end };
  const {
    data: summary,
    currentData,
    isError,
    refetch,
  } = useGetReportSummaryQuery(range, { skip: !useIsTabSelected() });
  const isStale = currentData === undefined;
  const saleCount = summary && !isError ? summary.totals.saleCount : 0;
  const categoryCard = !isError && <CategoryCard summary={summary} isStale={isStale} />;

  return (
    <>
      {isError ? (
        <Card>
          <ErrorState onRetry={refetch} />
        </Card>
      ) : (
        <TotalCard summary={summary} isStale={isStale} />
      )}
      {areCategoriesFirst && categoryCard}
      <ReportActions request={request} saleCount={saleCount} isStale={isStale} />
      {!areCategoriesFirst && categoryCard}
      {saleCount > 0 && <RangeInsights range={range} isPaused={isStale} />}
    </>
  );
}
