import { useNavigation } from '@react-navigation/native';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import useGuardedAction from '../shared/forms/useGuardedAction.js';
import { describeFailure } from './failureMessages.js';

/** Returns a function that opens the file picker, and then the Restore screen on the picked file. */
export default function useRestorePicker() {
  const navigation = useNavigation();
  const { pickBackupFile } = useActions();
  const { reportFailure } = useToast();
  const { runAction } = useGuardedAction((error) =>
    reportFailure(
      describeFailure('Couldn’t open that file. If it is in the cloud, download it first.', error),
      error,
    ),
  );

  return () =>
    runAction(async () => {
      const file = await pickBackupFile();
      if (file) navigation.navigate('Restore', { file });
    });
}
