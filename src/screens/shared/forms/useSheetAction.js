import { useState } from 'react';
import { describeWriteError } from '../../../context/ToastContext.js';
import useGuardedAction from './useGuardedAction.js';

/** `runAndClose(write)` closes a sheet on success. On failure the sheet shows `errorMessage`. */
export default function useSheetAction(onClose) {
  const [error, setError] = useState(null);
  const { runAction, isBusy } = useGuardedAction(setError);

  function runAndClose(writeChange) {
    return runAction(async () => {
      setError(null);
      await writeChange();
      onClose();
    });
  }

  return { runAndClose, isBusy, errorMessage: error && describeWriteError(error) };
}
