import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import ToastBanner from '../components/feedback/ToastBanner.js';
import { RuleError } from '../domain/ruleError.js';
import { StorageError } from '../utils/storageError.js';
import createRequiredContext from './createRequiredContext.js';
import { useDependencies } from './DependenciesContext.js';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;

const [ToastActionsContext, useToast] = createRequiredContext('ToastProvider');
const [CurrentToastContext, useCurrentToast] = createRequiredContext('ToastProvider');
export { useToast };

/** Tells a rule's refusal and a storage failure from a programming error. */
export function describeError(error) {
  if (error instanceof RuleError) return error.userMessage;
  if (error instanceof StorageError) return 'Couldn’t save. Nothing was changed. Try again.';
  return 'Something went wrong in Dockslip. Check the claim before you go on.';
}

export function ToastProvider({ children }) {
  const { logError } = useDependencies();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.isError || toast.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const toastActions = useMemo(() => {
    /** `error` is the cause, if there is one, and is logged. */
    function reportFailure(message, error) {
      if (error) logError(error);
      setToast({ message, isError: true });
    }

    const reportError = (error) => reportFailure(describeError(error), error);

    const clearFailure = () => setToast((current) => (current?.isError ? null : current));

    /** Replaces any earlier failure with the outcome of `writePromise`, and never rejects. */
    function trackWrite(writePromise) {
      clearFailure();
      return writePromise.catch(reportError);
    }

    /** `undoChange` is an asynchronous write. If storage fails it, Undo remains enabled. */
    function reportUndoable(message, undoChange, isError = false) {
      function onUndo() {
        setToast(null);
        undoChange().catch((error) => {
          reportError(error);
          if (error instanceof StorageError)
            reportUndoable('Couldn’t undo. Try again.', undoChange, true);
        });
      }
      setToast({ message, onUndo, isError });
    }

    return {
      reportSuccess: (message) => setToast({ message }),
      reportUndoable,
      reportFailure,
      reportError,
      dismissToast: () => setToast(null),
      clearFailure,
      trackWrite,
    };
  }, [logError]);

  return (
    <ToastActionsContext value={toastActions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

/** Placed by the focused screen, which knows where its footer and the keyboard are. */
export function ToastOutlet() {
  const toast = useCurrentToast();
  const { dismissToast } = useToast();
  return toast && <ToastBanner {...toast} onDismiss={dismissToast} />;
}
