// A stand-in for the directory of database files. The browser's SQLite cannot list or rename its
// files, so an index in localStorage maps each name to a stored file.
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { downloadFile } from './browserSharing.js';

/**
 * In a browser, `runAsync` replaces SQLite's error with "Error finalizing statement". This restores
 * the message that a phone gives, from which the app tells a broken constraint from a failed write.
 */
function preserveWriteErrors(database) {
  database.runAsync = async (sql, parameters = []) => {
    const statement = await database.prepareAsync(sql);
    const [execution] = await Promise.allSettled([statement.executeAsync(parameters)]);
    const [finalization] = await Promise.allSettled([statement.finalizeAsync()]);
    const error = execution.reason ?? finalization.reason;
    if (error) throw error;
  };
}

/** Each `sample` has its own directory, which is filled once and keeps later edits. */
export function createBrowserDatabaseDirectory(sample) {
  const indexKey = `databases:${sample?.name ?? 'own'}`;
  let shouldFill = sample !== null && localStorage.getItem(indexKey) === null;
  const storedNames = JSON.parse(localStorage.getItem(indexKey)) ?? {};
  const saveIndex = () => localStorage.setItem(indexKey, JSON.stringify(storedNames));

  async function openDatabase(name) {
    storedNames[name] ??= `${randomUUID()}.db`;
    const database = await openDatabaseAsync(storedNames[name], { useNewConnection: true });
    preserveWriteErrors(database);
    if (shouldFill) await sample.fillDatabase(database);
    shouldFill = false;
    saveIndex();
    return database;
  }

  return {
    openDatabase,
    listFileNames: async () => Object.keys(storedNames),

    async moveFile(name, newName) {
      storedNames[newName] = storedNames[name];
      delete storedNames[name];
      saveIndex();
    },

    async removeFile(name) {
      await deleteDatabaseAsync(storedNames[name]);
      delete storedNames[name];
      saveIndex();
    },

    async shareFile(name) {
      const database = await openDatabase(name);
      downloadFile(new File([await database.serializeAsync()], name));
      await database.closeAsync();
    },
  };
}
