import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import ToastBanner from '../components/feedback/ToastBanner.js';
import createRequiredContext from './createRequiredContext.js';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;

const [ToastActionsContext, useToast] = createRequiredContext('ToastProvider');
const [CurrentToastContext, useCurrentToast] = createRequiredContext('ToastProvider');
export { useToast };

export function describeWriteError(error) {
  return error.userMessage ?? 'Couldn’t save. Nothing was changed. Try again.';
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.isError || toast.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const toastActions = useMemo(() => {
    const reportFailure = (message) => setToast({ message, isError: true });
    const reportWriteError = (error) => reportFailure(describeWriteError(error));

    const clearFailure = () => setToast((current) => (current?.isError ? null : current));

    /** Replaces any earlier failure with the outcome of `writePromise`, and never rejects. */
    function trackWrite(writePromise) {
      clearFailure();
      return writePromise.catch(reportWriteError);
    }

    /** `undoChange` is an asynchronous write. If storage fails it, Undo remains enabled. */
    function reportUndoable(message, undoChange, isError = false) {
      function onUndo() {
        setToast(null);
        undoChange().catch((error) => {
          if (error.userMessage) reportWriteError(error);
          else reportUndoable('Couldn’t undo. Try again.', undoChange, true);
        });
      }
      setToast({ message, onUndo, isError });
    }

    return {
      reportSuccess: (message) => setToast({ message }),
      reportUndoable,
      reportFailure,
      reportWriteError,
      dismissToast: () => setToast(null),
      clearFailure,
      trackWrite,
    };
  }, []);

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
