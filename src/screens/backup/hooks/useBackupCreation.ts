import { useTranslation } from 'react-i18next';
import { useFileExport } from '../../../components/exports/useFileExport';
import { showSuccessToast } from '../../../components/toast/showToast';
import {
  type BackupFile,
  createBackupFile,
  shareBackupFile,
} from '../../../services/backup/backupFile';
import { BackupFileError } from '../../../services/backup/backupFileError';
import { api } from '../../../state/api';
import { useServices } from '../../../state/contexts';
import { useAppStore } from '../../../state/store';

export function useBackupCreation() {
  const { t } = useTranslation();
  const services = useServices();
  const store = useAppStore();
  const { isExporting, runExport, progressDialog } = useFileExport();

  async function deliverFile(file: BackupFile) {
    if ((await shareBackupFile(services, file)) === 'shared') {
      store.dispatch(api.util.invalidateTags(['Settings']));
      showSuccessToast(t('backup.create.success'));
    }
  }

  function describeError(error: unknown) {
    const isTooLarge = error instanceof BackupFileError && error.code === 'tooLarge';
    return isTooLarge ? t('backup.create.tooLarge') : undefined;
  }

  function createBackup() {
    runExport({
      icon: 'shield-checkmark',
      progressTitle: t('backup.create.progress'),
      failureMessage: t('backup.create.failed'),
      describeError,
      createFile: control => createBackupFile(services, control),
      deliverFile,
    });
  }

  return { isBusy: isExporting, createBackup, progressDialog };
}
