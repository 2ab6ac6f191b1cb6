import { useWatch } from 'react-hook-form';
import ActionButton from '../../components/buttons/ActionButton.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useActions, useInitialStoreValue } from '../../context/StoreContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { getAdjustmentKindLabel } from '../../domain/adjustments.js';
import {
  buildAdjustmentValues,
  findAmountWarning,
  NEW_ADJUSTMENT_VALUES,
  validateAdjustmentForm,
} from '../../domain/forms/adjustmentForm.js';
import { selectClaim } from '../../store/state.js';
import { findRecord, removeRecord } from '../../utils/records.js';
import useDeleteAdjustment from '../shared/claims/useDeleteAdjustment.js';
import useEditor from '../shared/forms/useEditor.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import AdjustmentFields from './AdjustmentFields.js';
import EstimatePanel from './EstimatePanel.js';

/** Route parameters: `claimId`, and `adjustmentId` to edit a charge or a credit. */
export default function AdjustmentEditorScreen({ route }) {
  const { claimId, adjustmentId } = route.params;
  const { decimalSeparator, currency } = useNumberFormat();
  const { addAdjustment, updateAdjustment } = useActions();
  const deleteAdjustment = useDeleteAdjustment();

  const claim = useInitialStoreValue((state) => selectClaim(state, claimId));
  const savedAdjustment = findRecord(claim.adjustments, adjustmentId);
  const validateValues = (values) => validateAdjustmentForm(values, { decimalSeparator, currency });

  const { form, isSaving, submitForm, runTask, closeEditor } = useEditor({
    defaultValues: savedAdjustment
      ? buildAdjustmentValues(savedAdjustment, decimalSeparator)
      : NEW_ADJUSTMENT_VALUES,
    validateValues,
  });

  const typedResult = validateValues(useWatch({ control: form.control }));
  const amountMinor = typedResult.errors.amountText ? 0 : typedResult.fields.amountMinor;
  const otherAdjustments = removeRecord(claim.adjustments, adjustmentId);
  const editedClaim = { ...claim, adjustments: [...otherAdjustments, { amountMinor }] };

  async function saveAndClose(fields) {
    if (savedAdjustment) await updateAdjustment(claimId, adjustmentId, fields);
    else await addAdjustment(claimId, fields);
    closeEditor();
  }

  async function deleteAndClose() {
    await deleteAdjustment(savedAdjustment);
    closeEditor();
  }

  return (
    <StackScreenFrame
      title="Charge or Credit"
      isEditor
      footer={
        <ActionButton title="Save" isBusy={isSaving} onPress={() => submitForm(saveAndClose)} />
      }
    >
      <ScrollBody>
        <AdjustmentFields
          form={form}
          isNew={!savedAdjustment}
          amountWarning={findAmountWarning(editedClaim)}
        />
        <EstimatePanel claim={editedClaim} amountMinor={amountMinor} />
        {savedAdjustment && (
          <ActionButton
            title={`Delete ${getAdjustmentKindLabel(savedAdjustment)}`}
            icon="trash-outline"
            variant="dangerOutline"
            onPress={() => runTask(deleteAndClose)}
          />
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}
