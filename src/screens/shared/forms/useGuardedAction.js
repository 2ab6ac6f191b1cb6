import { useRef, useState } from 'react';
import { useToast } from '../../../context/ToastContext.js';

/**
 * Returns `runAction(action)`, which ignores calls while an earlier action is pending. A rejection
 * goes to `onError`, which must log it, or to a toast by default.
 */
export default function useGuardedAction(onError) {
  const { reportError, clearFailure } = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const isPendingRef = useRef(false);

  async function runAction(action) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsBusy(true);
    clearFailure();
    try {
      await action();
    } catch (error) {
      (onError ?? reportError)(error);
    } finally {
      isPendingRef.current = false;
      setIsBusy(false);
    }
  }

  return { runAction, isBusy };
}
