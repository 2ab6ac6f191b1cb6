import { buildContactPatch } from '../../domain/forms/claimForm.js';
import { findCarrierContact } from '../../domain/suggestions.js';
import ReplacedContactNotice from './ReplacedContactNotice.js';
import SuggestingField from './SuggestingField.js';

/** The carrier, which the carrier contact follows until the user types one. */
export default function CarrierField({ form, suggestionIndex, savedClaim }) {
  function updateContact(carrier) {
    const contact = findCarrierContact(suggestionIndex, carrier, savedClaim);
    for (const [name, value] of Object.entries(buildContactPatch(form.getValues(), contact))) {
      form.setValue(name, value, { shouldDirty: true });
    }
  }

  function handleChosen(carrier) {
    updateContact(carrier);
    form.setFocus('proNumber');
  }

  return (
    <SuggestingField
      form={form}
      name="carrier"
      label="Carrier"
      nextName="proNumber"
      isRequired
      suggestionIndex={suggestionIndex}
      onTextEdited={updateContact}
      onChosen={handleChosen}
    >
      {savedClaim && savedClaim.carrierContact !== '' && (
        <ReplacedContactNotice form={form} savedContact={savedClaim.carrierContact} />
      )}
    </SuggestingField>
  );
}
