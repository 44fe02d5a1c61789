import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { ScrollingTabScreen, TabTitle } from '../../components/layout/TabScreen';
import { RowGroup } from '../../components/ui/RowGroup';
import { Text } from '../../components/ui/Text';
import { BackupRow } from '../backup/components/BackupRow';
import { CategoriesRow } from './components/CategoriesRow';
import { ProfileCard } from './components/ProfileCard';
import { SettingsSection } from './components/SettingsSection';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <ScrollingTabScreen>
      <TabTitle title={t('common.tabs.Settings')} />
      <ProfileCard />
      <SettingsSection title={t('settings.yourData')}>
        <RowGroup>
          <CategoriesRow />
          <BackupRow />
        </RowGroup>
      </SettingsSection>
      <Text size="caption" color="textSecondary" align="center">
        {t('common.appName')} {version}
      </Text>
    </ScrollingTabScreen>
  );
}
