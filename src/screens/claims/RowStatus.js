import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import IconText from '../../components/display/IconText.js';
import ToneChip from '../../components/display/ToneChip.js';
import WrapRow from '../../components/layout/WrapRow.js';
import { useSettings } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { describeFilingAge, formatCountdown, getDeadline } from '../../domain/deadline.js';
import { listBlockers } from '../../domain/readiness.js';
import { hasRunningDeadline, isClosed, isWaiting, STATUS_LABELS } from '../../domain/status.js';
import { colors, spacing, tones } from '../../theme/index.js';
import { convertToCalendarDate, formatShortDate } from '../../utils/calendarDate.js';
import { TONE_BY_RISK, TONE_BY_STATUS } from '../shared/claims/claimTones.js';

/** Returns `{ text, tone }` for the text beside the status, or null if there is none. */
function useProgress(claim) {
  const { riskThresholdDays } = useSettings();
  const today = useToday();
  const { formatMoney } = useNumberFormat();

  if (hasRunningDeadline(claim)) {
    const deadline = getDeadline(claim, riskThresholdDays, today);
    return { text: formatCountdown(deadline), tone: TONE_BY_RISK[deadline.risk] };
  }
  if (isWaiting(claim)) return { text: describeFilingAge(claim.filedAt, today), tone: 'neutral' };
  if (claim.status === 'paid') {
    if (claim.amountReceivedMinor === null) return { text: 'Amount not recorded', tone: 'neutral' };
    const tone = claim.amountReceivedMinor > 0 ? 'success' : 'neutral';
    return { text: `Received ${formatMoney(claim.amountReceivedMinor)}`, tone };
  }
  if (!claim.closedAt) return null;
  const closedDate = formatShortDate(convertToCalendarDate(claim.closedAt), today);
  return { text: `Closed ${closedDate}`, tone: 'neutral' };
}

/** Returns `{ icon, color, text }` for the end of the row. Only a claim in progress has a warning. */
function getMarker(claim) {
  if (claim.archived) {
    return { icon: 'archive-outline', color: colors.secondaryText, text: 'Archived' };
  }
  if (isClosed(claim)) return null;

  const blockerCount = listBlockers(claim).length;
  return blockerCount === 0
    ? { icon: 'checkmark-circle', color: colors.success, text: 'Complete' }
    : { icon: 'alert-circle', color: colors.warning, text: `${blockerCount} missing` };
}

export default function RowStatus({ claim }) {
  const progress = useProgress(claim);
  const marker = getMarker(claim);
  return (
    <WrapRow isSpread rowGap={spacing.xs}>
      <WrapRow gap={spacing.sm} rowGap={spacing.xs} style={styles.status}>
        <ToneChip text={STATUS_LABELS[claim.status]} tone={TONE_BY_STATUS[claim.status]} />
        {progress && (
          <AppText
            variant="captionStrong"
            color={
              progress.tone === 'neutral' ? colors.secondaryText : tones[progress.tone].emphasis
            }
          >
            {progress.text}
          </AppText>
        )}
      </WrapRow>
      {marker && (
        <IconText icon={marker.icon} iconColor={marker.color} variant="caption">
          {marker.text}
        </IconText>
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', flexShrink: 1 },
});
