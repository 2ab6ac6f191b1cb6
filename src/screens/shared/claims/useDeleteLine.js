import { useActions } from '../../../context/StoreContext.js';
import { useToast } from '../../../context/ToastContext.js';

/** Returns `deleteLine(lineItem)`, which offers Undo in a toast and rejects if the write fails. */
export default function useDeleteLine() {
  const { removeLineItem, undoChange } = useActions();
  const { reportUndoable } = useToast();

  return async function deleteLine(lineItem) {
    const change = await removeLineItem(lineItem.claimId, lineItem.id);
    reportUndoable('Line deleted', () => undoChange(change));
  };
}
