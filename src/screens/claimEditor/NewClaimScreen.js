import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import ActionButton from '../../components/buttons/ActionButton.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useActions, useInitialStoreValue, useSettings } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useToday } from '../../context/TodayContext.js';
import { buildNewClaimValues, validateClaimForm } from '../../domain/forms/claimForm.js';
import useEditor from '../shared/forms/useEditor.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import ClaimFields from './ClaimFields.js';
import DraftOffer from './DraftOffer.js';

function NewClaimForm({ navigation, restoredDraft }) {
  const { createClaim, scheduleDraftWrite, discardDraft } = useActions();
  const { reportFailure } = useToast();
  const settings = useSettings();
  const today = useToday();
  const [blankValues] = useState(() => buildNewClaimValues(settings, today));

  const { form, isSaving, submitForm } = useEditor({
    defaultValues: { ...blankValues, ...restoredDraft },
    hasUnsavedDefaults: restoredDraft !== null,
    validateValues: validateClaimForm,
    // A storage failure must not keep the user on this screen.
    onDiscard: () =>
      discardDraft().catch(() =>
        reportFailure('Couldn’t clear the unsaved claim. It may be offered again.'),
      ),
  });

  useEffect(() => {
    if (isSaving) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        scheduleDraftWrite(shallow(values, blankValues) ? null : { ...values }),
    });
  }, [form, isSaving, blankValues, scheduleDraftWrite]);

  async function saveClaim(fields) {
    const claim = await createClaim(fields);
    return () => navigation.replace('ClaimDetail', { claimId: claim.id });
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

/** Offers the unsaved claim first, if there is one, so that new typing cannot overwrite it. */
export default function NewClaimScreen({ navigation }) {
  const storedDraft = useInitialStoreValue((state) => state.draft);
  const [choice, setChoice] = useState(storedDraft ? null : 'blank');

  if (choice === null) {
    return (
      <DraftOffer
        draft={storedDraft}
        onContinue={() => setChoice('draft')}
        onDiscarded={() => setChoice('blank')}
      />
    );
  }
  return (
    <NewClaimForm navigation={navigation} restoredDraft={choice === 'draft' ? storedDraft : null} />
  );
}
