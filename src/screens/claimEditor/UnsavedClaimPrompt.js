import ActionButton from '../../components/buttons/ActionButton.js';
import MessagePanel from '../../components/feedback/MessagePanel.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useActions } from '../../context/StoreContext.js';
import { formatReference } from '../../domain/claim.js';
import { formatDate } from '../../utils/calendarDate.js';
import { joinText, truncateText } from '../../utils/text.js';
import useGuardedAction from '../shared/forms/useGuardedAction.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';

const MAX_PREVIEW_LENGTH = 60;

export default function UnsavedClaimPrompt({ values, onContinue, onDiscarded }) {
  const { discardUnsavedClaim } = useActions();
  const { runAction, isBusy } = useGuardedAction();
  const summary = joinText(
    [
      truncateText(values.carrier, MAX_PREVIEW_LENGTH),
      truncateText(formatReference(values), MAX_PREVIEW_LENGTH),
      `Delivered ${formatDate(values.deliveryDate)}`,
    ],
    '\n',
  );

  return (
    <StackScreenFrame title="New Claim" isEditor>
      <ScrollBody>
        <MessagePanel
          icon="document-text-outline"
          title="You have an unsaved claim"
          message={summary}
        >
          <ActionButton title="Continue This Claim" onPress={onContinue} />
          <ActionButton
            title="Discard and Start New"
            variant="dangerOutline"
            isBusy={isBusy}
            onPress={() => runAction(() => discardUnsavedClaim().then(onDiscarded))}
          />
        </MessagePanel>
      </ScrollBody>
    </StackScreenFrame>
  );
}
