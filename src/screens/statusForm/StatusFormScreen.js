import StackScreenFrame from '../shared/frames/StackScreenFrame.js';

export default function StatusFormScreen() {
  return <StackScreenFrame title="StatusForm" />;
}
