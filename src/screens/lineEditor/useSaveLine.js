import { useChoice } from '../../context/DialogContext.js';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { buildCountQuestion } from '../../domain/countQuestion.js';
import { getLineName } from '../../domain/lineItems.js';
import { truncateName } from '../../utils/text.js';
import { buildCountDialog } from './countDialog.js';

/** The two steps of saving a line. `savedLine` is undefined for a new line. */
export default function useSaveLine(claim, savedLine) {
  const requestChoice = useChoice();
  const numberFormat = useNumberFormat();
  const { replaceLineItems, undoChange } = useActions();
  const { reportUndoable } = useToast();

  /** Resolves to the `{ fields, removedIds }` to write, or to null if the user keeps editing. */
  async function requestCountChoice(line) {
    const question = buildCountQuestion(claim, line, savedLine);
    if (!question) return { fields: line, removedIds: [] };
    return requestChoice(buildCountDialog(question, { claim, line, numberFormat }));
  }

  /** Resolves to the saved claim, and offers Undo if the line replaced others. */
  async function writeLine({ fields, removedIds }) {
    const lineItemId = savedLine?.id;
    const change = await replaceLineItems(claim.id, { lineItemId, fields, removedIds });
    if (removedIds.length > 0) {
      const message = `Lines combined: ${truncateName(getLineName(fields))}`;
      reportUndoable(message, () => undoChange(change));
    }
    return change.claim;
  }

  return { requestCountChoice, writeLine };
}
