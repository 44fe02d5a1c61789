/** Wraps a native call that reports a cancellation by rejecting with `cancellationCode`. */
export function resolveNullOnCancellation<Result>(
  call: Promise<Result>,
  cancellationCode: string,
): Promise<Result | null> {
  return call.catch((error: { code?: string }) => {
    if (error.code === cancellationCode) {
      return null;
    }
    throw error;
  });
}
