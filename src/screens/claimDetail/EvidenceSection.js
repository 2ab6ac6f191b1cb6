import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import TextButton from '../../components/buttons/TextButton.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import TitledSection from '../../components/layout/TitledSection.js';
import RowGroup from '../../components/lists/RowGroup.js';
import { countRequiredEvidence } from '../../domain/readiness.js';
import { spacing } from '../../theme/index.js';
import EvidenceRow from '../evidence/EvidenceRow.js';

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
      {/* Never collapsed, so that no missing item is hidden. */}
      <RowGroup>
        {evidenceItems
          .filter(({ required }) => required)
          .map((item) => (
            <EvidenceRow key={item.id} item={item} />
          ))}
      </RowGroup>
    </TitledSection>
  );
}

export default memo(EvidenceSection);

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
