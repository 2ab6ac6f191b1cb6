import { countNewerVersions, summarizeVersions } from '../../domain/backupComparison.js';
import { catchCorruption } from '../../utils/storageError.js';
import { checkAllRecords } from '../validatedReads.js';
import { MAX_FILE_BYTES } from './backupReader.js';
import { ignoreProgress, scaleProgress } from './progress.js';
import { checkBackupFile, loadBackupFile, stageBackupFile } from './stagedBackup.js';
import { keepUndoCopy } from './undoCopies.js';

/** A file is `{ uri, size }`, with `isUndoCopy` if a restore wrote it. */
export function createRestoreActions(services) {
  const { store, repository, backupFiles, logError, reportDamage } = services;
  const { enqueueFileTask, replaceRecords, swapInStagingDatabase } = services;

  async function readCheckedVersions(onProgress) {
    await repository.checkIntegrity();
    await checkAllRecords(repository, onProgress);
    return repository.readClaimVersions();
  }

  /** Resolves to null if the phone's records are damaged, so that no undo copy of them is promised. */
  async function readPhoneVersions(onProgress) {
    if (store.getState().isDamaged) return null;
    return catchCorruption(readCheckedVersions(onProgress), null, reportDamage);
  }

  async function replaceTables(file, onProgress) {
    const undoUri = await keepUndoCopy(services, scaleProgress(onProgress, 0, 0.4));
    try {
      await loadBackupFile(services, repository, file, scaleProgress(onProgress, 0.4, 1));
    } catch (error) {
      await backupFiles.removeFile(undoUri).catch(logError);
      throw error;
    }
  }

  /** Damaged tables can be neither copied nor dropped, so the file itself is kept and replaced. */
  async function replaceDamagedFile(file, onProgress) {
    await stageBackupFile(services, file, onProgress);
    await swapInStagingDatabase();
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
        const content = await checkBackupFile(services, file, scaleProgress(onProgress, 0, 0.7));
        const { versions, startupData } = content;
        const phoneVersions = await readPhoneVersions(scaleProgress(onProgress, 0.7, 1));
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
    restoreBackup({ file, phone, startupData }, onProgress = ignoreProgress) {
      const restoreFile = phone ? replaceTables : replaceDamagedFile;
      return enqueueFileTask(() =>
        replaceRecords(() => restoreFile(file, onProgress), startupData),
      );
    },
  };
}
