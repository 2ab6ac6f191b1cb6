import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import ActionButton from '../../../components/buttons/ActionButton.js';
import ButtonRow from '../../../components/buttons/ButtonRow.js';
import NoticeBanner from '../../../components/feedback/NoticeBanner.js';
import FieldMessage from '../../../components/fields/FieldMessage.js';
import BottomSheet from '../../../components/overlays/BottomSheet.js';
import useSheetAction from './useSheetAction.js';

/**
 * A short form in a sheet, which closes once `onSave(fields)` or `secondaryAction.run` resolves.
 * It asks about unsaved input inline, because iOS presents one modal at a time.
 */
export default function FormSheet({ title, form, onSave, secondaryAction, onClose, children }) {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { runAndClose, isBusy, errorMessage } = useSheetAction(onClose);

  const discardFooter = (
    <>
      <NoticeBanner title="Discard changes?" />
      <ButtonRow>
        <ActionButton
          title="Keep Editing"
          variant="secondary"
          onPress={() => setIsConfirmingDiscard(false)}
        />
        <ActionButton title="Discard" variant="danger" onPress={onClose} />
      </ButtonRow>
    </>
  );

  const saveFooter = (
    <>
      {errorMessage && <FieldMessage message={errorMessage} />}
      <ButtonRow>
        {secondaryAction && (
          <ActionButton
            title={secondaryAction.title}
            variant={secondaryAction.variant}
            onPress={() => runAndClose(secondaryAction.run)}
          />
        )}
        <ActionButton
          title="Save"
          isBusy={isBusy}
          onPress={() => form.handleSubmit((fields) => runAndClose(() => onSave(fields)))()}
        />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      title={title}
      footer={isConfirmingDiscard ? discardFooter : saveFooter}
      onClose={isDirty ? () => setIsConfirmingDiscard(!isConfirmingDiscard) : onClose}
    >
      {children}
    </BottomSheet>
  );
}
