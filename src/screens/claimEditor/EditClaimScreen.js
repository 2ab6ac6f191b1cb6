import ActionButton from '../../components/buttons/ActionButton.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { useActions, useInitialStoreValue } from '../../context/StoreContext.js';
import { buildClaimValues, validateClaimForm } from '../../domain/forms/claimForm.js';
import { selectClaim } from '../../store/state.js';
import useEditor from '../shared/forms/useEditor.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import ClaimFields from './ClaimFields.js';
import FollowUpFields from './FollowUpFields.js';

/** With the `isFollowUpOnly` route parameter it shows only the next action and the notes. */
export default function EditClaimScreen({ route }) {
  const { claimId, isFollowUpOnly = false } = route.params;
  const { updateClaim } = useActions();
  const defaultValues = useInitialStoreValue((state) =>
    buildClaimValues(selectClaim(state, claimId), state.settings),
  );
  const { form, isSaving, submitForm, closeEditor } = useEditor({
    defaultValues,
    validateValues: validateClaimForm,
  });

  async function saveClaim(fields) {
    await updateClaim(claimId, fields);
    closeEditor();
  }

  return (
    <StackScreenFrame
      title={isFollowUpOnly ? 'Follow-up' : 'Edit Claim'}
      isEditor
      footer={
        <ActionButton
          title={isFollowUpOnly ? 'Save' : 'Save Claim'}
          isBusy={isSaving}
          onPress={() => submitForm(saveClaim)}
        />
      }
    >
      <ScrollBody>
        {isFollowUpOnly ? (
          <SectionCard>
            <FollowUpFields form={form} />
          </SectionCard>
        ) : (
          <ClaimFields form={form} claimId={claimId} />
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}
