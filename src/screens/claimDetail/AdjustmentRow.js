import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import useNumberFormat from '../../context/useNumberFormat.js';
import { getAdjustmentKindLabel } from '../../domain/adjustments.js';
import useDeleteAdjustment from '../shared/claims/useDeleteAdjustment.js';
import AmountRow from './AmountRow.js';

function AdjustmentRow({ adjustment }) {
  const navigation = useNavigation();
  const { formatMoney } = useNumberFormat();
  const deleteAdjustment = useDeleteAdjustment();
  const { id: adjustmentId, claimId } = adjustment;

  return (
    <AmountRow
      name={adjustment.label}
      subtitle={getAdjustmentKindLabel(adjustment)}
      amountText={formatMoney(adjustment.amountMinor)}
      onPress={() => navigation.navigate('AdjustmentEditor', { claimId, adjustmentId })}
      onDelete={() => deleteAdjustment(adjustment)}
    />
  );
}

export default memo(AdjustmentRow);
