import StackScreenFrame from '../shared/frames/StackScreenFrame.js';

export default function SummaryScreen() {
  return <StackScreenFrame title="Summary" />;
}
