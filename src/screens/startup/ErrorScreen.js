import ActionButton from '../../components/buttons/ActionButton.js';
import AppLogo from '../../components/display/AppLogo.js';
import MessagePanel from '../../components/feedback/MessagePanel.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import TopBar from '../../components/layout/TopBar.js';

/** A full-screen error that renders outside the navigator. */
export default function ErrorScreen({ actionTitle, onAction, children, ...panelProps }) {
  return (
    <ScreenFrame topBar={<TopBar isLarge title="Dockslip" leading={<AppLogo size={30} />} />}>
      <ScrollBody>
        <MessagePanel icon="alert-circle-outline" tone="danger" {...panelProps}>
          <ActionButton title={actionTitle} onPress={onAction} />
          {children}
        </MessagePanel>
      </ScrollBody>
    </ScreenFrame>
  );
}
