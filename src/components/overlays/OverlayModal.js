import { Modal } from 'react-native';

/** An edge-to-edge transparent modal, visible while mounted. Android's Back calls `onClose`. */
export default function OverlayModal({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
