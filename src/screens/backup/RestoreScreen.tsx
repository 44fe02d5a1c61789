import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { InlineError } from '../../components/forms/InlineError';
import { BrandHeader } from '../../components/layout/BrandHeader';
import { StackScreen } from '../../components/layout/StackScreen';
import { Dialog } from '../../components/overlays/Dialog';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import type { StackRouteProps } from '../../types/navigation';
import { BackupIdentity } from './components/BackupIdentity';
import { DelayedDialog } from './components/DelayedDialog';
import { LossNotice } from './components/LossNotice';
import { OverviewComparison } from './components/OverviewComparison';
import { useRestoreConfirmation } from './hooks/useRestoreConfirmation';

/** Shows a staged backup beside the data that it would replace, and asks. */
export function RestoreScreen({ route }: StackRouteProps<'Restore'>) {
  const { t } = useTranslation();
  const { backup, currentOverview, ...lossCounts } = route.params;
  const { confirmRestore, isRestoring, hasFailed } = useRestoreConfirmation(backup);
  const hasCurrentSales = currentOverview.saleCount > 0;

  const footer = (
    <>
      <InlineError message={hasFailed ? t('backup.review.failed') : undefined} />
      <Button
        variant={hasCurrentSales ? 'danger' : 'primary'}
        label={t(hasCurrentSales ? 'backup.review.replace' : 'backup.review.restore')}
        isBusy={isRestoring}
        onPress={confirmRestore}
      />
    </>
  );

  return (
    <StackScreen header={<BrandHeader title={t('backup.review.title')} />} footer={footer}>
      <BackupIdentity backup={backup} />
      {hasCurrentSales && <LossNotice {...lossCounts} />}
      <OverviewComparison backup={backup} currentOverview={currentOverview} />
      <Text size="label" color="textSecondary" align="center">
        {t('backup.review.consequence')}
      </Text>
      {isRestoring && (
        <DelayedDialog>
          <RestoringDialog />
        </DelayedDialog>
      )}
    </StackScreen>
  );
}

/** The transaction cannot be interrupted, so the dialog ignores Android's back button. */
function RestoringDialog() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Dialog
      icon="arrow-undo"
      title={t('backup.review.progress')}
      message={t('backup.review.progressMessage')}
      onClose={() => {}}
    >
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </Dialog>
  );
}
