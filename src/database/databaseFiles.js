import { createSqliteRepository } from './sqliteRepository.js';

const LIVE_NAME = 'dockslip.db';
const STAGING_NAME = 'dockslip-staging.db';
// A staging database that is complete and checked, in the middle of a swap.
const REPLACEMENT_NAME = 'dockslip-replacement.db';
const DAMAGED_NAME_PATTERN = /^dockslip-damaged-(\d+)\.db$/;
const JOURNAL_SUFFIX = '-journal';

/**
 * Manages the live database file, a staging one and the damaged ones that recovery has replaced.
 * `directory` is the platform's: `{ openDatabase, listFileNames, moveFile, removeFile, shareFile }`.
 */
export function createDatabaseFiles(directory) {
  /** The journal comes first: one left behind would be applied to the next file of that name. */
  async function listSuffixes(name) {
    const fileNames = await directory.listFileNames();
    return [JOURNAL_SUFFIX, ''].filter((suffix) => fileNames.includes(name + suffix));
  }

  async function moveDatabase(name, newName) {
    for (const suffix of await listSuffixes(name)) {
      await directory.moveFile(name + suffix, newName + suffix);
    }
  }

  async function removeDatabase(name) {
    for (const suffix of await listSuffixes(name)) await directory.removeFile(name + suffix);
  }

  async function listDamagedFiles() {
    return (await directory.listFileNames())
      .map((name) => DAMAGED_NAME_PATTERN.exec(name))
      .filter(Boolean)
      .map(([name, time]) => ({ name, createdAt: new Date(Number(time)).toISOString() }));
  }

  /** Resolves to the result of `task(repository)` on the staging database, and closes it. */
  async function openStagingDatabase(task) {
    const repository = createSqliteRepository(() => directory.openDatabase(STAGING_NAME));
    try {
      return await task(repository);
    } finally {
      await repository.closeDatabase();
    }
  }

  return {
    /** A swap that was killed is completed if it had moved the live file, and dropped if not. */
    async openLiveDatabase() {
      if ((await directory.listFileNames()).includes(LIVE_NAME)) {
        await removeDatabase(REPLACEMENT_NAME);
      } else {
        await moveDatabase(REPLACEMENT_NAME, LIVE_NAME);
      }
      return directory.openDatabase(LIVE_NAME);
    },

    openStagingDatabase,

    /** As openStagingDatabase, on a new and empty one. */
    async buildStagingDatabase(task) {
      await removeDatabase(STAGING_NAME);
      return openStagingDatabase(task);
    },

    /** Makes the staging database the live one, which must be closed and is kept as damaged. */
    async swapInStagingDatabase(now) {
      const damagedName = `dockslip-damaged-${now.getTime()}.db`;
      await removeDatabase(REPLACEMENT_NAME);
      await directory.moveFile(STAGING_NAME, REPLACEMENT_NAME);
      try {
        await moveDatabase(LIVE_NAME, damagedName);
        await directory.moveFile(REPLACEMENT_NAME, LIVE_NAME);
      } catch (error) {
        await moveDatabase(damagedName, LIVE_NAME);
        await directory.moveFile(REPLACEMENT_NAME, STAGING_NAME);
        throw error;
      }
    },

    removeStagingDatabase: () => removeDatabase(STAGING_NAME),

    async removeLiveDatabase() {
      await removeDatabase(REPLACEMENT_NAME);
      await removeDatabase(LIVE_NAME);
    },

    listDamagedFiles,

    /** Without `name`, shares the live file. */
    shareDamagedFile: (name = LIVE_NAME) => directory.shareFile(name),

    /** Removes every file but the live database and its journal. */
    async removeOtherDatabases() {
      for (const name of await directory.listFileNames()) {
        if (!name.startsWith(LIVE_NAME)) await directory.removeFile(name);
      }
    },
  };
}
