import { useActions } from '../../../context/StoreContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { getAdjustmentKindLabel } from '../../../domain/adjustments.js';
import { truncateName } from '../../../utils/text.js';

/** Returns `deleteAdjustment(adjustment)`, which offers Undo and rejects if the write fails. */
export default function useDeleteAdjustment() {
  const { removeAdjustment, undoChange } = useActions();
  const { reportUndoable } = useToast();

  return async function deleteAdjustment(adjustment) {
    const change = await removeAdjustment(adjustment.claimId, adjustment.id);
    const message = `${getAdjustmentKindLabel(adjustment)} deleted: ${truncateName(adjustment.label)}`;
    reportUndoable(message, () => undoChange(change));
  };
}
