import { StorageError } from '../utils/storageError.js';
import { MIGRATIONS } from './migrations.js';

/** Used instead of `withTransactionAsync`, which replaces the error if its ROLLBACK fails too. */
export async function runTransaction(database, task) {
  try {
    await database.execAsync('BEGIN');
    await task();
    await database.execAsync('COMMIT');
  } catch (error) {
    // SQLite rolls back by itself after some errors, and ROLLBACK then fails too.
    await database.execAsync('ROLLBACK').catch((rollbackError) => {
      error.rollbackError = rollbackError;
    });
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
    throw new StorageError(message, { code: 'newerVersion' });
  }

  await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await runTransaction(database, async () => {
      for (const statement of MIGRATIONS[index]) await database.execAsync(statement);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

// expo-sqlite reports SQLite's result codes only through the message.
const PATTERN_BY_ERROR_CODE = {
  corrupt: /disk image is malformed|file is not a database/,
  diskFull: /disk is full/,
};

/** Rejects with a StorageError if `callDriver` fails. */
async function convertDriverError(callDriver) {
  try {
    return await callDriver();
  } catch (cause) {
    const code = Object.keys(PATTERN_BY_ERROR_CODE).find((key) =>
      PATTERN_BY_ERROR_CODE[key].test(cause.message),
    );
    throw new StorageError(cause.message, { code, cause });
  }
}

/** Resolves to the connection of `openDatabase`, with methods that reject with a StorageError. */
export async function openConnection(openDatabase) {
  const database = await convertDriverError(openDatabase);
  const wrapMethod = (name) => [
    name,
    (...args) => convertDriverError(() => database[name](...args)),
  ];
  return Object.fromEntries(
    ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'].map(wrapMethod),
  );
}
