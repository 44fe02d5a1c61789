import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { EmptyState, EmptyStateIcon } from '../../../components/ui/EmptyState';
import { Placeholder, Skeleton } from '../../../components/ui/Skeleton';
import type { ReportSummary } from '../../../domain/reportSummary';
import { CategorySubtotals } from './CategorySubtotals';
import { Mask } from './Mask';
import { TotalFigures } from './TotalFigures';

const TOTAL_SKELETON_HEIGHT = 167;
const CATEGORY_SKELETON_HEIGHT = 176;

interface RangeCardProps {
  summary: ReportSummary | undefined;
  /** True while `summary` is still that of the previous range. */
  isStale: boolean;
}

export function TotalCard({ summary, isStale }: RangeCardProps) {
  const { t } = useTranslation();

  if (!summary) {
    return <Skeleton cardHeights={[TOTAL_SKELETON_HEIGHT]} />;
  }
  return (
    <Card>
      <Mask isMasked={isStale}>
        {summary.totals.saleCount > 0 ? (
          <TotalFigures summary={summary} />
        ) : (
          <EmptyState
            illustration={<EmptyStateIcon icon="document-text-outline" />}
            title={t('reports.empty.title')}
            message={t('reports.empty.message')}
          />
        )}
      </Mask>
    </Card>
  );
}

export function CategoryCard({ summary, isStale }: RangeCardProps) {
  if (!summary) {
    return <Placeholder $height={CATEGORY_SKELETON_HEIGHT} />;
  }
  if (summary.totals.saleCount === 0) {
    return null;
  }
  return (
    <Card>
      <Mask isMasked={isStale}>
        <CategorySubtotals summary={summary} />
      </Mask>
    </Card>
  );
}
