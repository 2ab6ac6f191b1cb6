import ActionButton from '../../components/buttons/ActionButton.js';
import ButtonRow from '../../components/buttons/ButtonRow.js';
import MessagePanel from '../../components/feedback/MessagePanel.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useActions } from '../../context/StoreContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { describeCause } from '../backup/failureMessages.js';
import InspectionPanel from '../backup/InspectionPanel.js';
import TaskProgress from '../backup/TaskProgress.js';
import useInspection from '../backup/useInspection.js';
import useReplacement from '../backup/useReplacement.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import RecoveryReport from './RecoveryReport.js';

function isNothingReadable({ completeCount, incompleteClaims, hasLostClaims }) {
  return hasLostClaims && completeCount + incompleteClaims.length === 0;
}

export default function RecoveredRecordsScreen({ navigation }) {
  const { findRecoverableRecords, keepRecoveredRecords } = useActions();
  const { formatCount } = useNumberFormat();
  const replacement = useReplacement();
  const { percent, result, error, retryInspection } = useInspection(findRecoverableRecords);

  async function keepClaims(claimCount, droppedClaims) {
    const isReplaced = await replacement.runReplacement(
      (onProgress) => keepRecoveredRecords(droppedClaims, onProgress),
      `${formatCount(claimCount, 'claim')} recovered`,
    );
    // The failed attempt may have changed the staging database.
    if (!isReplaced) retryInspection();
  }

  function renderBody() {
    if (!result && !error) return <InspectionPanel title="Reading the claims…" percent={percent} />;
    if (result && !isNothingReadable(result)) return <RecoveryReport report={result} />;
    return (
      <MessagePanel
        icon="medkit-outline"
        tone="danger"
        title={error ? 'Couldn’t read the file' : 'No claim can be read'}
        message={error ? describeCause(error) : 'Restore a backup, or start with no claims.'}
      />
    );
  }

  function renderFooter() {
    if (error) return <ActionButton title="Try Again" onPress={retryInspection} />;
    if (!result) return null;
    if (isNothingReadable(result)) {
      return <ActionButton title="See Other Options" onPress={() => navigation.goBack()} />;
    }
    if (replacement.percent !== null) {
      return <TaskProgress label="Recovering…" percent={replacement.percent} />;
    }
    const { completeCount, incompleteClaims } = result;
    return (
      <ButtonRow>
        {incompleteClaims.length > 0 && (
          <ActionButton
            title="Keep Incomplete Too"
            variant="secondary"
            onPress={() => keepClaims(completeCount + incompleteClaims.length, [])}
          />
        )}
        {(completeCount > 0 || incompleteClaims.length === 0) && (
          <ActionButton
            title={`Keep ${formatCount(completeCount, 'Claim')}`}
            onPress={() => keepClaims(completeCount, incompleteClaims)}
          />
        )}
      </ButtonRow>
    );
  }

  return (
    <StackScreenFrame title="Recover" isEditor footer={renderFooter()}>
      <ScrollBody>{renderBody()}</ScrollBody>
    </StackScreenFrame>
  );
}
