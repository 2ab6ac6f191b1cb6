import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/buttons/ActionButton.js';
import MessagePanel from '../../components/feedback/MessagePanel.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import HistoryNotice from '../shared/notices/HistoryNotice.js';

const PANEL_BY_HISTORY_STATUS = {
  loading: {
    title: 'Adding up your claims',
    message: 'The figures appear here as soon as every claim is read.',
  },
  failed: {
    tone: 'neutral',
    title: 'No figures to show',
    message: 'The Summary counts every claim. Without the closed ones, its totals would be wrong.',
  },
  loaded: {
    title: 'Nothing to add up yet',
    message:
      'Once you log a claim, this page shows what is with the carrier, for how long, and what came back.',
  },
};

/** Shown in place of the figures while the history is missing, and when there are no claims. */
export default function SummaryPlaceholder({ historyStatus }) {
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <HistoryNotice />
      <MessagePanel icon="stats-chart" {...PANEL_BY_HISTORY_STATUS[historyStatus]}>
        {historyStatus === 'loaded' && (
          <ActionButton
            title="New Claim"
            icon="add"
            onPress={() => navigation.replace('NewClaim')}
          />
        )}
      </MessagePanel>
    </ScrollBody>
  );
}
