import StackScreenFrame from '../shared/frames/StackScreenFrame.js';

export default function LogUpdateScreen() {
  return <StackScreenFrame title="LogUpdate" />;
}
