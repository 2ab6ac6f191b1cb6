/**
 * A file that is refused as a backup. `code` is `empty`, `csvExport`, `notBackup`, `truncated`,
 * `modified`, `lineOrder`, `invalidRecord`, `fileTooLarge` or `lineTooLong`.
 */
export class BackupFileError extends Error {
  constructor(code, message, cause) {
    super(message, { cause });
    this.name = 'BackupFileError';
    this.code = code;
  }
}
