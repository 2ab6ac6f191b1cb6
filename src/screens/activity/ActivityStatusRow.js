import TextButton from '../../components/buttons/TextButton.js';
import ListRow from '../../components/lists/ListRow.js';
import { colors } from '../../theme/index.js';

export default function ActivityStatusRow({ status, onRetry }) {
  if (status === 'loaded') return null;
  if (status === 'loading') return <ListRow subtitle="Loading activity…" />;
  return (
    <ListRow
      title="Couldn’t read the activity."
      titleColor={colors.danger}
      value={<TextButton title="Try Again" onPress={onRetry} />}
    />
  );
}
