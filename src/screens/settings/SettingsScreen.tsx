import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { ScrollingTabScreen, TabTitle } from '../../components/layout/TabScreen';
import { RowGroup } from '../../components/ui/RowGroup';
import { Text } from '../../components/ui/Text';
import { BackupRow } from '../backup/components/BackupRow';
import { AppearanceRow } from './components/AppearanceRow';
import { CategoriesRow } from './components/CategoriesRow';
import { ExportAllSalesRow } from './components/ExportAllSalesRow';
import { LanguageRow } from './components/LanguageRow';
import { ProfileCard } from './components/ProfileCard';
import { SettingsSection } from './components/SettingsSection';
import { CurrencyRow } from './currency/CurrencyRow';
import { DeleteAllRow } from './deleteAll/DeleteAllRow';
import { ReminderRow } from './reminder/ReminderRow';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <ScrollingTabScreen>
      <TabTitle title={t('common.tabs.Settings')} />
      <ProfileCard />
      <SettingsSection title={t('settings.preferences')}>
        <RowGroup>
          <CurrencyRow />
          <LanguageRow />
          <AppearanceRow />
          <ReminderRow />
        </RowGroup>
      </SettingsSection>
      <SettingsSection title={t('settings.yourData')}>
        <RowGroup>
          <CategoriesRow />
          <BackupRow />
          <ExportAllSalesRow />
        </RowGroup>
      </SettingsSection>
      <RowGroup>
        <DeleteAllRow />
      </RowGroup>
      <Text size="caption" color="textSecondary" align="center">
        {t('common.appName')} {version}
      </Text>
    </ScrollingTabScreen>
  );
}
