import { StorageError } from '../../src/utils/storageError.js';

// A test calls these itself. A failed close or ROLLBACK is a second fault, which is out of scope.
const UNCOUNTED_NAMES = ['offerFile', 'listUris', 'selectRows', 'dumpTables', 'closeAsync'];

/**
 * Counts the SQL statements and file calls of the drivers that pass through `wrapDriver`.
 * `failCall(offset)` makes one of them reject, and `killAtCall(offset)` that one and all later ones.
 */
export function createFaultInjector() {
  let callCount = 0;
  let isFailing = () => false;

  function wrapDriver(driver) {
    const wrapFunction =
      (name, callDriver) =>
      async (...args) => {
        callCount += 1;
        if (isFailing(callCount)) throw new StorageError(`Injected fault in ${name}`);
        const result = await callDriver(...args);
        return name === 'openDatabase' ? wrapDriver(result) : result;
      };
    const wrapEntry = ([name, value]) => {
      const isCounted = typeof value === 'function' && !UNCOUNTED_NAMES.includes(name);
      return [name, isCounted ? wrapFunction(name, value) : value];
    };
    return Object.fromEntries(Object.entries(driver).map(wrapEntry));
  }

  return {
    wrapDriver,
    failCall(offset) {
      const failingCount = callCount + offset + 1;
      isFailing = (count) => count === failingCount;
    },
    killAtCall(offset) {
      const failingCount = callCount + offset + 1;
      isFailing = (count) => count >= failingCount;
    },
    async countCalls(task) {
      const initialCount = callCount;
      await task();
      return callCount - initialCount;
    },
  };
}
