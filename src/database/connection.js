import { MIGRATIONS } from './migrations.js';

/** Used instead of `withTransactionAsync`, which replaces the error if its ROLLBACK fails too. */
export async function runTransaction(database, task) {
  try {
    await database.execAsync('BEGIN');
    await task();
    await database.execAsync('COMMIT');
  } catch (error) {
    // SQLite rolls back by itself after some errors; ROLLBACK then fails, which is harmless.
    await database.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

/**
 * Configures the connection and migrates the schema. A database with a newer format version is
 * left unmodified, and the promise rejects with `code` "newerVersion".
 */
export async function prepareDatabase(database) {
  const { user_version: version } = await database.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    const message = `user_version ${version} exceeds the supported version ${MIGRATIONS.length}`;
    throw Object.assign(new Error(message), { code: 'newerVersion' });
  }

  await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await runTransaction(database, async () => {
      for (const statement of MIGRATIONS[index]) await database.execAsync(statement);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Sets `code` "corrupt" on SQLITE_CORRUPT and SQLITE_NOTADB, which differ only by message. */
export function classifyError(error) {
  const isCorrupt = /disk image is malformed|file is not a database/.test(error.message);
  if (!isCorrupt) return error;
  return Object.assign(new Error(error.message, { cause: error }), { code: 'corrupt' });
}
