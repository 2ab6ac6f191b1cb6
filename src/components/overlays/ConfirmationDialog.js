import ActionButton from '../buttons/ActionButton.js';
import ButtonRow from '../buttons/ButtonRow.js';
import DialogFrame from './DialogFrame.js';

/** Android's Back button answers false. */
export default function ConfirmationDialog({
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = true,
  onAnswer,
  ...frameProps
}) {
  return (
    <DialogFrame
      {...frameProps}
      tone={isDestructive ? 'danger' : 'info'}
      onClose={() => onAnswer(false)}
    >
      <ButtonRow>
        <ActionButton title={cancelTitle} variant="secondary" onPress={() => onAnswer(false)} />
        <ActionButton
          title={confirmTitle}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
      </ButtonRow>
    </DialogFrame>
  );
}
