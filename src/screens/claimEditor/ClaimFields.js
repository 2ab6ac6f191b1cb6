import { memo } from 'react';
import FormSelectField from '../../components/fields/FormSelectField.js';
import FormTextField from '../../components/fields/FormTextField.js';
import TitledSection from '../../components/layout/TitledSection.js';
import { CLAIM_TYPE_LABELS } from '../../domain/claim.js';
import DateFields from './DateFields.js';
import FollowUpFields from './FollowUpFields.js';
import ReferenceFields from './ReferenceFields.js';
import SuggestingField from './SuggestingField.js';

/** `claimId` is undefined for a new claim. */
function ClaimFields({ form, claimId }) {
  function handleCarrierChosen(latestClaim) {
    if (form.getValues('carrierContact').trim() === '') {
      form.setValue('carrierContact', latestClaim.carrierContact, { shouldDirty: true });
    }
    form.setFocus('proNumber');
  }

  return (
    <>
      <TitledSection title="Shipment">
        <FormSelectField form={form} name="type" label="Claim type" options={CLAIM_TYPE_LABELS} />
        <SuggestingField
          form={form}
          name="carrier"
          label="Carrier"
          nextName="proNumber"
          isRequired
          onChosen={handleCarrierChosen}
        />
        <ReferenceFields form={form} claimId={claimId} />
        <SuggestingField form={form} name="vendor" label="Vendor" nextName="receiver" />
      </TitledSection>
      <TitledSection title="Dates">
        <DateFields form={form} />
      </TitledSection>
      <TitledSection title="Handoff">
        <SuggestingField form={form} name="receiver" label="Receiver" nextName="location" />
        <SuggestingField form={form} name="location" label="Location" nextName="carrierContact" />
        <FormTextField
          form={form}
          name="carrierContact"
          label="Carrier contact"
          nextName="nextAction"
          placeholder="Name, phone or email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </TitledSection>
      <TitledSection title="Follow-up">
        <FollowUpFields form={form} />
      </TitledSection>
    </>
  );
}

export default memo(ClaimFields);
