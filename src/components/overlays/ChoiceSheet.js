import ActionButton from '../buttons/ActionButton.js';
import BottomSheet from './BottomSheet.js';

/** Holds a picker whose displayed value is committed by Done. */
export default function ChoiceSheet({ title, onDone, onClose, children }) {
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<ActionButton title="Done" onPress={onDone} />}
      isFlush
    >
      {children}
    </BottomSheet>
  );
}
