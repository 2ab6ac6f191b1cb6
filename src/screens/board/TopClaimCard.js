import { StyleSheet, View } from 'react-native';
import TouchTarget from '../../components/buttons/TouchTarget.js';
import AppText from '../../components/display/AppText.js';
import IconText from '../../components/display/IconText.js';
import ToneChip from '../../components/display/ToneChip.js';
import CardBand from '../../components/layout/CardBand.js';
import SectionCard from '../../components/layout/SectionCard.js';
import WrapRow from '../../components/layout/WrapRow.js';
import { useToday } from '../../context/TodayContext.js';
import { formatCountdown } from '../../domain/deadline.js';
import { describePacketRisk, isReady } from '../../domain/readiness.js';
import { colors, spacing, tones } from '../../theme/index.js';
import { formatShortDate } from '../../utils/calendarDate.js';
import { joinText } from '../../utils/text.js';
import ClaimHeadline from '../shared/claims/ClaimHeadline.js';
import { TONE_BY_RISK } from '../shared/claims/claimTones.js';
import useOpenClaim from '../shared/claims/useOpenClaim.js';
import OtherDeadlinesRow from './OtherDeadlinesRow.js';

const RISK_LABELS = { overdue: 'Overdue', at_risk: 'At risk', ok: 'On track' };

function describeReceipt({ receiver, location }) {
  if (!receiver && !location) return 'No receiver or location recorded';
  return joinText(['Received', receiver && `by ${receiver}`, location && `at ${location}`], ' ');
}

export default function TopClaimCard({ claim, deadline, otherOverdueCount, otherAtRiskCount }) {
  const today = useToday();
  const openClaim = useOpenClaim(claim.id);
  const tone = TONE_BY_RISK[deadline.risk];
  const isPacketReady = isReady(claim);

  // The button has no label of its own, so that screen readers read all of its text.
  return (
    <SectionCard isFlush edgeTone={tone}>
      <TouchTarget onPress={openClaim}>
        <View style={styles.summary}>
          <WrapRow isSpread rowGap={spacing.xs}>
            <AppText variant="overline">Nearest deadline</AppText>
            <ToneChip text={RISK_LABELS[deadline.risk]} tone={tone} />
          </WrapRow>
          <WrapRow isSpread rowGap={0} style={styles.countdown}>
            <AppText variant="countdown" color={tones[tone].emphasis}>
              {formatCountdown(deadline)}
            </AppText>
            <AppText variant="caption">Due {formatShortDate(claim.dueDate, today)}</AppText>
          </WrapRow>
          <ClaimHeadline claim={claim} />
          <IconText
            icon={isPacketReady ? 'checkmark-circle' : 'alert-circle'}
            variant="label"
            color={isPacketReady ? colors.success : colors.warning}
          >
            {describePacketRisk(claim)}
          </IconText>
        </View>
        <CardBand>
          <AppText variant="overline">Handoff</AppText>
          <IconText icon="person-outline" numberOfLines={2}>
            {describeReceipt(claim)}
          </IconText>
          <IconText icon="call-outline" numberOfLines={2}>
            {claim.carrierContact || 'No carrier contact recorded'}
          </IconText>
        </CardBand>
      </TouchTarget>
      {otherOverdueCount + otherAtRiskCount > 0 && (
        <OtherDeadlinesRow overdueCount={otherOverdueCount} atRiskCount={otherAtRiskCount} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.lg },
  countdown: { alignItems: 'baseline', marginTop: -spacing.xs },
});
