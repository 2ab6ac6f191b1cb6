import { StackActions } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import ButtonRow from '../../components/buttons/ButtonRow.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useInitialStoreValue } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import {
  buildLineValues,
  buildNewLineValues,
  hasShortageSwitch,
  validateLineForm,
} from '../../domain/forms/lineItemForm.js';
import { MAX_LINE_ITEM_COUNT } from '../../domain/limits.js';
import { RULE_MESSAGES } from '../../domain/ruleError.js';
import { selectClaim } from '../../store/state.js';
import { findRecord, removeRecord } from '../../utils/records.js';
import useDeleteLine from '../shared/claims/useDeleteLine.js';
import useEditor from '../shared/forms/useEditor.js';
import useInitialFocus from '../shared/forms/useInitialFocus.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import LineFields from './LineFields.js';
import LineValuePanel from './LineValuePanel.js';
import ResolvedCard from './ResolvedCard.js';
import ShortageSwitch from './ShortageSwitch.js';
import useIsCompactLayout from './useIsCompactLayout.js';
import useSaveLine from './useSaveLine.js';

/** Route parameters: `claimId`, and `lineItemId` to edit a line. */
export default function LineEditorScreen({ route }) {
  const { claimId, lineItemId } = route.params;
  const { decimalSeparator, currency } = useNumberFormat();
  const { reportSuccess, reportFailure } = useToast();
  const deleteLine = useDeleteLine();
  const isCompact = useIsCompactLayout();

  const claim = useInitialStoreValue((state) => selectClaim(state, claimId));
  const savedLine = findRecord(claim.lineItems, lineItemId);
  const otherLineItems = removeRecord(claim.lineItems, lineItemId);
  const { requestCountChoice, writeLine } = useSaveLine(claim, savedLine);
  const validateValues = (values) =>
    validateLineForm(values, { decimalSeparator, currency, otherLineItems });

  const { form, isSaving, runTask, closeEditor } = useEditor({
    defaultValues: savedLine
      ? buildLineValues(savedLine, decimalSeparator)
      : buildNewLineValues(claim),
    validateValues,
  });
  useInitialFocus(form, savedLine ? null : 'description');

  function submitLine(saveChoice) {
    return form.handleSubmit(async (fields) => {
      const choice = await requestCountChoice(fields);
      if (choice) runTask(() => saveChoice(choice));
    })();
  }

  async function saveAndClose(choice) {
    await writeLine(choice);
    closeEditor();
  }

  async function saveAndAddAnother(choice) {
    const { lineItems } = await writeLine(choice);
    if (lineItems.length >= MAX_LINE_ITEM_COUNT) {
      reportFailure(`Line saved. ${RULE_MESSAGES.lineItemLimit}`);
      closeEditor();
      return;
    }
    if (choice.removedIds.length === 0) reportSuccess('Line saved');
    // The next screen's KeyboardAvoidingView would miss a keyboard that is already open.
    Keyboard.dismiss();
    closeEditor(StackActions.replace('LineEditor', { claimId }));
  }

  async function deleteAndClose() {
    await deleteLine(savedLine);
    closeEditor();
  }

  // Compact layouts scroll it: a footer of two rows leaves no room for a field above the keyboard.
  const addAnotherButton = (
    <ActionButton
      title="Save & Add Another"
      variant="secondary"
      onPress={() => submitLine(saveAndAddAnother)}
    />
  );

  return (
    <StackScreenFrame
      title={savedLine ? 'Edit Line' : 'Add Line'}
      isEditor
      footer={
        <ButtonRow>
          {!isCompact && addAnotherButton}
          <ActionButton
            title="Save Line"
            isBusy={isSaving}
            onPress={() => submitLine(saveAndClose)}
          />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <LineFields
          form={form}
          shortageSwitch={
            hasShortageSwitch(savedLine, otherLineItems) && (
              <ShortageSwitch form={form} validateValues={validateValues} />
            )
          }
        />
        <LineValuePanel
          form={form}
          validateValues={validateValues}
          otherLineItems={otherLineItems}
        />
        <ResolvedCard form={form} validateValues={validateValues} />
        {isCompact && addAnotherButton}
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
