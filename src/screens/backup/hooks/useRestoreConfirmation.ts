import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { showSuccessToast } from '../../../components/toast/showToast';
import type { BackupSummary } from '../../../domain/backup';
import { i18nInstances } from '../../../i18n/instances';
import { discardStagedData } from '../../../services/backup/discardStagedData';
import { logError } from '../../../services/logError';
import { useCommitRestoreMutation } from '../../../state/backupApi';
import { useServices, useSettings } from '../../../state/contexts';
import { useReminder } from '../../../state/ReminderProvider';

/** Commits the staged backup on confirmation, and discards it when its screen closes. */
export function useRestoreConfirmation(backup: BackupSummary) {
  const services = useServices();
  const navigation = useNavigation();
  const { reminderPermissionRequested } = useSettings();
  const reminder = useReminder();
  const [commitRestore, { isLoading, isError }] = useCommitRestoreMutation();
  // A second tap, or Back, can arrive before the progress dialog covers the screen.
  const isCommittingRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (isCommittingRef.current) {
          event.preventDefault();
        } else {
          discardStagedData(services).catch(logError);
        }
      }),
    [navigation, services],
  );

  async function confirmRestore() {
    if (isCommittingRef.current) {
      return;
    }
    isCommittingRef.current = true;
    const { error } = await commitRestore(backup);
    isCommittingRef.current = false;
    if (error) {
      return;
    }

    showSuccessToast(i18nInstances[backup.settings.language].t('backup.review.success'));
    // A new route remounts the tabs, whose periods and search text belong to the replaced data.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    // On a new phone, the restored reminder needs a permission that was never requested.
    if (backup.settings.reminderEnabled && !reminderPermissionRequested) {
      await reminder.setEnabled(true).catch(logError);
    }
  }

  return { confirmRestore, isRestoring: isLoading, hasFailed: isError };
}
