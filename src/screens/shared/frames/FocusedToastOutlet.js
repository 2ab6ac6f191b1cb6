import { useIsFocused } from '@react-navigation/native';
import { ToastOutlet } from '../../../context/ToastContext.js';

export default function FocusedToastOutlet() {
  const isFocused = useIsFocused();
  return <ToastOutlet isVisible={isFocused} />;
}
