import { StyleSheet, View } from 'react-native';
import TextButton from '../../components/buttons/TextButton.js';
import AppText from '../../components/display/AppText.js';
import IconTile from '../../components/display/IconTile.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import SectionCard from '../../components/layout/SectionCard.js';
import RowGroup from '../../components/lists/RowGroup.js';
import { useConfirmation } from '../../context/DialogContext.js';
import { useActions } from '../../context/StoreContext.js';
import { colors, spacing } from '../../theme/index.js';
import IconRow from '../backup/IconRow.js';
import useReplacement from '../backup/useReplacement.js';
import useRestorePicker from '../backup/useRestorePicker.js';
import RecoveryFrame from './RecoveryFrame.js';
import useDamagedFileSharing from './useDamagedFileSharing.js';

const EMPTY_START_DIALOG = {
  icon: 'trash-outline',
  title: 'Start with no claims?',
  message:
    'The damaged file is kept and can be shared, but its claims can no longer be recovered in Dockslip.',
  confirmTitle: 'Start With No Claims',
};

export default function RecoveryScreen({ navigation }) {
  const { startWithNoClaims } = useActions();
  const requestConfirmation = useConfirmation();
  const pickAndRestore = useRestorePicker();
  const shareDamagedFile = useDamagedFileSharing();
  const { percent, runReplacement } = useReplacement();
  const isBusy = percent !== null;

  async function confirmEmptyStart() {
    if (await requestConfirmation(EMPTY_START_DIALOG)) {
      await runReplacement(startWithNoClaims, 'Started with no claims');
    }
  }

  return (
    <RecoveryFrame isBusy={isBusy}>
      <ScrollBody>
        <View style={styles.heading}>
          <IconTile name="medkit-outline" tone="danger" size={96} isRound />
          <AppText role="heading" variant="title" isCentered style={styles.title}>
            Some records can’t be read
          </AppText>
          <AppText color={colors.secondaryText} isCentered>
            The records file is damaged. Dockslip keeps it as it is, whatever you choose.
          </AppText>
        </View>
        <SectionCard isFlush>
          <RowGroup>
            <IconRow
              icon="construct-outline"
              title="Recover What Can Be Read"
              text="First shows what was found."
              disabled={isBusy}
              onPress={() => navigation.navigate('RecoveredRecords')}
            />
            <IconRow
              icon="download-outline"
              title="Restore from Backup"
              text="Choose a backup file."
              disabled={isBusy}
              onPress={pickAndRestore}
            />
            <IconRow
              icon="share-outline"
              title="Share the Damaged File"
              text="Keep a copy somewhere else."
              disabled={isBusy}
              onPress={() => shareDamagedFile()}
            />
          </RowGroup>
        </SectionCard>
        <TextButton
          title="Start With No Claims"
          variant="strong"
          disabled={isBusy}
          onPress={confirmEmptyStart}
        />
      </ScrollBody>
    </RecoveryFrame>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  title: { marginTop: spacing.sm },
});
