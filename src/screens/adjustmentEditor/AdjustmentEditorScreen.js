import StackScreenFrame from '../shared/frames/StackScreenFrame.js';

export default function AdjustmentEditorScreen() {
  return <StackScreenFrame title="AdjustmentEditor" />;
}
