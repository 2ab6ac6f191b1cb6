import { StorageError, wrapDriverFunction } from '../utils/storageError.js';
import { MIGRATIONS } from './migrations.js';

export const FORMAT_VERSION = MIGRATIONS.length;

const METHOD_NAMES = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync', 'closeAsync'];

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

export function assertSupportedVersion(version) {
  if (version > FORMAT_VERSION) {
    const message = `Format version ${version} exceeds the supported version ${FORMAT_VERSION}`;
    throw new StorageError(message, { code: 'newerVersion' });
  }
}

export async function readFormatVersion(database) {
  const { user_version: version } = await database.getFirstAsync('PRAGMA user_version');
  assertSupportedVersion(version);
  return version;
}

/** Rejects as corrupt if a page is malformed. Such a page can omit rows without failing a read. */
export async function checkIntegrity(database) {
  const { quick_check: result } = await database.getFirstAsync('PRAGMA quick_check(1)');
  if (result !== 'ok') throw new StorageError(result, { code: 'corrupt' });
}

/** Upgrades the schema from `startVersion` to `endVersion`, within the caller's transaction. */
export async function runMigrations(database, startVersion, endVersion) {
  for (const statement of MIGRATIONS.slice(startVersion, endVersion).flat()) {
    await database.execAsync(statement);
  }
  await database.execAsync(`PRAGMA user_version = ${endVersion}`);
}

/**
 * Configures the connection and migrates the schema. A database with a newer format version is
 * left unmodified, and the promise rejects with `code` "newerVersion".
 */
export async function prepareDatabase(database) {
  const version = await readFormatVersion(database);
  await database.execAsync(
    'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cell_size_check = ON',
  );
  if (version < FORMAT_VERSION) {
    await runTransaction(database, () => runMigrations(database, version, FORMAT_VERSION));
  }
}

/** Resolves to the connection of `openDatabase`, with methods that reject with a StorageError. */
export async function openConnection(openDatabase) {
  const database = await wrapDriverFunction(openDatabase)();
  return Object.fromEntries(
    METHOD_NAMES.map((name) => [name, wrapDriverFunction((...args) => database[name](...args))]),
  );
}
