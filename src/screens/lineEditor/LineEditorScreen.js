import { StackActions } from '@react-navigation/native';
import ActionButton from '../../components/buttons/ActionButton.js';
import ButtonRow from '../../components/buttons/ButtonRow.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useActions, useInitialStoreValue } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import {
  buildLineValues,
  buildNewLineValues,
  validateLineForm,
} from '../../domain/forms/lineItemForm.js';
import { buildComplementaryLine } from '../../domain/lineItems.js';
import { selectClaim } from '../../store/state.js';
import { findRecord, removeRecord } from '../../utils/records.js';
import useDeleteLine from '../shared/claims/useDeleteLine.js';
import useEditor from '../shared/forms/useEditor.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import LineFields from './LineFields.js';
import LineSummary from './LineSummary.js';
import ResolvedCard from './ResolvedCard.js';

/** Route parameters: `claimId`, and `lineItemId` to edit a line or `prefilledLine` to start from. */
export default function LineEditorScreen({ route }) {
  const { claimId, lineItemId, prefilledLine } = route.params;
  const { decimalSeparator, currency } = useNumberFormat();
  const { addLineItem, updateLineItem } = useActions();
  const { reportSuccess } = useToast();
  const deleteLine = useDeleteLine();

  const claim = useInitialStoreValue((state) => selectClaim(state, claimId));
  const savedLine = findRecord(claim.lineItems, lineItemId);
  const otherLineItems = removeRecord(claim.lineItems, lineItemId);
  const initialLine = savedLine ?? prefilledLine;
  const validateValues = (values) =>
    validateLineForm(values, { decimalSeparator, currency, otherLineItems });

  const { form, isSaving, submitForm, runTask, closeEditor } = useEditor({
    defaultValues: initialLine
      ? buildLineValues(initialLine, decimalSeparator)
      : buildNewLineValues(claim),
    hasUnsavedDefaults: Boolean(prefilledLine),
    validateValues,
  });

  const writeLine = (fields) =>
    savedLine ? updateLineItem(claimId, lineItemId, fields) : addLineItem(claimId, fields);

  async function saveAndClose(fields) {
    await writeLine(fields);
    closeEditor();
  }

  async function saveAndAddLine(fields, nextLine) {
    await writeLine(fields);
    reportSuccess('Line saved');
    closeEditor(StackActions.replace('LineEditor', { claimId, prefilledLine: nextLine }));
  }

  const saveAndAddComplement = (fields) =>
    saveAndAddLine(fields, buildComplementaryLine(fields, otherLineItems));

  async function deleteAndClose() {
    await deleteLine(savedLine);
    closeEditor();
  }

  return (
    <StackScreenFrame
      title={savedLine ? 'Edit Line' : 'Add Line'}
      isEditor
      footer={
        <ButtonRow>
          <ActionButton
            title="Save & Add Another"
            variant="secondary"
            onPress={() => submitForm(saveAndAddLine)}
          />
          <ActionButton
            title="Save Line"
            isBusy={isSaving}
            onPress={() => submitForm(saveAndClose)}
          />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <LineFields form={form} isBlank={!initialLine} />
        <LineSummary
          form={form}
          validateValues={validateValues}
          otherLineItems={otherLineItems}
          onAddComplement={() => submitForm(saveAndAddComplement)}
        />
        <ResolvedCard form={form} />
        {savedLine && (
          <ActionButton
            title="Delete Line"
            icon="trash-outline"
            variant="dangerOutline"
            onPress={() => runTask(deleteAndClose)}
          />
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}
