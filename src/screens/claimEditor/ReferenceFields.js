import { useFormState, useWatch } from 'react-hook-form';
import FieldMessage from '../../components/fields/FieldMessage.js';
import FormTextField, { IDENTIFIER_INPUT_PROPS } from '../../components/fields/FormTextField.js';
import { STATUS_LABELS } from '../../domain/status.js';
import { findClaimWithSamePro } from '../../domain/suggestions.js';
import { formatDate } from '../../utils/calendarDate.js';
import { joinText, truncateName } from '../../utils/text.js';

function DuplicateProWarning({ form, suggestionIndex, claimId }) {
  const [carrier, proNumber] = useWatch({ control: form.control, name: ['carrier', 'proNumber'] });
  const otherClaim = findClaimWithSamePro(suggestionIndex, { claimId, carrier, proNumber });
  if (!otherClaim) return null;

  const name = joinText(
    [
      truncateName(otherClaim.carrier),
      truncateName(otherClaim.vendor),
      `delivered ${formatDate(otherClaim.deliveryDate)}`,
    ],
    ', ',
  );
  return (
    <FieldMessage
      tone="warning"
      message={`Another claim has this PRO: ${name} (${STATUS_LABELS[otherClaim.status]}). You can still save.`}
    />
  );
}

export default function ReferenceFields({ form, suggestionIndex, claimId }) {
  const { errors } = useFormState({ control: form.control, name: ['proNumber', 'bolNumber'] });
  // A shared error is shown once, at the field that a failed Save focuses.
  const isErrorShared = errors.proNumber?.message === errors.bolNumber?.message;

  return (
    <>
      <FormTextField
        form={form}
        name="proNumber"
        label="PRO number"
        nextName="bolNumber"
        {...IDENTIFIER_INPUT_PROPS}
      >
        <DuplicateProWarning form={form} suggestionIndex={suggestionIndex} claimId={claimId} />
      </FormTextField>
      <FormTextField
        form={form}
        name="bolNumber"
        label="BOL number"
        nextName="vendor"
        isErrorHidden={isErrorShared}
        hint="A PRO or a BOL number is enough."
        {...IDENTIFIER_INPUT_PROPS}
      />
    </>
  );
}
