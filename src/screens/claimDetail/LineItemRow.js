import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import useNumberFormat from '../../context/useNumberFormat.js';
import { getLineName } from '../../domain/lineItems.js';
import { calculateLineValue } from '../../domain/value.js';
import { describeLine } from '../shared/claims/lineText.js';
import useDeleteLine from '../shared/claims/useDeleteLine.js';
import AmountRow from './AmountRow.js';

/** `note` and `noteColor` come from describeLineNote, which needs the claim's other lines. */
function LineItemRow({ lineItem, note, noteColor }) {
  const navigation = useNavigation();
  const numberFormat = useNumberFormat();
  const deleteLine = useDeleteLine();

  return (
    <AmountRow
      name={getLineName(lineItem)}
      subtitle={describeLine(lineItem, numberFormat)}
      amountText={numberFormat.formatMoney(calculateLineValue(lineItem))}
      isExcluded={lineItem.resolved}
      note={note}
      noteColor={noteColor}
      onPress={() =>
        navigation.navigate('LineEditor', { claimId: lineItem.claimId, lineItemId: lineItem.id })
      }
      onDelete={() => deleteLine(lineItem)}
    />
  );
}

export default memo(LineItemRow);
