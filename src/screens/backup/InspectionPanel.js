import ProgressBar from '../../components/display/ProgressBar.js';
import MessagePanel from '../../components/feedback/MessagePanel.js';

/** The state of a screen whose `useInspection` is still running. */
export default function InspectionPanel({ title, percent }) {
  return (
    <MessagePanel icon="search-outline" title={title} message="Nothing on this phone changes yet.">
      <ProgressBar label={title} value={percent ?? 0} total={100} />
    </MessagePanel>
  );
}
