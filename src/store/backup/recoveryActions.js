import { checkAllRecords, readStartupData } from '../validatedReads.js';
import { ignoreProgress } from './progress.js';
import { salvageRecords } from './recovery.js';

export function createRecoveryActions(services) {
  const { store, databaseFiles, logError } = services;
  const { enqueueFileTask, replaceRecords, swapInStagingDatabase } = services;

  /** Checks the staging database and swaps it in, after `changeStaging(staging)`. */
  async function adoptStagingDatabase(changeStaging, onProgress) {
    const startupData = await databaseFiles.openStagingDatabase(async (staging) => {
      await changeStaging(staging);
      await checkAllRecords(staging, onProgress);
      return readStartupData(staging, logError);
    });
    await replaceRecords(swapInStagingDatabase, startupData);
  }

  return {
    /** Shows the recovery screen. */
    openRecovery() {
      store.setState((state) => ({
        isDamaged: true,
        recoveryRequestCount: state.recoveryRequestCount + 1,
      }));
    },

    /** Resolves to the report that `keepRecoveredRecords` takes. The live file is only read. */
    findRecoverableRecords: (onProgress = ignoreProgress) =>
      enqueueFileTask(() =>
        databaseFiles.buildStagingDatabase((staging) =>
          salvageRecords(services, staging, onProgress),
        ),
      ),

    /** `droppedClaims` are those of the report's incomplete claims that the user does not keep. */
    keepRecoveredRecords: (droppedClaims, onProgress = ignoreProgress) =>
      enqueueFileTask(() =>
        adoptStagingDatabase(async (staging) => {
          for (const { id } of droppedClaims) await staging.deleteClaim(id);
        }, onProgress),
      ),

    startWithNoClaims: () =>
      enqueueFileTask(async () => {
        await databaseFiles.removeStagingDatabase();
        await adoptStagingDatabase(() => {}, ignoreProgress);
      }),

    /** Without `name`, shares the file that is still in use. */
    shareDamagedFile: (name) => databaseFiles.shareDamagedFile(name),
  };
}
