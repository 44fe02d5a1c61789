import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsTabSelected } from '../../../components/layout/useIsTabSelected';
import { useListCategoriesQuery } from '../../../state/categoryApi';
import { useFormatter } from '../../../state/contexts';
import { SettingsRow } from './SettingsRow';

export function CategoriesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInteger } = useFormatter();
  const { data: categories } = useListCategoriesQuery(undefined, { skip: !useIsTabSelected() });

  return (
    <SettingsRow
      icon="pricetags"
      iconColor="violet"
      title={t('settings.categories.title')}
      value={categories && formatInteger(categories.length)}
      onPress={() => navigation.navigate('Categories')}
    />
  );
}
