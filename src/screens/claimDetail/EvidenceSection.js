import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import TextButton from '../../components/buttons/TextButton.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import TitledSection from '../../components/layout/TitledSection.js';
import ExpandableRows from '../../components/lists/ExpandableRows.js';
import { countRequiredEvidence } from '../../domain/readiness.js';
import { spacing } from '../../theme/index.js';
import EvidenceRow from '../evidence/EvidenceRow.js';

const COLLAPSED_ITEM_COUNT = 8;

function EvidenceSection({ claimId, evidenceItems }) {
  const navigation = useNavigation();
  const { satisfiedCount, requiredCount } = countRequiredEvidence({ evidenceItems });

  return (
    <TitledSection
      title={`Evidence · ${satisfiedCount} of ${requiredCount} required`}
      action={
        <TextButton
          title={`All ${evidenceItems.length} items`}
          onPress={() => navigation.navigate('Evidence', { claimId })}
        />
      }
      isFlush
    >
      <View style={styles.progress}>
        <ProgressBar label="Required evidence" value={satisfiedCount} total={requiredCount} />
      </View>
      <ExpandableRows
        name="Required evidence"
        items={evidenceItems.filter(({ required }) => required)}
        collapsedCount={COLLAPSED_ITEM_COUNT}
        renderRow={(item) => <EvidenceRow key={item.id} item={item} />}
      />
    </TitledSection>
  );
}

export default memo(EvidenceSection);

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
