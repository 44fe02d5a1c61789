import { useTranslation } from 'react-i18next';
import { Fill, Row } from '../../../components/layout/Flex';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { type BackupCoverage, isBackupOverdue } from '../../../domain/backup';
import { getDatePart } from '../../../domain/localDate';
import { useFormatter, useSettings, useToday } from '../../../state/contexts';
import { useBackupAge } from '../hooks/useBackupAge';
import { useDateTimeFormat } from '../hooks/useDateTimeFormat';
import { Notice } from './Notice';

export function BackupStatus({ coverage }: { coverage: BackupCoverage }) {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  const { formatDate } = useFormatter();
  const formatDateTime = useDateTimeFormat();
  const backupAge = useBackupAge();
  const isOverdue = isBackupOverdue(coverage, useToday());

  return (
    <>
      <Row $gap="lg">
        {lastBackupAt && !isOverdue ? (
          <IconCircle icon="shield-checkmark" color="green" size={56} />
        ) : (
          <IconCircle icon="shield-half" color={isOverdue ? 'amber' : 'textSecondary'} size={56} />
        )}
        <Fill accessible>
          <Text size="caption" weight="medium" color="textSecondary">
            {t('backup.status.label')}
          </Text>
          <Text size="heading" weight="bold">
            {backupAge ?? t('backup.status.none')}
          </Text>
          {lastBackupAt && (
            <Text size="caption" color="textSecondary">
              {formatDateTime(lastBackupAt)}
            </Text>
          )}
        </Fill>
      </Row>
      {coverage.firstUncoveredChangeAt && (
        <Notice severity={isOverdue ? 'warning' : 'info'}>
          <Text size="label">
            {t('backup.status.salesSince', {
              date: formatDate(getDatePart(coverage.firstUncoveredChangeAt), 'dayMonthYear'),
            })}
          </Text>
        </Notice>
      )}
    </>
  );
}
