/** Records a handled error for developers. Release builds log nothing: errors can quote sales. */
export function logError(error: unknown): void {
  if (__DEV__) {
    console.info('Handled error:', error);
  }
}
