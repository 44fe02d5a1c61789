import { useTranslation } from 'react-i18next';
import { BrandHeader } from '../../../components/layout/BrandHeader';
import { StackScreen } from '../../../components/layout/StackScreen';

export function ProfileScreen() {
  const { t } = useTranslation();
  return <StackScreen header={<BrandHeader title={t('settings.profile.title')} />} />;
}
