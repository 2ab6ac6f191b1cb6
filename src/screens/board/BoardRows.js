import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import ToneChip from '../../components/display/ToneChip.js';
import WrapRow from '../../components/layout/WrapRow.js';
import ListRow from '../../components/lists/ListRow.js';
import { useToday } from '../../context/TodayContext.js';
import { formatReference, getNextActionText } from '../../domain/claim.js';
import { describeActionDate, describeFilingAge } from '../../domain/deadline.js';
import { listMissingEvidence } from '../../domain/readiness.js';
import { hasNextAction } from '../../domain/status.js';
import { colors, spacing } from '../../theme/index.js';
import { formatShortDate } from '../../utils/calendarDate.js';
import { joinText } from '../../utils/text.js';
import ClaimHeadline from '../shared/claims/ClaimHeadline.js';
import NextActionRow from '../shared/claims/NextActionRow.js';
import useOpenClaim from '../shared/claims/useOpenClaim.js';

const MAX_CHIP_COUNT = 6;

export const BlockedClaimRow = memo(function BlockedClaimRow({ claim }) {
  const title = joinText([claim.carrier, formatReference(claim)]);
  const labels = listMissingEvidence(claim);
  const hiddenCount = labels.length - MAX_CHIP_COUNT;
  const chipTexts =
    hiddenCount > 0 ? [...labels.slice(0, MAX_CHIP_COUNT), `${hiddenCount} more`] : labels;

  return (
    <ListRow
      title={title}
      titleLineCount={2}
      label={`${title}: ${chipTexts.join(', ')} missing`}
      hasChevron
      onPress={useOpenClaim(claim.id)}
    >
      <WrapRow gap={6} style={styles.chips}>
        {chipTexts.map((text, index) => (
          <ToneChip key={index} text={text} tone="warning" />
        ))}
      </WrapRow>
    </ListRow>
  );
});

export const NextActionClaimRow = memo(function NextActionClaimRow({ claim }) {
  return <NextActionRow claim={claim} isClaimNamed onPress={useOpenClaim(claim.id)} />;
});

function describeFollowUp(claim, today) {
  const { nextActionDate } = claim;
  const { text, isLate } = describeActionDate(claim, today);
  const dateText = isLate ? text : nextActionDate && formatShortDate(nextActionDate, today);
  return { isLate, text: joinText([dateText, getNextActionText(claim)], ': ') };
}

export const FiledClaimRow = memo(function FiledClaimRow({ claim }) {
  const today = useToday();
  const followUp = hasNextAction(claim) ? describeFollowUp(claim, today) : null;

  return (
    <ListRow hasChevron onPress={useOpenClaim(claim.id)}>
      <ClaimHeadline claim={claim} />
      <AppText variant="caption">{describeFilingAge(claim.filedAt, today)}</AppText>
      {followUp && (
        <AppText variant="captionStrong" color={followUp.isLate && colors.danger} numberOfLines={2}>
          {followUp.text}
        </AppText>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  chips: { marginTop: spacing.xs },
});
