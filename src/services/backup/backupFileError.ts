export type BackupFileErrorCode =
  'empty' | 'truncated' | 'unknownFormat' | 'newerVersion' | 'corrupt' | 'tooLarge';

/** A file that cannot be restored. `code` selects the message that the owner sees. */
export class BackupFileError extends Error {
  override name = 'BackupFileError';
  readonly code: BackupFileErrorCode;

  constructor(code: BackupFileErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
