import { useTranslation } from 'react-i18next';
import { ScrollingTabScreen, TabTitle } from '../../components/layout/TabScreen';
import { useIsTabSelected } from '../../components/layout/useIsTabSelected';
import { Card } from '../../components/ui/Card';
import { ErrorState } from '../../components/ui/ErrorState';
import { PERIOD_UNITS_BY_RANGE_TYPE, type ReportRequest } from '../../domain/report';
import { useGetReportSummaryQuery } from '../../state/reportApi';
import { AnchorDateControl } from './components/AnchorDateControl';
import { CustomRangeControl } from './components/CustomRangeControl';
import { RangeSummary } from './components/RangeSummary';
import { RangeTypeControl } from './components/RangeTypeControl';
import { ReportActions } from './components/ReportActions';
import { useReportRequest } from './hooks/useReportRequest';
import { RangeInsights } from './insights/RangeInsights';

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
  const range = { start: request.start, end: request.end };
  const {
    data: summary,
    currentData,
    isError,
    refetch,
  } = useGetReportSummaryQuery(range, { skip: !useIsTabSelected() });
  const isStale = currentData === undefined;
  const saleCount = summary && !isError ? summary.totals.saleCount : 0;

  return (
    <>
      {isError ? (
        <Card>
          <ErrorState onRetry={refetch} />
        </Card>
      ) : (
        <RangeSummary summary={summary} isStale={isStale} />
      )}
      <ReportActions request={request} saleCount={saleCount} />
      {saleCount > 0 && <RangeInsights range={range} isPaused={isStale} />}
    </>
  );
}
