import { useTranslation } from 'react-i18next';
import { BrandHeader } from '../../components/layout/BrandHeader';
import { StackScreen } from '../../components/layout/StackScreen';
import { ErrorState } from '../../components/ui/ErrorState';
import { Skeleton } from '../../components/ui/Skeleton';
import { useGetBackupCoverageQuery } from '../../state/backupApi';
import { BackupCard } from './components/BackupCard';
import { RestoreCard } from './components/RestoreCard';

const SKELETON_CARD_HEIGHTS = [300, 200];

export function BackupScreen() {
  const { t } = useTranslation();

  return (
    <StackScreen header={<BrandHeader title={t('backup.title')} />}>
      <BackupCards />
    </StackScreen>
  );
}

function BackupCards() {
  const { data: coverage, isError, refetch } = useGetBackupCoverageQuery();

  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (!coverage) {
    return <Skeleton cardHeights={SKELETON_CARD_HEIGHTS} />;
  }
  return (
    <>
      <BackupCard coverage={coverage} />
      <RestoreCard isPrimary={!coverage.hasSales} />
    </>
  );
}
