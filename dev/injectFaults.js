import { StorageError } from '../src/utils/storageError.js';

/**
 * Makes the dependency function named by `?fail=` reject, with `?code=` as its error code, and the
 * one named by `?stall=` never settle. This is how the error and loading states are previewed.
 */
export function injectFaults(parameters, dependencies) {
  const error = new StorageError(`Injected fault in ${parameters.get('fail')}`, {
    code: parameters.get('code'),
  });

  function replaceFunction(name, original) {
    if (name === parameters.get('stall')) return () => new Promise(() => {});
    if (name !== parameters.get('fail')) return original;
    if (name !== 'DateDialog') return () => Promise.reject(error);
    return function FailingDateDialog() {
      throw error;
    };
  }

  function replaceFunctions(object) {
    return Object.fromEntries(
      Object.entries(object).map(([name, value]) => [
        name,
        typeof value === 'object' ? replaceFunctions(value) : replaceFunction(name, value),
      ]),
    );
  }

  return replaceFunctions(dependencies);
}
