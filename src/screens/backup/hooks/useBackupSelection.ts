import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { PickedFile } from '../../../services/appServices';
import {
  BackupFileError,
  type BackupFileErrorCode,
} from '../../../services/backup/backupFileError';
import { stageRestore } from '../../../services/backup/stageRestore';
import { logError } from '../../../services/logError';
import { useServices } from '../../../state/contexts';
import { useTask } from '../../../state/useTask';

export interface FileRejection {
  code: BackupFileErrorCode | 'unreadable';
  fileName: string;
}

/** Lets the owner pick a file, then opens its review or reports why it cannot be restored. */
export function useBackupSelection() {
  const services = useServices();
  const navigation = useNavigation();
  const { progress, runTask, cancelTask } = useTask();
  const [isBusy, setIsBusy] = useState(false);
  const [rejection, setRejection] = useState<FileRejection | null>(null);

  async function reviewFile(file: PickedFile) {
    const outcome = await runTask(control => stageRestore(services, file, control));
    if (outcome.status === 'completed') {
      navigation.navigate('Restore', outcome.result);
    } else if (outcome.status === 'failed') {
      const code = outcome.error instanceof BackupFileError ? outcome.error.code : 'unreadable';
      setRejection({ code, fileName: file.fileName });
    }
  }

  async function selectBackup() {
    setRejection(null);
    setIsBusy(true);
    try {
      const file = await services.filePicker.pickFile();
      if (file) {
        await reviewFile(file);
      }
    } catch (error) {
      logError(error);
      setRejection({ code: 'unreadable', fileName: '' });
    } finally {
      setIsBusy(false);
    }
  }

  return { progress, isBusy, rejection, selectBackup, cancelValidation: cancelTask };
}
