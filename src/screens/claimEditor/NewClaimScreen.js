import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import ActionButton from '../../components/buttons/ActionButton.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useActions, useInitialStoreValue, useSettings } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useToday } from '../../context/TodayContext.js';
import {
  buildNewClaimValues,
  restoreClaimValues,
  validateClaimForm,
} from '../../domain/forms/claimForm.js';
import { buildSuggestionIndex, findCarrierContact } from '../../domain/suggestions.js';
import { combineClaims } from '../../store/state.js';
import useEditor from '../shared/forms/useEditor.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import ClaimFields from './ClaimFields.js';
import UnsavedClaimPrompt from './UnsavedClaimPrompt.js';

function NewClaimForm({ restoredValues }) {
  const { createClaim, scheduleUnsavedClaimWrite, discardUnsavedClaim } = useActions();
  const { reportFailure } = useToast();
  const settings = useSettings();
  const today = useToday();
  const [blankValues] = useState(() => buildNewClaimValues(settings, today));

  const { form, isSaving, submitForm, closeEditor } = useEditor({
    defaultValues: restoredValues ?? blankValues,
    hasUnsavedDefaults: restoredValues !== null,
    validateValues: validateClaimForm,
    // A storage failure must not keep the user on this screen.
    onDiscard: () =>
      discardUnsavedClaim().catch((error) =>
        reportFailure('Couldn’t clear the unsaved claim. It may be offered again.', error),
      ),
  });

  useEffect(() => {
    if (isSaving) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        scheduleUnsavedClaimWrite(shallow(values, blankValues) ? null : { ...values }),
    });
  }, [form, isSaving, blankValues, scheduleUnsavedClaimWrite]);

  async function saveClaim(fields) {
    try {
      const claim = await createClaim(fields);
      closeEditor(StackActions.replace('ClaimDetail', { claimId: claim.id }));
    } catch (error) {
      // createClaim has cancelled the pending write of the unsaved claim.
      scheduleUnsavedClaimWrite({ ...form.getValues() });
      throw error;
    }
  }

  return (
    <StackScreenFrame
      title="New Claim"
      isEditor
      footer={
        <ActionButton title="Save Claim" isBusy={isSaving} onPress={() => submitForm(saveClaim)} />
      }
    >
      <ScrollBody>
        <ClaimFields form={form} />
      </ScrollBody>
    </StackScreenFrame>
  );
}

function selectUnsavedValues(state, today) {
  if (!state.unsavedClaim) return null;
  const findContact = (carrier) =>
    findCarrierContact(buildSuggestionIndex(combineClaims(state)), carrier);
  const blankValues = buildNewClaimValues(state.settings, today);
  return restoreClaimValues(state.unsavedClaim, blankValues, findContact);
}

/** Offers the unsaved claim first, if there is one, so that new typing cannot overwrite it. */
export default function NewClaimScreen() {
  const today = useToday();
  const unsavedValues = useInitialStoreValue((state) => selectUnsavedValues(state, today));
  const [choice, setChoice] = useState(unsavedValues ? null : 'blank');

  if (choice === null) {
    return (
      <UnsavedClaimPrompt
        values={unsavedValues}
        onContinue={() => setChoice('continue')}
        onDiscarded={() => setChoice('blank')}
      />
    );
  }
  return <NewClaimForm restoredValues={choice === 'continue' ? unsavedValues : null} />;
}
