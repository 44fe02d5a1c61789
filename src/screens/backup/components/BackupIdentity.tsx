import { useTranslation } from 'react-i18next';
import { Fill, Row } from '../../../components/layout/Flex';
import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { LogoImage } from '../../../components/ui/LogoImage';
import { Text } from '../../../components/ui/Text';
import type { BackupHeader } from '../../../domain/backup';
import { getBusinessName } from '../../../domain/profile';
import { useDateTimeFormat } from '../hooks/useDateTimeFormat';

const LOGO_SIZE = 48;

/** Shows whose backup this is, and when it was made. */
export function BackupIdentity({ backup }: { backup: BackupHeader }) {
  const { t } = useTranslation();
  const formatDateTime = useDateTimeFormat();
  const { profile, logoBase64, createdAt } = backup;

  return (
    <Card>
      <Row $gap="md" accessible>
        {logoBase64 ? (
          <LogoImage logoBase64={logoBase64} size={LOGO_SIZE} />
        ) : (
          <IconCircle icon="document-text" color="green" size={LOGO_SIZE} />
        )}
        <Fill>
          <Text weight="bold" numberOfLines={1}>
            {getBusinessName(profile) || t('common.appName')}
          </Text>
          <Text size="caption" color="textSecondary">
            {t('backup.review.madeOn', { dateTime: formatDateTime(createdAt) })}
          </Text>
        </Fill>
      </Row>
    </Card>
  );
}
