import StackScreenFrame from '../shared/frames/StackScreenFrame.js';

export default function BoardSectionScreen() {
  return <StackScreenFrame title="BoardSection" />;
}
