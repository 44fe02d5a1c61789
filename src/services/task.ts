/** Connects a long operation to the screen that shows its progress and can cancel it. */
export interface TaskControl {
  /**
   * Reports progress from 0 to 1, and lets the screen draw and handle taps. Rejects once the task
   * is cancelled, so an operation awaits it between steps and cleans up in `finally`.
   */
  reportProgress(fraction: number): Promise<void>;
}

export class TaskCancelledError extends Error {
  override name = 'TaskCancelledError';
}

export function createTaskControl(
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): TaskControl {
  return {
    async reportProgress(fraction) {
      onProgress(fraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      if (signal.aborted) {
        throw new TaskCancelledError(`task was cancelled at fraction ${fraction}`);
      }
    },
  };
}
