/**
 * A read or write that the storage refused, as opposed to a programming error. `code` is `corrupt`,
 * `diskFull`, `constraint`, `newerVersion`, or null for any other cause.
 */
export class StorageError extends Error {
  constructor(message, { code = null, cause } = {}) {
    super(message, { cause });
    this.name = 'StorageError';
    this.code = code;
  }
}

// expo-sqlite and expo-file-system report the system's result codes only through the message.
const PATTERN_BY_ERROR_CODE = {
  corrupt: /malformed|file is not a database|unsupported file format|cannot hold BLOB/,
  diskFull: /disk is full|No space left|enough space|out of space/,
  constraint: /constraint failed|cannot store \w+ value|datatype mismatch/,
};

function convertError(cause) {
  if (cause instanceof TypeError || cause instanceof ReferenceError) return cause;
  const code = Object.keys(PATTERN_BY_ERROR_CODE).find((key) =>
    PATTERN_BY_ERROR_CODE[key].test(cause.message),
  );
  return new StorageError(cause.message, { code, cause });
}

/** Returns an async `callDriver` whose failures are StorageErrors, programming errors excepted. */
export function wrapDriverFunction(callDriver) {
  return async (...args) => {
    try {
      return await callDriver(...args);
    } catch (error) {
      throw convertError(error);
    }
  };
}

export function wrapDriverFunctions(functionByName) {
  return Object.fromEntries(
    Object.entries(functionByName).map(([name, value]) => [name, wrapDriverFunction(value)]),
  );
}

/** Resolves to `fallbackValue` if `promise` rejects as corrupt, and passes that error to `onError`. */
export function catchCorruption(promise, fallbackValue, onError) {
  return promise.catch((error) => {
    if (error.code !== 'corrupt') throw error;
    onError(error);
    return fallbackValue;
  });
}
