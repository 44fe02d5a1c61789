import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { EmptyState, EmptyStateIcon } from '../../../components/ui/EmptyState';
import { Skeleton } from '../../../components/ui/Skeleton';
import type { ReportSummary } from '../../../domain/reportSummary';
import { CategorySubtotals } from './CategorySubtotals';
import { Mask } from './Mask';
import { TotalFigures } from './TotalFigures';

const SKELETON_CARD_HEIGHTS = [162, 172];

interface RangeSummaryProps {
  summary: ReportSummary | undefined;
  /** True while `summary` is still that of the previous range. */
  isStale: boolean;
}

export function RangeSummary({ summary, isStale }: RangeSummaryProps) {
  const { t } = useTranslation();

  if (!summary) {
    return <Skeleton cardHeights={SKELETON_CARD_HEIGHTS} />;
  }
  if (summary.totals.saleCount === 0) {
    return (
      <Card>
        <Mask isMasked={isStale}>
          <EmptyState
            illustration={<EmptyStateIcon icon="document-text-outline" />}
            title={t('reports.empty.title')}
            message={t('reports.empty.message')}
          />
        </Mask>
      </Card>
    );
  }
  return (
    <>
      <Card>
        <Mask isMasked={isStale}>
          <TotalFigures summary={summary} />
        </Mask>
      </Card>
      <Card>
        <Mask isMasked={isStale}>
          <CategorySubtotals summary={summary} />
        </Mask>
      </Card>
    </>
  );
}
