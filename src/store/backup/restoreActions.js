import { countNewerVersions, summarizeVersions } from '../../domain/backupComparison.js';
import { catchCorruption } from '../../utils/storageError.js';
import { MAX_FILE_BYTES } from './backupReader.js';
import { ignoreProgress, scaleProgress } from './progress.js';
import { checkBackupFile, loadBackupFile, stageBackupFile } from './stagedBackup.js';
import { keepUndoCopy } from './undoCopies.js';

/** A file is `{ uri, size }`, with `isUndoCopy` if a restore wrote it. */
export function createRestoreActions(services) {
  const { store, repository, backupFiles, logError, reportDamage } = services;
  const { enqueueFileTask, replaceRecords, swapInStagingDatabase } = services;

  /** Resolves to null if the phone's records are damaged, and so cannot be compared. */
  async function readPhoneVersions() {
    if (store.getState().isDamaged) return null;
    return catchCorruption(repository.readClaimVersions(), null, reportDamage);
  }

  async function replaceTables(file, onProgress) {
    const undoUri = await keepUndoCopy(services, scaleProgress(onProgress, 0, 0.5));
    try {
      await loadBackupFile(services, repository, file, scaleProgress(onProgress, 0.5, 1));
    } catch (error) {
      await backupFiles.removeFile(undoUri).catch(logError);
      throw error;
    }
  }

  async function restoreFile(file, onProgress) {
    if (!store.getState().isDamaged) {
      await catchCorruption(replaceTables(file, onProgress), null, reportDamage);
    }
    // Damaged tables can be neither copied nor dropped, so the file itself is kept and replaced.
    if (store.getState().isDamaged) {
      await stageBackupFile(services, file, onProgress);
      await swapInStagingDatabase();
    }
  }

  return {
    /** Resolves to a private copy of the file that the user picks, or to null if none is picked. */
    pickBackupFile: () => enqueueFileTask(() => backupFiles.pickFile(MAX_FILE_BYTES)),

    /**
     * Checks all of `file` and compares it with the phone, without changing anything. Resolves to
     * the inspection that `restoreBackup` takes, whose `phone` is null if its records are damaged.
     */
    inspectBackup: (file, onProgress = ignoreProgress) =>
      enqueueFileTask(async () => {
        const content = await checkBackupFile(services, file, onProgress);
        const { versions, startupData } = content;
        const phoneVersions = await readPhoneVersions();
        return {
          file: { ...file, checksum: content.checksum },
          createdAt: content.createdAt,
          startupData,
          backup: { ...summarizeVersions(versions), settings: startupData.settings },
          phone: phoneVersions && {
            ...summarizeVersions(phoneVersions),
            settings: store.getState().settings,
            newerCount: countNewerVersions(phoneVersions, versions),
            olderCount: countNewerVersions(versions, phoneVersions),
          },
        };
      }),

    /** The new state was read during the inspection, so nothing can fail after the commit. */
    restoreBackup: ({ file, startupData }, onProgress = ignoreProgress) =>
      enqueueFileTask(() => replaceRecords(() => restoreFile(file, onProgress), startupData)),
  };
}
