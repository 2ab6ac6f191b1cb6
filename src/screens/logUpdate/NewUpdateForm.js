import ActionButton from '../../components/buttons/ActionButton.js';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import TitledSection from '../../components/layout/TitledSection.js';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useToday } from '../../context/TodayContext.js';
import { getNextActionText } from '../../domain/claim.js';
import { buildLogUpdate, buildLogValues, validateLogForm } from '../../domain/forms/logForm.js';
import { canEditNextAction } from '../../domain/status.js';
import FormHeading from '../shared/claims/FormHeading.js';
import NextActionFields from '../shared/forms/NextActionFields.js';
import useEditor from '../shared/forms/useEditor.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import NoteCard from './NoteCard.js';

export default function NewUpdateForm({ claim, isActionDone }) {
  const { getCurrentTime } = useDependencies();
  const { logUpdate } = useActions();
  const { reportSuccess } = useToast();
  const today = useToday();
  const doneAction = isActionDone ? getNextActionText(claim) : undefined;

  const { form, isSaving, submitForm, closeEditor } = useEditor({
    defaultValues: buildLogValues(claim, { today, isActionDone }),
    validateValues: (values) => validateLogForm(values, { today, doneAction }),
  });

  async function saveUpdate(fields) {
    const change = await logUpdate(
      claim.id,
      buildLogUpdate(fields, getCurrentTime().toISOString()),
    );
    if (change.claim !== change.previousClaim) reportSuccess('Update logged');
    closeEditor();
  }

  return (
    <StackScreenFrame
      title="Log Update"
      isEditor
      footer={
        <ActionButton title="Save" isBusy={isSaving} onPress={() => submitForm(saveUpdate)} />
      }
    >
      <ScrollBody>
        <FormHeading claim={claim} detail={claim.carrierContact} />
        {isActionDone && <NoticeBanner tone="success" title={`Done: ${doneAction}`} />}
        <NoteCard form={form} />
        {canEditNextAction(claim) && (
          <TitledSection title="Follow-up">
            <NextActionFields form={form} defaultAction={doneAction} />
          </TitledSection>
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}
