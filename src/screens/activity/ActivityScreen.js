import CardList from '../../components/lists/CardList.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import ActivityRow from './ActivityRow.js';
import ActivityStatusRow from './ActivityStatusRow.js';
import useActivity from './useActivity.js';

const renderEntry = (entry) => <ActivityRow entry={entry} />;

export default function ActivityScreen({ route }) {
  const { entries, status, retryRead } = useActivity(route.params.claimId);
  return (
    <StackScreenFrame title="Activity">
      <CardList
        items={entries}
        renderRow={renderEntry}
        hasDividers
        header={<ActivityStatusRow status={status} onRetry={retryRead} />}
      />
    </StackScreenFrame>
  );
}
