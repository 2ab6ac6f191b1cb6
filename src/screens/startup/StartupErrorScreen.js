import TextButton from '../../components/buttons/TextButton.js';
import { useActions, useStoreValue } from '../../context/StoreContext.js';
import ErrorScreen from './ErrorScreen.js';

const PANEL_BY_ERROR_CODE = {
  newerVersion: {
    icon: 'arrow-up-circle-outline',
    tone: 'info',
    title: 'Update Dockslip',
    message:
      'Your records were saved by a newer version. They have not been changed. Update the app to open them.',
  },
  diskFull: {
    title: 'The phone’s storage is full',
    message: 'Nothing has been deleted. Free some storage, then try again.',
  },
};

const DEFAULT_PANEL = {
  title: 'Couldn’t open your records',
  message: 'Nothing has been deleted. Try again, and restart the phone if that doesn’t help.',
};

export default function StartupErrorScreen() {
  const errorCode = useStoreValue((state) => state.startupErrorCode);
  const { loadStartupData, openRecovery } = useActions();
  const panel = PANEL_BY_ERROR_CODE[errorCode];
  return (
    <ErrorScreen {...(panel ?? DEFAULT_PANEL)} actionTitle="Try Again" onAction={loadStartupData}>
      {!panel && <TextButton title="Recover or Restore" variant="strong" onPress={openRecovery} />}
    </ErrorScreen>
  );
}
