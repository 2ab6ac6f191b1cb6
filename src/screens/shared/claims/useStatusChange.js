import { useActions } from '../../../context/StoreContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { STATUS_LABELS } from '../../../domain/status.js';

/** Returns `changeStatus(claimId, status, details)`, which offers Undo and rejects if the write fails. */
export default function useStatusChange() {
  const { setStatus, undoChange } = useActions();
  const { reportSuccess, reportUndoable } = useToast();

  return async function changeStatus(claimId, status, details) {
    const change = await setStatus(claimId, status, details);
    if (change.previousClaim.status !== status) {
      reportUndoable(`Marked as ${STATUS_LABELS[status]}`, () => undoChange(change));
    } else if (change.claim !== change.previousClaim) {
      reportSuccess('Changes saved');
    }
  };
}
