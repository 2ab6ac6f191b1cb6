import { BackupFileError } from '../../store/backup/backupFileError.js';
import { StorageError } from '../../utils/storageError.js';

const BACKUP_NAME_HINT = 'A backup’s name starts with “dockslip-backup”.';
const OTHER_COPY_HINT = 'Try another copy of it, or an earlier backup.';

const REFUSAL_BY_CODE = {
  empty: {
    title: 'This file is empty',
    message: 'It may not have finished downloading. Download it again, or choose another file.',
  },
  csvExport: {
    title: 'This is a CSV export',
    message: `An export is for spreadsheets and can’t be restored. ${BACKUP_NAME_HINT}`,
  },
  notBackup: {
    title: 'This is not a Dockslip backup',
    message: `${BACKUP_NAME_HINT} If yours is in a ZIP file, unzip it first.`,
  },
  truncated: {
    title: 'This backup is cut off',
    message: 'Its end is missing. Download or copy it again, then choose the new copy.',
  },
  modified: {
    title: 'This backup has been changed',
    message: `It was edited or damaged after it was saved. ${OTHER_COPY_HINT}`,
  },
  lineOrder: {
    title: 'This backup is out of order',
    message: `A part of it is missing, repeated or in the wrong place. ${OTHER_COPY_HINT}`,
  },
  invalidRecord: {
    title: 'This backup holds an invalid record',
    message: 'It has a value that Dockslip can’t use. Try an earlier backup.',
  },
  newerVersion: {
    title: 'This backup is from a newer Dockslip',
    message: 'Update the app, then restore it.',
  },
  fileTooLarge: {
    title: 'This file is too large',
    message: `Dockslip restores files of up to 500 MB. ${BACKUP_NAME_HINT}`,
  },
  lineTooLong: {
    title: 'A part of this file is too large',
    message: `Dockslip never writes a line over 16 MB. ${OTHER_COPY_HINT}`,
  },
};

const CAUSE_BY_STORAGE_CODE = {
  diskFull: 'The storage is full. Free some space, then try again.',
  corrupt: 'Some records on this phone are damaged.',
};

/** Returns `{ title, message }` if `error` refuses the picked file itself, and otherwise undefined. */
export function describeRefusal(error) {
  return REFUSAL_BY_CODE[error.code];
}

/** Tells a storage failure from a programming error. */
export function describeCause(error) {
  if (error instanceof BackupFileError) return 'The file didn’t read back whole. Try again.';
  if (!(error instanceof StorageError)) return 'Something went wrong in Dockslip.';
  return CAUSE_BY_STORAGE_CODE[error.code] ?? 'A file couldn’t be read or written. Try again.';
}

export function describeFailure(outcomeText, error) {
  return `${outcomeText} ${describeCause(error)}`;
}
