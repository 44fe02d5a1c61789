/** A query hook's `selectFromResult` that avoids the render at the start of each refetch. */
export function selectDataOrError<Data>({ data, isError }: { data?: Data; isError: boolean }) {
  return { data, isError };
}
