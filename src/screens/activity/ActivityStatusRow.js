import TextButton from '../../components/buttons/TextButton.js';
import ListRow from '../../components/lists/ListRow.js';
import { useActions } from '../../context/StoreContext.js';
import { colors } from '../../theme/index.js';

export default function ActivityStatusRow({ status, onRetry }) {
  const { openRecovery } = useActions();
  if (status === 'loaded') return null;
  if (status === 'loading') return <ListRow subtitle="Loading activity…" />;
  return (
    <ListRow
      title="Couldn’t read the activity."
      titleColor={colors.danger}
      subtitle={status === 'damaged' && 'The records file is damaged.'}
      value={
        status === 'damaged' ? (
          <TextButton title="Recover" onPress={openRecovery} />
        ) : (
          <TextButton title="Try Again" onPress={onRetry} />
        )
      }
    />
  );
}
