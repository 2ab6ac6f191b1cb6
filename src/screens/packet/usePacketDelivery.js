import { useDependencies } from '../../context/DependenciesContext.js';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { formatReference } from '../../domain/claim.js';
import useGuardedAction from '../shared/forms/useGuardedAction.js';

/** Copy and Share Text. Each is logged only after it has succeeded. */
export default function usePacketDelivery(claim, packetText) {
  const { copyText, shareText } = useDependencies();
  const { logActivity } = useActions();
  const { reportSuccess, reportFailure } = useToast();
  const copyAction = useGuardedAction(() =>
    reportFailure('Couldn’t copy the packet. Try again, or use Share Text.'),
  );
  const shareAction = useGuardedAction(() =>
    reportFailure('Couldn’t share the packet. Try again, or use Copy.'),
  );

  function logDelivery(detail) {
    return logActivity([claim.id], { kind: 'packetCopied', detail }).then(
      () => reportSuccess(detail),
      () => reportFailure(`${detail}, but it couldn’t be added to the activity log.`),
    );
  }

  async function copyPacket() {
    await copyText(packetText);
    await logDelivery('Packet copied');
  }

  async function sharePacket() {
    const title = `Freight claim, ${claim.carrier}, ${formatReference(claim)}`;
    if (await shareText({ title, text: packetText })) await logDelivery('Packet shared');
  }

  return {
    copyPacket: () => copyAction.runAction(copyPacket),
    sharePacket: () => shareAction.runAction(sharePacket),
    isSharing: shareAction.isBusy,
  };
}
