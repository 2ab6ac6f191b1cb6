import { memo, useMemo } from 'react';
import FormSelectField from '../../components/fields/FormSelectField.js';
import FormTextField from '../../components/fields/FormTextField.js';
import TitledSection from '../../components/layout/TitledSection.js';
import { useAllClaims } from '../../context/StoreContext.js';
import { CLAIM_TYPE_LABELS } from '../../domain/claim.js';
import { canEditNextAction } from '../../domain/status.js';
import { buildSuggestionIndex } from '../../domain/suggestions.js';
import NextActionFields from '../shared/forms/NextActionFields.js';
import CarrierField from './CarrierField.js';
import DateFields from './DateFields.js';
import NotesField from './NotesField.js';
import OptionalSection from './OptionalSection.js';
import ReferenceFields from './ReferenceFields.js';
import SuggestingField from './SuggestingField.js';

/** `savedClaim` is the claim being edited, and undefined for a new one. */
function ClaimFields({ form, savedClaim }) {
  const claims = useAllClaims();
  const suggestionIndex = useMemo(() => buildSuggestionIndex(claims), [claims]);
  const suggestionProps = { form, suggestionIndex };
  const hasNextActionFields = !savedClaim || canEditNextAction(savedClaim);

  return (
    <>
      <TitledSection title="Shipment">
        <FormSelectField form={form} name="type" label="Claim type" options={CLAIM_TYPE_LABELS} />
        <CarrierField {...suggestionProps} savedClaim={savedClaim} />
        <ReferenceFields {...suggestionProps} claimId={savedClaim?.id} />
        <SuggestingField {...suggestionProps} name="vendor" label="Vendor" nextName="receiver" />
      </TitledSection>
      <TitledSection title="Dates">
        <DateFields form={form} />
      </TitledSection>
      <TitledSection title="Handoff">
        <SuggestingField
          {...suggestionProps}
          name="receiver"
          label="Receiver"
          nextName="location"
        />
        <SuggestingField
          {...suggestionProps}
          name="location"
          label="Location"
          nextName="carrierContact"
        />
        <FormTextField
          form={form}
          name="carrierContact"
          label="Carrier contact"
          placeholder="Name, phone or email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </TitledSection>
      <OptionalSection form={form} />
      <TitledSection title={hasNextActionFields ? 'Follow-up' : 'For the packet'}>
        {hasNextActionFields && <NextActionFields form={form} nextName="notes" />}
        <NotesField form={form} />
      </TitledSection>
    </>
  );
}

export default memo(ClaimFields);
