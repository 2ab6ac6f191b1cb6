import { useEffect, useMemo, useState } from 'react';
import ToastBanner from '../components/feedback/ToastBanner.js';
import { RuleError } from '../domain/ruleError.js';
import { StorageError } from '../utils/storageError.js';
import createRequiredContext from './createRequiredContext.js';
import { useDependencies } from './DependenciesContext.js';
import { useActions } from './StoreContext.js';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;

const STORAGE_MESSAGES = {
  corrupt: 'Couldn’t save. The records file is damaged.',
  diskFull: 'Couldn’t save. The phone’s storage is full. Free some space, then try again.',
};

const [ToastActionsContext, useToast] = createRequiredContext('ToastProvider');
const [CurrentToastContext, useCurrentToast] = createRequiredContext('ToastProvider');
export { useToast };

/** Tells a rule's refusal and a storage failure from a programming error. */
export function describeError(error) {
  if (error instanceof RuleError) return error.userMessage;
  if (!(error instanceof StorageError)) {
    return 'Something went wrong in Dockslip. Check the claim before you go on.';
  }
  return STORAGE_MESSAGES[error.code] ?? 'Couldn’t save. Nothing was changed. Try again.';
}

/** A toast's `previous` is the earlier undoable one, which returns once this one is undone. */
function createToastActions({ setToast, logError, openRecovery }) {
  const dismissToast = () => setToast(null);
  const clearFailure = () => setToast((current) => (current?.isError ? null : current));

  /** `error` is the cause, if there is one, and is logged. */
  function reportFailure(message, error) {
    if (error) logError(error);
    const recovery = error?.code === 'corrupt' && {
      actionTitle: 'Recover',
      onAction: openRecovery,
    };
    setToast({ message, isError: true, ...recovery });
  }

  const reportError = (error) => reportFailure(describeError(error), error);

  /** `undoChange` is an asynchronous write. If storage fails it, Undo remains enabled. */
  function reportUndoable(message, undoChange) {
    async function runUndo() {
      setToast((current) => current?.previous ?? null);
      try {
        await undoChange();
      } catch (error) {
        if (!(error instanceof StorageError)) return reportError(error);
        logError(error);
        pushUndoToast({ message: 'Couldn’t undo. Try again.', isError: true });
      }
    }

    function pushUndoToast(fields) {
      setToast((current) => ({
        ...fields,
        actionTitle: 'Undo',
        onAction: runUndo,
        previous: current?.actionTitle === 'Undo' ? current : null,
      }));
    }

    pushUndoToast({ message });
  }

  return {
    reportSuccess: (message) => setToast({ message }),
    reportUndoable,
    reportFailure,
    reportError,
    dismissToast,
    clearFailure,

    /** Replaces any earlier failure with the outcome of `writePromise`, and never rejects. */
    trackWrite(writePromise) {
      clearFailure();
      return writePromise.catch(reportError);
    },
  };
}

export function ToastProvider({ children }) {
  const { logError } = useDependencies();
  const { openRecovery } = useActions();
  const [toast, setToast] = useState(null);
  const toastActions = useMemo(
    () => createToastActions({ setToast, logError, openRecovery }),
    [logError, openRecovery],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const duration = toast.isError || toast.onAction ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastActionsContext value={toastActions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

/**
 * Placed by each screen, which knows where its footer and the keyboard are. A screen opened after an
 * Undo or an error does not show it, because it may be about another claim or another form.
 */
export function ToastOutlet({ isVisible }) {
  const toast = useCurrentToast();
  const [initialToast] = useState(toast);
  const { dismissToast } = useToast();
  if (!isVisible || !toast) return null;
  if (toast === initialToast && (toast.onAction || toast.isError)) return null;
  return <ToastBanner {...toast} onDismiss={dismissToast} />;
}
