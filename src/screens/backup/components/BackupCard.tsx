import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/forms/InlineError';
import { ProgressDialog } from '../../../components/overlays/ProgressDialog';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { BackupCoverage } from '../../../domain/backup';
import { useBackupCreation } from '../hooks/useBackupCreation';
import { BackupStatus } from './BackupStatus';

export function BackupCard({ coverage }: { coverage: BackupCoverage }) {
  const { t } = useTranslation();
  const { progress, errorMessage, createBackup, cancelBackup } = useBackupCreation();

  return (
    <Card>
      <BackupStatus coverage={coverage} />
      <Text size="label" color="textSecondary">
        {t(coverage.hasSales ? 'backup.create.description' : 'backup.status.noSales')}
      </Text>
      <InlineError message={errorMessage} />
      {coverage.hasSales && (
        <Button icon="share-outline" label={t('backup.create.action')} onPress={createBackup} />
      )}
      {progress !== null && (
        <ProgressDialog
          icon="shield-checkmark"
          title={t('backup.create.progress')}
          fraction={progress}
          onCancel={cancelBackup}
        />
      )}
    </Card>
  );
}
