import ActionButton from '../../components/buttons/ActionButton.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { useActions, useInitialStoreValue } from '../../context/StoreContext.js';
import {
  buildClaimValues,
  validateClaimForm,
  validateNotesForm,
} from '../../domain/forms/claimForm.js';
import { selectClaim } from '../../store/state.js';
import useEditor from '../shared/forms/useEditor.js';
import useInitialFocus from '../shared/forms/useInitialFocus.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import ClaimFields from './ClaimFields.js';
import NotesField from './NotesField.js';

/** With the `isNotesOnly` route parameter it shows, checks and saves only the notes. */
export default function EditClaimScreen({ route }) {
  const { claimId, isNotesOnly = false } = route.params;
  const { updateClaim } = useActions();
  const savedClaim = useInitialStoreValue((state) => selectClaim(state, claimId));
  const { form, isSaving, submitForm, closeEditor } = useEditor({
    defaultValues: buildClaimValues(savedClaim),
    validateValues: isNotesOnly ? validateNotesForm : validateClaimForm,
  });
  useInitialFocus(form, isNotesOnly ? 'notes' : null);

  async function saveClaim(fields) {
    await updateClaim(claimId, fields);
    closeEditor();
  }

  return (
    <StackScreenFrame
      title={isNotesOnly ? 'Notes' : 'Edit Claim'}
      isEditor
      footer={
        <ActionButton
          title={isNotesOnly ? 'Save' : 'Save Claim'}
          isBusy={isSaving}
          onPress={() => submitForm(saveClaim)}
        />
      }
    >
      <ScrollBody>
        {isNotesOnly ? (
          <SectionCard>
            <NotesField form={form} />
          </SectionCard>
        ) : (
          <ClaimFields form={form} savedClaim={savedClaim} />
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}
