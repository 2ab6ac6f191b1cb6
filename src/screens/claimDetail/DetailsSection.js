import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import TitledSection from '../../components/layout/TitledSection.js';
import ListRow from '../../components/lists/ListRow.js';
import RowGroup from '../../components/lists/RowGroup.js';
import memoizeShallow from '../../components/memoizeShallow.js';
import { colors, spacing } from '../../theme/index.js';
import { formatDate } from '../../utils/calendarDate.js';
import { truncateText } from '../../utils/text.js';
import FactGrid from './FactGrid.js';

const MAX_NOTES_PREVIEW_LENGTH = 600;

function NotesRow({ claimId, notes }) {
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('EditClaim', { claimId, isNotesOnly: true });
  if (!notes) {
    return (
      <ListRow
        title="Add notes"
        subtitle="Printed in the packet."
        titleColor={colors.primary}
        hasChevron
        onPress={openEditor}
      />
    );
  }

  const notesPreview = truncateText(notes, MAX_NOTES_PREVIEW_LENGTH);
  return (
    <ListRow label={`Notes: ${notesPreview}`} hasChevron onPress={openEditor}>
      <AppText variant="overline">Notes</AppText>
      <AppText numberOfLines={8}>{notesPreview}</AppText>
    </ListRow>
  );
}

function DetailsSection({ claim }) {
  const textByName = {
    'Delivery date': formatDate(claim.deliveryDate),
    'Due date': formatDate(claim.dueDate),
    'Ship date': claim.shipDate && formatDate(claim.shipDate),
    'Discovered on': claim.discoveredDate && formatDate(claim.discoveredDate),
    'Shipped from': claim.origin,
    Weight: claim.weight,
    'Received by': claim.receiver,
    Location: claim.location,
  };

  return (
    <TitledSection title="Shipment and notes" isFlush>
      <RowGroup>
        <View style={styles.facts}>
          <FactGrid textByName={textByName} />
          <AppText variant="caption">Press and hold a value to copy it.</AppText>
        </View>
        <NotesRow claimId={claim.id} notes={claim.notes} />
      </RowGroup>
    </TitledSection>
  );
}

export default memoizeShallow(DetailsSection);

const styles = StyleSheet.create({
  facts: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
