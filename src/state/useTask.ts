import { useEffect, useRef, useState } from 'react';
import { logError } from '../services/logError';
import { createTaskControl, TaskCancelledError, type TaskControl } from '../services/task';

export type TaskOutcome<Result> =
  | { status: 'completed'; result: Result }
  | { status: 'cancelled' }
  | { status: 'failed'; error: unknown };

/** Runs one long operation at a time. `progress` is from 0 to 1, or `null` while none runs. */
export function useTask() {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  // A task that outlived its screen would open its result above an unrelated one.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask<Result>(
    operation: (control: TaskControl) => Promise<Result>,
  ): Promise<TaskOutcome<Result>> {
    if (controllerRef.current) {
      return { status: 'cancelled' };
    }
    controllerRef.current = new AbortController();
    setProgress(0);
    try {
      const result = await operation(createTaskControl(controllerRef.current.signal, setProgress));
      return { status: 'completed', result };
    } catch (error) {
      if (error instanceof TaskCancelledError) {
        return { status: 'cancelled' };
      }
      logError(error);
      return { status: 'failed', error };
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
