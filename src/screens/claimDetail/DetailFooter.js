import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/buttons/ActionButton.js';
import ColumnRow from '../../components/layout/ColumnRow.js';
import { isWaiting } from '../../domain/status.js';
import { spacing } from '../../theme/index.js';
import useAddLine from '../shared/claims/useAddLine.js';

/** Preview Packet, beside the main action of the claim's stage if that is another one. */
export default function DetailFooter({ claim }) {
  const navigation = useNavigation();
  const addLine = useAddLine(claim.id, claim.lineItems.length);
  const openScreen = (name) => navigation.navigate(name, { claimId: claim.id });

  if (!isWaiting(claim) && claim.lineItems.length > 0) {
    return (
      <ActionButton
        title="Preview Packet"
        icon="document-text-outline"
        onPress={() => openScreen('Packet')}
      />
    );
  }
  return (
    <ColumnRow minColumnWidth={136} rowGap={spacing.sm}>
      <ActionButton
        title="Preview Packet"
        variant="secondary"
        onPress={() => openScreen('Packet')}
      />
      {isWaiting(claim) ? (
        <ActionButton title="Log Update" onPress={() => openScreen('LogUpdate')} />
      ) : (
        <ActionButton title="Add Line" icon="add" onPress={addLine} />
      )}
    </ColumnRow>
  );
}
