import { memo } from 'react';
import { StyleSheet } from 'react-native';
import TouchTarget from '../../components/buttons/TouchTarget.js';
import AppText from '../../components/display/AppText.js';
import IconText from '../../components/display/IconText.js';
import ToneChip from '../../components/display/ToneChip.js';
import SectionCard from '../../components/layout/SectionCard.js';
import WrapRow from '../../components/layout/WrapRow.js';
import { useSettings } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import { formatCountdown, getDeadline } from '../../domain/deadline.js';
import { listBlockers } from '../../domain/readiness.js';
import { STATUS_LABELS } from '../../domain/status.js';
import { colors, spacing, tones } from '../../theme/index.js';
import ClaimHeadline from '../shared/claims/ClaimHeadline.js';
import { TONE_BY_RISK, TONE_BY_STATUS } from '../shared/claims/claimTones.js';
import useOpenClaim from '../shared/claims/useOpenClaim.js';

function ClaimRow({ claim }) {
  const deadline = getDeadline(claim, useSettings().riskThresholdDays, useToday());
  const isUrgent = deadline.risk === 'overdue' || deadline.risk === 'at_risk';
  const blockerCount = listBlockers(claim).length;

  // The row has no label of its own, so that screen readers read all of its text.
  return (
    <TouchTarget testID="claim-row" onPress={useOpenClaim(claim.id)}>
      <SectionCard style={styles.card}>
        <ClaimHeadline claim={claim} />
        <WrapRow isSpread rowGap={spacing.xs}>
          <WrapRow gap={spacing.sm} rowGap={spacing.xs} style={styles.status}>
            <ToneChip text={STATUS_LABELS[claim.status]} tone={TONE_BY_STATUS[claim.status]} />
            {claim.archived && <ToneChip text="Archived" />}
            <AppText
              variant="captionStrong"
              color={isUrgent ? tones[TONE_BY_RISK[deadline.risk]].emphasis : colors.secondaryText}
            >
              {formatCountdown(deadline)}
            </AppText>
          </WrapRow>
          <IconText
            icon={blockerCount === 0 ? 'checkmark-circle' : 'alert-circle'}
            iconColor={blockerCount === 0 ? colors.success : colors.warning}
            variant="caption"
          >
            {blockerCount === 0 ? 'Complete' : `${blockerCount} missing`}
          </IconText>
        </WrapRow>
      </SectionCard>
    </TouchTarget>
  );
}

export default memo(ClaimRow);

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  status: { alignItems: 'center', flexShrink: 1 },
});
