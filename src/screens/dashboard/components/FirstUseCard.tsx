import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { TextButton } from '../../../components/ui/TextButton';
import { ReceiptIllustration } from './ReceiptIllustration';

export function FirstUseCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <EmptyState
        illustration={<ReceiptIllustration />}
        title={t('dashboard.firstUse.title')}
        message={t('dashboard.firstUse.message')}
      >
        <Button
          icon="add"
          label={t('dashboard.firstUse.action')}
          onPress={() => navigation.navigate('SaleForm')}
        />
        <TextButton
          label={t('backup.firstUseLink')}
          color="textSecondary"
          onPress={() => navigation.navigate('Backup')}
        />
      </EmptyState>
    </Card>
  );
}
