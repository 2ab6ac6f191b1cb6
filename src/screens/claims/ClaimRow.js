import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import TouchTarget from '../../components/buttons/TouchTarget.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { spacing } from '../../theme/index.js';
import ClaimHeadline from '../shared/claims/ClaimHeadline.js';
import useOpenClaim from '../shared/claims/useOpenClaim.js';
import MatchLines from './MatchLines.js';
import RowStatus from './RowStatus.js';

function ClaimRow({ claim }) {
  const openClaim = useOpenClaim(claim.id);

  // The row has no label of its own, so that screen readers read all of its text.
  return (
    <TouchTarget testID="claim-row" onPress={openClaim}>
      <SectionCard style={styles.card}>
        <View style={styles.facts}>
          <ClaimHeadline claim={claim} />
          <MatchLines claim={claim} />
        </View>
        <RowStatus claim={claim} />
      </SectionCard>
    </TouchTarget>
  );
}

export default memo(ClaimRow);

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  facts: { gap: spacing.xxs },
});
