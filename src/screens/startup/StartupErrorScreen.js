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
  corrupt: {
    title: 'Your records file is damaged',
    message:
      'Dockslip can’t read it and has left it as it is. Restart the phone and try again. Don’t uninstall the app: that deletes the file.',
  },
};

const DEFAULT_PANEL = {
  title: 'Couldn’t open your records',
  message: 'Nothing has been deleted. Check that the phone has free storage, then try again.',
};

export default function StartupErrorScreen() {
  const errorCode = useStoreValue((state) => state.startupErrorCode);
  const { loadStartupData } = useActions();
  return (
    <ErrorScreen
      {...(PANEL_BY_ERROR_CODE[errorCode] ?? DEFAULT_PANEL)}
      actionTitle="Try Again"
      onAction={loadStartupData}
    />
  );
}
