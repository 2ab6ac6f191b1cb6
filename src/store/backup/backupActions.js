import { EMPTY_BACKUP_STATE } from '../../domain/backupReminder.js';
import { StorageError } from '../../utils/storageError.js';
import { readChecksum } from './backupReader.js';
import { getBackupFileName, writeBackupFile } from './backupWriter.js';
import { ignoreProgress, scaleProgress } from './progress.js';
import { assertSameChecksum, checkBackupFile } from './stagedBackup.js';

/** A backup is `{ uri, size, checksum, createdAt, changeCount }`, and has passed restore's checks. */
export function createBackupActions(services) {
  const { store, repository, backupFiles, getCurrentTime, logError } = services;
  const { enqueueAction, enqueueFileTask, getChangeCount } = services;

  function writeSnapshot(onProgress) {
    return enqueueAction(async () => {
      const now = getCurrentTime();
      const createdAt = now.toISOString();
      const uri = await backupFiles.createFile('shared', getBackupFileName(now));
      const file = await writeBackupFile(services, { uri, createdAt, onProgress });
      return { ...file, createdAt, changeCount: getChangeCount() };
    });
  }

  async function createBackup(onProgress) {
    // The previous file stays until now, because the app that received it may still be reading.
    await backupFiles.removeFiles('shared');
    try {
      const file = await writeSnapshot(scaleProgress(onProgress, 0, 0.3));
      const { checksum } = await checkBackupFile(services, file, scaleProgress(onProgress, 0.3, 1));
      return { ...file, checksum };
    } catch (error) {
      await backupFiles.removeFiles('shared').catch(logError);
      if (error.code !== 'corrupt' && error.code !== 'invalidRecord') throw error;
      store.setState({ isDamaged: true });
      throw new StorageError(error.message, { code: 'corrupt', cause: error });
    }
  }

  async function copyAndReadBack(backup, directoryUri, onProgress) {
    const savedUri = await backupFiles.saveFile(backup.uri, directoryUri);
    try {
      const copy = await backupFiles.copyToCache(savedUri);
      assertSameChecksum(await readChecksum(services, copy, onProgress), backup.checksum);
    } catch (error) {
      await backupFiles.removeFile(savedUri).catch(logError);
      throw error;
    }
  }

  function updateBackupState(buildState) {
    return enqueueAction(async () => {
      const backupState = buildState(store.getState().backupState);
      await repository.writeBackupState(backupState);
      store.setState({ backupState });
    });
  }

  /** Counts `backup` as the last one. A change made since its snapshot is still in no backup. */
  function recordBackup({ createdAt, changeCount }) {
    return updateBackupState(() => ({
      ...EMPTY_BACKUP_STATE,
      lastBackupAt: createdAt,
      firstChangeAt: changeCount === getChangeCount() ? null : createdAt,
    }));
  }

  return {
    recordBackup,

    /** Resolves to null if the user picks no directory. */
    pickBackupDirectory: () => backupFiles.pickDirectory(),

    /** Resolves to a backup whose copy in `directoryUri` has been read back, and is not recorded. */
    saveBackup: (directoryUri, onProgress = ignoreProgress) =>
      enqueueFileTask(async () => {
        const backup = await createBackup(scaleProgress(onProgress, 0, 0.85));
        try {
          await copyAndReadBack(backup, directoryUri, scaleProgress(onProgress, 0.85, 1));
          return backup;
        } finally {
          await backupFiles.removeFiles('shared').catch(logError);
          await backupFiles.removeFiles('working').catch(logError);
        }
      }),

    /** Resolves to a backup in the cache, for `shareBackup`. */
    prepareBackup: (onProgress = ignoreProgress) => enqueueFileTask(() => createBackup(onProgress)),

    /** Resolves when the share sheet closes, whether or not the file was sent. */
    shareBackup: (backup) => backupFiles.shareFile(backup.uri),

    dismissBackupReminder: () =>
      updateBackupState((backupState) => ({
        ...backupState,
        reminderDismissedAt: getCurrentTime().toISOString(),
      })),
  };
}
