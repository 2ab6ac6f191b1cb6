import { useIsFocused } from '@react-navigation/native';
import { ToastOutlet } from '../../../context/ToastContext.js';

export default function FocusedToastOutlet(props) {
  return useIsFocused() ? <ToastOutlet {...props} /> : null;
}
