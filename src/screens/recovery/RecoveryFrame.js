import ActionButton from '../../components/buttons/ActionButton.js';
import AppLogo from '../../components/display/AppLogo.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import TopBar from '../../components/layout/TopBar.js';
import { useActions, useStoreValue } from '../../context/StoreContext.js';
import FocusedToastOutlet from '../shared/frames/FocusedToastOutlet.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';

/** A pushed screen while the Board still works, and otherwise the app's first screen. */
export default function RecoveryFrame({ isBusy, children }) {
  const hasStarted = useStoreValue((state) => state.startupStatus === 'loaded');
  const { loadStartupData } = useActions();

  if (hasStarted) return <StackScreenFrame title="Damaged Records">{children}</StackScreenFrame>;
  return (
    <ScreenFrame
      topBar={<TopBar isLarge title="Dockslip" leading={<AppLogo size={30} />} />}
      toast={<FocusedToastOutlet />}
      footer={
        <ActionButton
          title="Try Again"
          variant="secondary"
          disabled={isBusy}
          onPress={() => loadStartupData()}
        />
      }
    >
      {children}
    </ScreenFrame>
  );
}
