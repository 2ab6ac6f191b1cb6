import ActionButton from '../../components/buttons/ActionButton.js';
import FormTextField, { IDENTIFIER_INPUT_PROPS } from '../../components/fields/FormTextField.js';
import ColumnRow from '../../components/layout/ColumnRow.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import SectionCard from '../../components/layout/SectionCard.js';
import TitledSection from '../../components/layout/TitledSection.js';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useInitialStoreValue } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import {
  buildStatusDetails,
  buildStatusValues,
  getStatusFormParts,
  validateStatusForm,
} from '../../domain/forms/statusForm.js';
import { STATUS_LABELS } from '../../domain/status.js';
import { calculateEstimatedValue } from '../../domain/value.js';
import { selectClaim } from '../../store/state.js';
import FormHeading from '../shared/claims/FormHeading.js';
import useStatusChange from '../shared/claims/useStatusChange.js';
import NextActionFields from '../shared/forms/NextActionFields.js';
import NoteField from '../shared/forms/NoteField.js';
import useEditor from '../shared/forms/useEditor.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import AmountReceivedField from './AmountReceivedField.js';
import StatusDateField from './StatusDateField.js';

const CORRECTION_TITLES = {
  filed: 'Edit Filing',
  acknowledged: 'Edit Filing',
  paid: 'Edit Payment',
  denied: 'Edit Denial',
};

/** Sets the route's `status` when saved. If the claim has it already, the form corrects its values. */
export default function StatusFormScreen({ route }) {
  const { claimId, status } = route.params;
  const { getCurrentTime } = useDependencies();
  const { currency, decimalSeparator } = useNumberFormat();
  const options = { today: useToday(), currency, decimalSeparator };
  const changeStatus = useStatusChange();
  const claim = useInitialStoreValue((state) => selectClaim(state, claimId));
  const parts = getStatusFormParts(status);

  const { form, isSaving, submitForm, closeEditor } = useEditor({
    defaultValues: buildStatusValues(claim, status, options),
    validateValues: (values) => validateStatusForm(values, status, options),
  });

  async function saveStatus(fields) {
    await changeStatus(
      claimId,
      status,
      buildStatusDetails(claim, fields, getCurrentTime().toISOString()),
    );
    closeEditor();
  }

  return (
    <StackScreenFrame
      title={
        status === claim.status ? CORRECTION_TITLES[status] : `Mark as ${STATUS_LABELS[status]}`
      }
      isEditor
      footer={
        <ActionButton title="Save" isBusy={isSaving} onPress={() => submitForm(saveStatus)} />
      }
    >
      <ScrollBody>
        <FormHeading claim={claim} detail={claim.vendor} />
        <SectionCard>
          {parts.hasAmount && (
            <AmountReceivedField form={form} estimateMinor={calculateEstimatedValue(claim)} />
          )}
          <ColumnRow minColumnWidth={150}>
            <StatusDateField
              deliveryDate={claim.deliveryDate}
              form={form}
              name="filedDate"
              label="Filed on"
              isRequired={parts.isFilingDateRequired}
              isClearable={!parts.isFilingDateRequired && !claim.filedAt}
            />
            {parts.hasClosingDate && (
              <StatusDateField
                deliveryDate={claim.deliveryDate}
                form={form}
                name="closedDate"
                label={`${STATUS_LABELS[status]} on`}
                isRequired
              />
            )}
          </ColumnRow>
          <FormTextField
            form={form}
            name="carrierClaimNumber"
            label="Carrier’s claim number"
            placeholder="If you have one yet"
            {...IDENTIFIER_INPUT_PROPS}
          />
        </SectionCard>
        {parts.hasNote && (
          <SectionCard>
            <NoteField form={form} />
          </SectionCard>
        )}
        {parts.hasFollowUp && (
          <TitledSection title="Follow-up">
            <NextActionFields form={form} />
          </TitledSection>
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}
