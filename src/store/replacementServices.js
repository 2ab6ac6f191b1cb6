// The ways in which all records are replaced at once.
import { buildReplacementPatch } from './state.js';

export function createReplacementServices(services) {
  const { store, repository, databaseFiles, getCurrentTime, logError } = services;

  /** Runs `replaceStoredRecords`, then replaces the whole state with `startupData`, or with none. */
  function replaceRecords(replaceStoredRecords, startupData) {
    return services.enqueueAction(async () => {
      await replaceStoredRecords();
      services.cancelUnsavedClaimWrite();
      store.setState((state) => buildReplacementPatch(state, startupData));
    });
  }

  function swapInStagingDatabase() {
    return repository.closeDatabase(() => databaseFiles.swapInStagingDatabase(getCurrentTime()));
  }

  /** A failed VACUUM leaves no text: secure_delete has zeroed the pages of the dropped tables. */
  function handleVacuumError(error) {
    if (error.code === 'corrupt') throw error;
    logError(error);
  }

  async function deleteStoredRecords() {
    try {
      await repository.deleteAllData();
      await repository.vacuumDatabase().catch(handleVacuumError);
    } catch (error) {
      if (error.code !== 'corrupt') throw error;
      logError(error);
      await repository.closeDatabase(() => databaseFiles.removeLiveDatabase());
    }
  }

  function deleteAllData() {
    services.cancelUnsavedClaimWrite();
    return replaceRecords(deleteStoredRecords);
  }

  return { replaceRecords, swapInStagingDatabase, deleteAllData };
}
