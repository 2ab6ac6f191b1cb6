import { useState } from 'react';
import { useDependencies } from '../../../context/DependenciesContext.js';
import { describeError } from '../../../context/ToastContext.js';
import useGuardedAction from './useGuardedAction.js';

/** `runAndClose(write)` closes a sheet on success. On failure the sheet shows `errorMessage`. */
export default function useSheetAction(onClose) {
  const { logError } = useDependencies();
  const [error, setError] = useState(null);
  const { runAction, isBusy } = useGuardedAction((caughtError) => {
    logError(caughtError);
    setError(caughtError);
  });

  function runAndClose(writeChange) {
    return runAction(async () => {
      setError(null);
      await writeChange();
      onClose();
    });
  }

  return { runAndClose, isBusy, errorMessage: error && describeError(error) };
}
