// The files beside the live database. Each holds users' text, so none outlives its purpose.
import { pruneUndoCopies } from './undoCopies.js';

export function createFileActions(services) {
  const { exportFiles, backupFiles, databaseFiles, enqueueFileTask, logError } = services;

  return {
    /** Resolves to the files that restores and recoveries have kept. */
    listKeptFiles: () =>
      enqueueFileTask(async () => ({
        undoCopies: await pruneUndoCopies(services),
        damagedFiles: await databaseFiles.listDamagedFiles(),
      })),

    /**
     * Removes the picked file, the staging database and the expired undo copies. It never rejects:
     * the next call removes whatever is left.
     */
    removeUnusedFiles: () =>
      enqueueFileTask(async () => {
        await backupFiles.removeFiles('working');
        await databaseFiles.removeStagingDatabase();
        await pruneUndoCopies(services);
      }).catch(logError),

    deleteAllFiles: () =>
      enqueueFileTask(async () => {
        await exportFiles.removeFiles();
        for (const area of ['shared', 'working', 'undo']) await backupFiles.removeFiles(area);
        await databaseFiles.removeOtherDatabases();
      }),
  };
}
