import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui/Text';
import type { StagedRestore } from '../../../domain/backup';
import { Notice } from './Notice';

/** States which of the current sales a restore would lose. */
export function LossNotice({
  lostSaleCount,
  editedSaleCount,
}: Pick<StagedRestore, 'lostSaleCount' | 'editedSaleCount'>) {
  const { t } = useTranslation();
  const isLossless = lostSaleCount === 0 && editedSaleCount === 0;

  return (
    <Notice severity={isLossless ? 'success' : 'error'}>
      {(isLossless || lostSaleCount > 0) && (
        <Text size="label" weight="medium">
          {t('backup.review.lostSales', { count: lostSaleCount })}
        </Text>
      )}
      {editedSaleCount > 0 && (
        <Text size="label" weight="medium">
          {t('backup.review.editedSales', { count: editedSaleCount })}
        </Text>
      )}
    </Notice>
  );
}
