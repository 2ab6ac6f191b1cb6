import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import ListRow from '../../components/lists/ListRow.js';
import SwipeToDeleteRow from '../../components/lists/SwipeToDeleteRow.js';
import { useToast } from '../../context/ToastContext.js';
import { colors } from '../../theme/index.js';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A line or an adjustment. `onDelete` returns a promise, whose rejection is reported. */
export default function AmountRow({
  name,
  subtitle,
  amountText,
  isExcluded = false,
  note,
  noteColor,
  onPress,
  onDelete,
}) {
  const { trackWrite } = useToast();
  const handleDelete = () => trackWrite(onDelete());

  const renderRow = (isSwipedOpen) => (
    <ListRow
      disabled={isSwipedOpen}
      title={name}
      subtitle={subtitle}
      value={
        <AppText variant="amount" style={isExcluded && styles.excludedAmount}>
          {amountText}
        </AppText>
      }
      accessibilityActions={DELETE_ACTIONS}
      onAccessibilityAction={handleDelete}
      onPress={onPress}
    >
      {note && (
        <AppText variant="captionStrong" color={noteColor}>
          {note}
        </AppText>
      )}
    </ListRow>
  );

  return <SwipeToDeleteRow name={name} onDelete={handleDelete} renderRow={renderRow} />;
}

const styles = StyleSheet.create({
  excludedAmount: { color: colors.placeholder, textDecorationLine: 'line-through' },
});
