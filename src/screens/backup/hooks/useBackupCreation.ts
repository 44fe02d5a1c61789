import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../components/toast/showToast';
import { BackupFileError } from '../../../services/backup/backupFileError';
import { shareBackup } from '../../../services/backup/shareBackup';
import { api } from '../../../state/api';
import { useServices } from '../../../state/contexts';
import { useAppStore } from '../../../state/store';
import { useTask } from '../../../state/useTask';

export function useBackupCreation() {
  const { t } = useTranslation();
  const services = useServices();
  const store = useAppStore();
  const { progress, runTask, cancelTask } = useTask();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function createBackup() {
    setErrorMessage(undefined);
    const outcome = await runTask(control => shareBackup(services, control));

    if (outcome.status === 'failed') {
      const { error } = outcome;
      const isTooLarge = error instanceof BackupFileError && error.code === 'tooLarge';
      setErrorMessage(t(isTooLarge ? 'backup.create.tooLarge' : 'backup.create.failed'));
    } else if (outcome.status === 'completed' && outcome.result === 'shared') {
      store.dispatch(api.util.invalidateTags(['Settings']));
      showSuccessToast(t('backup.create.success'));
    }
  }

  return { progress, errorMessage, createBackup, cancelBackup: cancelTask };
}
