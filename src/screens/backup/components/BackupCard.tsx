import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { BackupCoverage } from '../../../domain/backup';
import { useBackupCreation } from '../hooks/useBackupCreation';
import { BackupStatus } from './BackupStatus';

export function BackupCard({ coverage }: { coverage: BackupCoverage }) {
  const { t } = useTranslation();
  const { isBusy, createBackup, progressDialog } = useBackupCreation();

  return (
    <Card>
      <BackupStatus coverage={coverage} />
      <Text size="label" color="textSecondary">
        {t(coverage.hasSales ? 'backup.create.description' : 'backup.status.noSales')}
      </Text>
      {coverage.hasSales && (
        <Button
          icon="share-outline"
          label={t('backup.create.action')}
          isBusy={isBusy}
          onPress={createBackup}
        />
      )}
      {progressDialog}
    </Card>
  );
}
