import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layout/Flex';
import { ProgressDialog } from '../../../components/overlays/ProgressDialog';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { type FileRejection, useBackupSelection } from '../hooks/useBackupSelection';
import { DelayedDialog } from './DelayedDialog';
import { Notice } from './Notice';

export function RestoreCard({ isPrimary }: { isPrimary: boolean }) {
  const { t } = useTranslation();
  const { progress, isBusy, rejection, selectBackup, cancelValidation } = useBackupSelection();

  return (
    <Card>
      <Row $gap="md">
        <IconCircle icon="arrow-undo" color="blue" />
        <Text role="heading" weight="bold" numberOfLines={2}>
          {t('backup.choose.title')}
        </Text>
      </Row>
      {rejection ? (
        <RejectionNotice {...rejection} />
      ) : (
        <Text size="label" color="textSecondary">
          {t('backup.choose.description')}
        </Text>
      )}
      <Button
        variant={isPrimary ? 'primary' : 'tonal'}
        icon="folder-open-outline"
        label={t('backup.choose.action')}
        isBusy={isBusy}
        onPress={selectBackup}
      />
      {progress !== null && (
        <DelayedDialog>
          <ProgressDialog
            icon="document-text"
            title={t('backup.choose.progress')}
            fraction={progress}
            onCancel={cancelValidation}
          />
        </DelayedDialog>
      )}
    </Card>
  );
}

function RejectionNotice({ code, fileName }: FileRejection) {
  const { t } = useTranslation();
  const title = t(`backup.fileErrors.${code}.title`);
  useAnnouncement(title);

  return (
    <Notice severity="error">
      <Text role="alert" size="label" weight="bold">
        {title}
      </Text>
      <Text size="label">
        {t(`backup.fileErrors.${code}.advice`)} {t('backup.choose.unchanged')}
      </Text>
      {fileName !== '' && (
        <Text size="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
      )}
    </Notice>
  );
}
