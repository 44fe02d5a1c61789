import { useState } from 'react';
import type { TaskControl } from '../../services/task';
import { useTask } from '../../state/useTask';
import { ProgressDialog } from '../overlays/ProgressDialog';
import { showErrorToast } from '../toast/showToast';
import type { IconName } from '../ui/Icon';

/** A shorter export shows only its button's spinner. */
export const PROGRESS_DIALOG_DELAY_MS = 600;

export interface FileExport<File> {
  icon: IconName;
  progressTitle: string;
  failureMessage: string;
  /** Returns a message that replaces `failureMessage`, for an error whose cause is known. */
  describeError?(error: unknown): string | undefined;
  createFile(control: TaskControl): Promise<File>;
  /** Opens the share sheet or the print dialog. */
  deliverFile(file: File): Promise<unknown>;
}

/** Runs one export at a time. The caller renders `progressDialog`. */
export function useFileExport() {
  const { progress, runTask, cancelTask } = useTask();
  const [dialogContent, setDialogContent] = useState<{ icon: IconName; title: string } | null>(
    null,
  );

  async function runExport<File>(fileExport: FileExport<File>): Promise<void> {
    const { icon, progressTitle, failureMessage, createFile, deliverFile } = fileExport;

    const outcome = await runTask(async control => {
      setDialogContent(null);
      const timer = setTimeout(
        () => setDialogContent({ icon, title: progressTitle }),
        PROGRESS_DIALOG_DELAY_MS,
      );
      const file = await createFile(control).finally(() => clearTimeout(timer));
      await control.reportProgress(1);
      // Part of the task, because on iOS closing the dialog would close a share sheet above it.
      await deliverFile(file);
    });

    if (outcome.status === 'failed') {
      showErrorToast(fileExport.describeError?.(outcome.error) ?? failureMessage);
    }
  }

  function cancelExport() {
    cancelTask();
    setDialogContent(null);
  }

  const progressDialog = progress !== null && dialogContent && (
    <ProgressDialog {...dialogContent} fraction={progress} onCancel={cancelExport} />
  );
  return { isExporting: progress !== null, runExport, progressDialog };
}
