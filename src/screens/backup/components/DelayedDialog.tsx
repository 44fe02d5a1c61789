import { type PropsWithChildren, useEffect, useState } from 'react';
import { PROGRESS_DIALOG_DELAY_MS } from '../../../components/exports/useFileExport';

/** Mounts a progress dialog after a delay, so that it does not flash for a small backup. */
export function DelayedDialog({ children }: PropsWithChildren) {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), PROGRESS_DIALOG_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? children : null;
}
