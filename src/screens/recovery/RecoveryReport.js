import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import SectionCard from '../../components/layout/SectionCard.js';
import RowGroup from '../../components/lists/RowGroup.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { formatReference } from '../../domain/claim.js';
import { spacing, tones } from '../../theme/index.js';
import { joinText, truncateText } from '../../utils/text.js';
import IconRow from '../backup/IconRow.js';

const MAX_NAMED_CLAIM_COUNT = 10;
const MAX_NAME_LENGTH = 60;

function listClaimNames(claims, formatQuantity) {
  const names = claims
    .slice(0, MAX_NAMED_CLAIM_COUNT)
    .map((claim) => joinText([claim.carrier, formatReference(claim)]))
    .map((name) => truncateText(name, MAX_NAME_LENGTH));
  const otherCount = claims.length - names.length;
  return joinText([...names, otherCount > 0 && `and ${formatQuantity(otherCount)} more`], '\n');
}

function listLosses(report, { formatCount, formatQuantity }) {
  const { incompleteClaims, invalidClaims } = report;
  return [
    report.hasLostClaims && {
      icon: 'close-circle-outline',
      tone: 'danger',
      title: 'Some claims can’t be read',
      text: 'Not even their names are left. A backup may have them.',
    },
    invalidClaims.length > 0 && {
      icon: 'close-circle-outline',
      tone: 'danger',
      title: `${formatCount(invalidClaims.length, 'claim')} can’t be recovered`,
      text: listClaimNames(invalidClaims, formatQuantity),
    },
    incompleteClaims.length > 0 && {
      icon: 'alert-circle-outline',
      title: formatCount(incompleteClaims.length, 'incomplete claim'),
      text: `A date, line, charge or proof is lost, so the estimate may be wrong.\n${listClaimNames(incompleteClaims, formatQuantity)}`,
    },
    report.hasLostChildRows && {
      icon: 'alert-circle-outline',
      title: 'Some lines, charges or proof can’t be read',
      text: 'Any claim may be missing one. Check each estimate, or restore a backup.',
    },
    report.hasLostActivity && {
      icon: 'time-outline',
      title: 'Some activity can’t be read',
      text: 'Its claims are kept without it.',
    },
    report.hasLostSettings && {
      icon: 'settings-outline',
      title: 'Some settings can’t be read',
      text: 'They go back to their defaults. Check the currency and the claim window.',
    },
  ].filter(Boolean);
}

function describeFoundClaims(report, losses) {
  if (losses.length === 0) return 'Every claim can be read.';
  return report.hasLostChildRows ? 'With what is left of them.' : 'Complete, with lines and proof.';
}

export default function RecoveryReport({ report }) {
  const numberFormat = useNumberFormat();
  const losses = listLosses(report, numberFormat);
  const tone = losses.length > 0 ? 'neutral' : 'success';
  return (
    <>
      <SectionCard edgeTone={tone} style={styles.card}>
        <AppText variant="overline">Found</AppText>
        <AppText variant="countdown" color={tones[tone].emphasis}>
          {numberFormat.formatCount(report.completeCount, 'claim')}
        </AppText>
        <AppText variant="caption">{describeFoundClaims(report, losses)}</AppText>
      </SectionCard>
      {losses.length > 0 && (
        <SectionCard isFlush>
          <RowGroup>
            {losses.map((loss) => (
              <IconRow key={loss.title} tone="warning" {...loss} />
            ))}
          </RowGroup>
        </SectionCard>
      )}
      <NoticeBanner
        tone="info"
        title="The claims move to a new records file."
        message="The damaged file stays on this phone, under Backup and Restore."
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
});
