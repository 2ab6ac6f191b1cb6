/**
 * A read or write that the storage refused, as opposed to a programming error. `code` is `corrupt`,
 * `diskFull`, `newerVersion`, or null for any other cause.
 */
export class StorageError extends Error {
  constructor(message, { code = null, cause } = {}) {
    super(message, { cause });
    this.name = 'StorageError';
    this.code = code;
  }
}
