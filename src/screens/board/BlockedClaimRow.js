import { memo } from 'react';
import { StyleSheet } from 'react-native';
import ToneChip from '../../components/display/ToneChip.js';
import WrapRow from '../../components/layout/WrapRow.js';
import ListRow from '../../components/lists/ListRow.js';
import { formatReference } from '../../domain/claim.js';
import { listMissingEvidence } from '../../domain/readiness.js';
import { spacing } from '../../theme/index.js';
import { joinText } from '../../utils/text.js';
import useOpenClaim from '../shared/claims/useOpenClaim.js';

function BlockedClaimRow({ claim }) {
  const openClaim = useOpenClaim(claim.id);
  const title = joinText([claim.carrier, formatReference(claim)]);
  const labels = listMissingEvidence(claim);

  return (
    <ListRow
      title={title}
      label={`${title}: ${labels.join(', ')} missing`}
      hasChevron
      onPress={openClaim}
    >
      <WrapRow gap={6} style={styles.chips}>
        {labels.map((label) => (
          <ToneChip key={label} text={label} icon="ellipse-outline" tone="warning" />
        ))}
      </WrapRow>
    </ListRow>
  );
}

export default memo(BlockedClaimRow);

const styles = StyleSheet.create({
  chips: { marginTop: spacing.xs },
});
