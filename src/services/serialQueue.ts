export type EnqueueOperation = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts an operation once all earlier ones have settled. */
export function createSerialQueue(): EnqueueOperation {
  let lastSettlement: Promise<unknown> = Promise.resolve();

  return function enqueueOperation(operation) {
    const result = lastSettlement.then(operation);
    lastSettlement = Promise.allSettled([result]);
    return result;
  };
}
