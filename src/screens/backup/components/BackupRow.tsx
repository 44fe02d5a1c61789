import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isBackupOverdue } from '../../../domain/backup';
import { useGetBackupCoverageQuery } from '../../../state/backupApi';
import { useToday } from '../../../state/contexts';
import { SettingsRow } from '../../settings/components/SettingsRow';
import { useBackupAge } from '../hooks/useBackupAge';

export function BackupRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const backupAge = useBackupAge();
  const ageLabel = backupAge ?? t('backup.age.never');
  const { data: coverage } = useGetBackupCoverageQuery();
  const rowProps = { title: t('backup.title'), onPress: () => navigation.navigate('Backup') };

  if (coverage && isBackupOverdue(coverage, today)) {
    const subtitle = `${ageLabel} · ${t('backup.overdue')}`;
    return (
      <SettingsRow
        {...rowProps}
        icon="warning"
        iconColor="amber"
        titleColor="amber"
        subtitle={subtitle}
      />
    );
  }
  if (backupAge === null) {
    return (
      <SettingsRow {...rowProps} icon="shield-half" iconColor="textSecondary" value={ageLabel} />
    );
  }
  return <SettingsRow {...rowProps} icon="shield-checkmark" iconColor="green" value={ageLabel} />;
}
