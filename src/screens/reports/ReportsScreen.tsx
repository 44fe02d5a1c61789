import { useTranslation } from 'react-i18next';
import { ScrollingTabScreen, TabTitle } from '../../components/layout/TabScreen';

export function ReportsScreen() {
  const { t } = useTranslation();

  return (
    <ScrollingTabScreen>
      <TabTitle title={t('common.tabs.Reports')} />
    </ScrollingTabScreen>
  );
}
