import StackScreenFrame from '../shared/frames/StackScreenFrame.js';

export default function PacketSettingsScreen() {
  return <StackScreenFrame title="PacketSettings" />;
}
