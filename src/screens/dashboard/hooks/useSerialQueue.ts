import { useRef } from 'react';
import { logError } from '../../../services/logError';

export type EnqueueOperation = (operation: () => Promise<void>) => void;

/** Returns a function that starts an operation once all earlier ones have settled. */
export function useSerialQueue(): EnqueueOperation {
  const lastOperationRef = useRef(Promise.resolve());

  return operation => {
    lastOperationRef.current = lastOperationRef.current.then(operation).catch(logError);
  };
}
