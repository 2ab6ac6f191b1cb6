import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import ChoiceChips from '../../components/fields/ChoiceChips.js';
import FormSwitchRow from '../../components/fields/FormSwitchRow.js';
import FormTextField from '../../components/fields/FormTextField.js';
import useValidatedForm from '../../components/fields/useValidatedForm.js';
import RadioRow from '../../components/lists/RadioRow.js';
import RowGroup from '../../components/lists/RowGroup.js';
import { useActions, useInitialStoreValue } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import {
  EVIDENCE_STATE_LABELS,
  hasEvidenceLabel,
  isCustomEvidence,
  SUGGESTED_EVIDENCE_LABEL,
} from '../../domain/evidence.js';
import {
  buildEvidenceValues,
  NEW_EVIDENCE_VALUES,
  validateEvidenceForm,
} from '../../domain/forms/evidenceForm.js';
import { selectClaim } from '../../store/state.js';
import { spacing } from '../../theme/index.js';
import { removeRecord } from '../../utils/records.js';
import { truncateName } from '../../utils/text.js';
import FormSheet from '../shared/forms/FormSheet.js';

function StateChoice({ form }) {
  const { field } = useController({ control: form.control, name: 'state' });
  return (
    <RowGroup role="radiogroup" aria-label="State" style={styles.stateChoice}>
      {Object.entries(EVIDENCE_STATE_LABELS).map(([state, label]) => (
        <RadioRow
          key={state}
          title={label}
          isSelected={field.value === state}
          onPress={() => field.onChange(state)}
        />
      ))}
    </RowGroup>
  );
}

function CustomItemFields({ form, otherItems }) {
  const label = useWatch({ control: form.control, name: 'label' });
  const isSuggested = label === '' && !hasEvidenceLabel(otherItems, SUGGESTED_EVIDENCE_LABEL);
  return (
    <>
      <FormTextField form={form} name="label" label="Name" nextName="reference" isRequired>
        <ChoiceChips
          icon="add"
          choices={isSuggested ? [{ text: SUGGESTED_EVIDENCE_LABEL }] : []}
          onChoose={({ text }) => form.setValue('label', text, { shouldDirty: true })}
        />
      </FormTextField>
      <FormSwitchRow
        form={form}
        name="required"
        label="Required"
        hint="The claim is not ready while this is missing."
      />
    </>
  );
}

/** Edits `item`, or adds a custom item if it is undefined. */
export default function EvidenceSheet({ claimId, item, onClose }) {
  const actions = useActions();
  const { reportUndoable } = useToast();
  const otherItems = useInitialStoreValue((state) =>
    removeRecord(selectClaim(state, claimId).evidenceItems, item?.id),
  );
  const form = useValidatedForm({
    defaultValues: item ? buildEvidenceValues(item) : NEW_EVIDENCE_VALUES,
    validateValues: (values) => validateEvidenceForm(values, otherItems),
  });
  const isCustom = !item || isCustomEvidence(item);

  function saveItem(fields) {
    if (item) return actions.updateEvidenceItem(claimId, item.id, fields);
    return actions.addEvidenceItem(claimId, fields);
  }

  async function removeItem() {
    const change = await actions.removeEvidenceItem(claimId, item.id);
    reportUndoable(`Item removed: ${truncateName(item.label)}`, () => actions.undoChange(change));
  }

  return (
    <FormSheet
      title={item ? item.label : 'Add Evidence Item'}
      form={form}
      onSave={saveItem}
      secondaryAction={
        item && isCustom && { title: 'Remove', variant: 'dangerOutline', run: removeItem }
      }
      onClose={onClose}
    >
      {isCustom && <CustomItemFields form={form} otherItems={otherItems} />}
      <StateChoice form={form} />
      <FormTextField
        form={form}
        name="reference"
        label="Reference note"
        placeholder="Where it is kept"
        hint="Not printed in the packet. It is in your CSV exports and backups."
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  stateChoice: { marginHorizontal: -spacing.lg },
});
