import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showSuccessToast } from '../../../components/toast/showToast';
import { i18nInstances } from '../../../i18n/instances';
import type { BackupSummary } from '../../../domain/backup';
import { discardStagedData } from '../../../services/backup/discardStagedData';
import { logError } from '../../../services/logError';
import { useCommitRestoreMutation } from '../../../state/backupApi';
import { useServices } from '../../../state/contexts';

/** Commits the staged backup on confirmation, and discards it when its screen closes. */
export function useRestoreConfirmation(backup: BackupSummary) {
  const services = useServices();
  const navigation = useNavigation();
  const [commitRestore, { isLoading, isError }] = useCommitRestoreMutation();

  useEffect(
    () => navigation.addListener('beforeRemove', () => discardStagedData(services).catch(logError)),
    [navigation, services],
  );

  async function confirmRestore() {
    const { error } = await commitRestore(backup);
    if (!error) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Dashboard' }));
      showSuccessToast(i18nInstances[backup.settings.language].t('backup.review.success'));
    }
  }

  return { confirmRestore, isRestoring: isLoading, hasFailed: isError };
}
