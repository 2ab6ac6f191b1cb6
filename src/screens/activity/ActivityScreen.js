import CardList from '../../components/lists/CardList.js';
import RowDivider from '../../components/lists/RowDivider.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import ActivityRow from './ActivityRow.js';
import ActivityStatusRow from './ActivityStatusRow.js';
import useActivity from './useActivity.js';

function renderEntry(entry, index) {
  return (
    <>
      {index > 0 && <RowDivider />}
      <ActivityRow entry={entry} />
    </>
  );
}

export default function ActivityScreen({ route }) {
  const { entries, status, retryRead } = useActivity(route.params.claimId);
  return (
    <StackScreenFrame title="Activity">
      <CardList
        items={entries}
        renderRow={renderEntry}
        header={<ActivityStatusRow status={status} onRetry={retryRead} />}
      />
    </StackScreenFrame>
  );
}
