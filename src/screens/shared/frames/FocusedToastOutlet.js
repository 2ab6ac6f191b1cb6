import { useIsFocused } from '@react-navigation/native';
import { ToastOutlet } from '../../../context/ToastContext.js';

export default function FocusedToastOutlet() {
  return useIsFocused() ? <ToastOutlet /> : null;
}
