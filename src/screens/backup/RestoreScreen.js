import { useCallback } from 'react';
import ActionButton from '../../components/buttons/ActionButton.js';
import MessagePanel from '../../components/feedback/MessagePanel.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useActions } from '../../context/StoreContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import { describeCause, describeRefusal } from './failureMessages.js';
import InspectionPanel from './InspectionPanel.js';
import RestoreReview from './RestoreReview.js';
import TaskProgress from './TaskProgress.js';
import useInspection from './useInspection.js';
import useReplacement from './useReplacement.js';
import useRestorePicker from './useRestorePicker.js';

export default function RestoreScreen({ route }) {
  const { file } = route.params;
  const { inspectBackup, restoreBackup } = useActions();
  const { formatCount } = useNumberFormat();
  const pickAndRestore = useRestorePicker();
  const replacement = useReplacement();
  const { percent, result, error, retryInspection } = useInspection(
    useCallback((onProgress) => inspectBackup(file, onProgress), [inspectBackup, file]),
  );
  const refusal = error && describeRefusal(error);

  function replaceWithBackup() {
    replacement.runReplacement(
      (onProgress) => restoreBackup(result, onProgress),
      `${formatCount(result.backup.claimCount, 'claim')} restored`,
    );
  }

  function renderBody() {
    if (result) return <RestoreReview inspection={result} />;
    if (!error) return <InspectionPanel title="Checking the backup…" percent={percent} />;
    return (
      <MessagePanel
        icon="document-outline"
        tone="danger"
        title={refusal?.title ?? 'Couldn’t check the backup'}
        message={`${refusal?.message ?? describeCause(error)} Nothing on this phone has changed.`}
      />
    );
  }

  function renderFooter() {
    if (refusal) return <ActionButton title="Choose Another File" onPress={pickAndRestore} />;
    if (error) return <ActionButton title="Try Again" onPress={retryInspection} />;
    if (replacement.percent !== null) {
      return <TaskProgress label="Restoring…" percent={replacement.percent} />;
    }
    return (
      <ActionButton title="Replace With Backup" disabled={!result} onPress={replaceWithBackup} />
    );
  }

  return (
    <StackScreenFrame
      title={file.isUndoCopy ? 'Undo Restore' : 'Restore'}
      isEditor
      footer={renderFooter()}
    >
      <ScrollBody>{renderBody()}</ScrollBody>
    </StackScreenFrame>
  );
}
