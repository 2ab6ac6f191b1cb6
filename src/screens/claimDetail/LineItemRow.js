import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import ListRow from '../../components/lists/ListRow.js';
import SwipeToDeleteRow from '../../components/lists/SwipeToDeleteRow.js';
import { useSettings } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { CONDITION_LABELS, getLineName } from '../../domain/lineItems.js';
import { calculateLineValue, countAffectedUnits } from '../../domain/value.js';
import { colors } from '../../theme/index.js';
import { formatMoney } from '../../utils/money.js';
import { formatInteger } from '../../utils/quantity.js';
import { joinText } from '../../utils/text.js';
import useDeleteLine from '../shared/claims/useDeleteLine.js';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function describeNote(lineItem) {
  if (lineItem.resolved) return { text: 'Resolved, not counted', color: colors.success };
  if (countAffectedUnits(lineItem) > 0) return null;
  return { text: 'Adds nothing to the estimate', color: colors.warning };
}

function LineItemRow({ lineItem }) {
  const navigation = useNavigation();
  const { currency } = useSettings();
  const { trackWrite } = useToast();
  const deleteLine = useDeleteLine();

  const name = getLineName(lineItem);
  const valueText = formatMoney(calculateLineValue(lineItem), currency);
  const unitText = formatMoney(lineItem.unitValueMinor, currency);
  const subtitle = joinText([
    CONDITION_LABELS[lineItem.condition],
    `${formatInteger(countAffectedUnits(lineItem))} × ${unitText}`,
  ]);
  const note = describeNote(lineItem);
  const handleDelete = () => trackWrite(deleteLine(lineItem));

  const renderRow = (isSwipedOpen) => (
    <ListRow
      disabled={isSwipedOpen}
      title={name}
      subtitle={subtitle}
      value={
        <AppText variant="amount" style={lineItem.resolved && styles.resolvedValue}>
          {valueText}
        </AppText>
      }
      accessibilityActions={DELETE_ACTIONS}
      onAccessibilityAction={handleDelete}
      onPress={() =>
        navigation.navigate('LineEditor', { claimId: lineItem.claimId, lineItemId: lineItem.id })
      }
    >
      {note && (
        <AppText variant="captionStrong" color={note.color}>
          {note.text}
        </AppText>
      )}
    </ListRow>
  );

  return <SwipeToDeleteRow name={name} onDelete={handleDelete} renderRow={renderRow} />;
}

export default memo(LineItemRow);

const styles = StyleSheet.create({
  resolvedValue: { color: colors.placeholder, textDecorationLine: 'line-through' },
});
