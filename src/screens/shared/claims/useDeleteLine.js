import { useActions } from '../../../context/StoreContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { getLineName } from '../../../domain/lineItems.js';
import { truncateName } from '../../../utils/text.js';

/** Returns `deleteLine(lineItem)`, which offers Undo in a toast and rejects if the write fails. */
export default function useDeleteLine() {
  const { removeLineItem, undoChange } = useActions();
  const { reportUndoable } = useToast();

  return async function deleteLine(lineItem) {
    const change = await removeLineItem(lineItem.claimId, lineItem.id);
    reportUndoable(`Line deleted: ${truncateName(getLineName(lineItem))}`, () =>
      undoChange(change),
    );
  };
}
