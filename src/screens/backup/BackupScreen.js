import StackScreenFrame from '../shared/frames/StackScreenFrame.js';

export default function BackupScreen() {
  return <StackScreenFrame title="Backup" />;
}
