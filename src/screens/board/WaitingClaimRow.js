import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import ToneChip from '../../components/display/ToneChip.js';
import WrapRow from '../../components/layout/WrapRow.js';
import ListRow from '../../components/lists/ListRow.js';
import { useToday } from '../../context/TodayContext.js';
import { describeFilingAge } from '../../domain/deadline.js';
import { STATUS_LABELS } from '../../domain/status.js';
import { spacing } from '../../theme/index.js';
import ClaimHeadline from '../shared/claims/ClaimHeadline.js';
import { TONE_BY_STATUS } from '../shared/claims/claimTones.js';
import useOpenClaim from '../shared/claims/useOpenClaim.js';

function WaitingClaimRow({ claim }) {
  const today = useToday();
  const openClaim = useOpenClaim(claim.id);
  const { status, carrierClaimNumber } = claim;

  return (
    <ListRow hasChevron onPress={openClaim}>
      <ClaimHeadline claim={claim} detail={carrierClaimNumber && `Claim ${carrierClaimNumber}`} />
      <WrapRow gap={spacing.sm} rowGap={spacing.xs} style={styles.stage}>
        <ToneChip text={STATUS_LABELS[status]} tone={TONE_BY_STATUS[status]} />
        <AppText variant="caption">{describeFilingAge(claim.filedAt, today)}</AppText>
      </WrapRow>
    </ListRow>
  );
}

export default memo(WaitingClaimRow);

const styles = StyleSheet.create({
  stage: { alignItems: 'center', marginTop: spacing.xs },
});
