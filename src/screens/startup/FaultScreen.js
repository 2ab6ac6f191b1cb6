import ActionButton from '../../components/ActionButton.js';
import AppLogo from '../../components/AppLogo.js';
import MessagePanel from '../../components/MessagePanel.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollBody from '../../components/ScrollBody.js';
import TopBar from '../../components/TopBar.js';

/** A full-screen error that renders outside the navigator. */
export default function FaultScreen({ actionTitle, onAction, ...panelProps }) {
  return (
    <ScreenFrame topBar={<TopBar isLarge title="Dockslip" leading={<AppLogo size={30} />} />}>
      <ScrollBody>
        <MessagePanel icon="alert-circle-outline" tone="danger" {...panelProps}>
          <ActionButton title={actionTitle} onPress={onAction} />
        </MessagePanel>
      </ScrollBody>
    </ScreenFrame>
  );
}
