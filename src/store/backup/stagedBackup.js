// Checks a backup by loading it into a staging database, which leaves the live one untouched.
import { EMPTY_BACKUP_STATE } from '../../domain/backupReminder.js';
import { checkAllRecords, readStartupData } from '../validatedReads.js';
import { BackupFileError } from './backupFileError.js';
import { openBackupFile, readChecksum } from './backupReader.js';
import { ignoreProgress, scaleProgress } from './progress.js';

export function assertSameChecksum(checksum, expectedChecksum) {
  if (checksum !== expectedChecksum) {
    throw new BackupFileError('modified', `Checksum ${checksum} is not ${expectedChecksum}`);
  }
}

/**
 * Replaces the tables of `repository` with those of `file`, in one transaction that commits only if
 * the file is whole. Resolves to `{ createdAt, checksum }`. A `file.checksum` must be matched.
 */
export async function loadBackupFile(services, repository, file, onProgress) {
  const { formatVersion, createdAt, readChunks } = await openBackupFile(services, file, onProgress);
  let checksum;

  async function writeChunks(insertChunk) {
    checksum = await readChunks(insertChunk);
    assertSameChecksum(checksum, file.checksum ?? checksum);
  }

  // An undo copy never left the phone, so the records that it restores are in no backup.
  const backupState = file.isUndoCopy ? null : { ...EMPTY_BACKUP_STATE, lastBackupAt: createdAt };
  await repository.importTables({ formatVersion, writeChunks }, backupState);
  return { createdAt, checksum };
}

/**
 * Leaves the checked content of `file` in the staging database. Resolves to its `createdAt`,
 * `checksum`, claim `versions` and `startupData`.
 */
export function stageBackupFile(services, file, onProgress) {
  return services.databaseFiles.buildStagingDatabase(async (repository) => {
    try {
      const onLoadProgress = scaleProgress(onProgress, 0, 0.6);
      const loadResult = await loadBackupFile(services, repository, file, onLoadProgress);
      await checkAllRecords(repository, scaleProgress(onProgress, 0.6, 1));
      return {
        ...loadResult,
        versions: await repository.readClaimVersions(),
        startupData: await readStartupData(repository, services.logError),
      };
    } catch (error) {
      if (error.code !== 'constraint' && error.code !== 'corrupt') throw error;
      // A changed byte can break a constraint before the trailer is reached, and is the real cause.
      if (error.code === 'constraint') await readChecksum(services, file, ignoreProgress);
      throw new BackupFileError('invalidRecord', error.message, error);
    }
  });
}

/** As stageBackupFile, but removes the staging database afterwards. */
export async function checkBackupFile(services, file, onProgress) {
  try {
    return await stageBackupFile(services, file, onProgress);
  } finally {
    await services.databaseFiles.removeStagingDatabase();
  }
}
