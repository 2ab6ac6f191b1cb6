import ActionButton from '../../components/buttons/ActionButton.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useToday } from '../../context/TodayContext.js';
import { buildLogUpdate, buildNoteValues, validateNoteForm } from '../../domain/forms/logForm.js';
import FormHeading from '../shared/claims/FormHeading.js';
import useEditor from '../shared/forms/useEditor.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import NoteCard from './NoteCard.js';

export default function EditEntryForm({ claim, entry }) {
  const { getCurrentTime } = useDependencies();
  const { logUpdate, removeNote } = useActions();
  const { reportUndoable } = useToast();
  const today = useToday();

  const { form, isSaving, submitForm, runTask, closeEditor } = useEditor({
    defaultValues: buildNoteValues(entry),
    validateValues: (values) => validateNoteForm(values, today),
  });

  async function saveEntry(fields) {
    const update = buildLogUpdate(fields, getCurrentTime().toISOString(), entry);
    if (update.note.detail !== entry.detail || update.note.at !== entry.at) {
      await logUpdate(claim.id, update);
    }
    closeEditor();
  }

  async function deleteEntry() {
    await removeNote(entry);
    reportUndoable('Log entry deleted', () => logUpdate(claim.id, { note: entry }));
    closeEditor();
  }

  return (
    <StackScreenFrame
      title="Edit Log Entry"
      isEditor
      footer={<ActionButton title="Save" isBusy={isSaving} onPress={() => submitForm(saveEntry)} />}
    >
      <ScrollBody>
        <FormHeading claim={claim} />
        <NoteCard form={form} />
        <ActionButton
          title="Delete Entry"
          icon="trash-outline"
          variant="dangerOutline"
          onPress={() => runTask(deleteEntry)}
        />
      </ScrollBody>
    </StackScreenFrame>
  );
}
