import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import TouchTarget from '../../components/buttons/TouchTarget.js';
import AppText from '../../components/display/AppText.js';
import Metric from '../../components/display/Metric.js';
import ToneChip from '../../components/display/ToneChip.js';
import SectionCard from '../../components/layout/SectionCard.js';
import WrapRow from '../../components/layout/WrapRow.js';
import { useSettings } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import { CLAIM_TYPE_LABELS } from '../../domain/claim.js';
import { formatCountdown, getDeadline } from '../../domain/deadline.js';
import { STATUS_LABELS } from '../../domain/status.js';
import { calculateEstimatedValue, calculateSubtotal, hasOverride } from '../../domain/value.js';
import { spacing, tones } from '../../theme/index.js';
import { formatDate } from '../../utils/calendarDate.js';
import { formatDecimal, formatMoney } from '../../utils/money.js';
import { findChangedFields } from '../../utils/records.js';
import { TONE_BY_RISK, TONE_BY_STATUS } from '../shared/claims/claimTones.js';
import CopyTarget from './CopyTarget.js';
import HeaderFacts from './HeaderFacts.js';
import OverrideSheet from './OverrideSheet.js';
import StatusSheet from './StatusSheet.js';

function StatusControl({ claimId, status }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TouchTarget label={`Status: ${STATUS_LABELS[status]}`} onPress={() => setIsOpen(true)}>
        <ToneChip text={STATUS_LABELS[status]} tone={TONE_BY_STATUS[status]} hasChevron />
      </TouchTarget>
      {isOpen && <StatusSheet claimId={claimId} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function EstimateControl({ claim }) {
  const { currency } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const valueMinor = calculateEstimatedValue(claim);
  const valueText = formatMoney(valueMinor, currency);

  return (
    <View style={styles.metric}>
      <CopyTarget
        name="Estimated value"
        text={formatDecimal(valueMinor)}
        label={`Estimated value: ${valueText}`}
        onPress={() => setIsOpen(true)}
      >
        <Metric label="Estimated value" value={valueText} isEditable />
      </CopyTarget>
      {isOpen && <OverrideSheet claim={claim} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

function DeadlineMetric({ claim }) {
  const deadline = getDeadline(claim, useSettings().riskThresholdDays, useToday());
  const dueText = formatDate(claim.dueDate);
  const countdown = formatCountdown(deadline);

  const [label, value] = countdown ? [`Due ${dueText}`, countdown] : ['Due date', dueText];

  return (
    <CopyTarget name="Due date" text={dueText} label={`${label}: ${value}`} style={styles.metric}>
      <Metric label={label} value={value} color={tones[TONE_BY_RISK[deadline.risk]].emphasis} />
    </CopyTarget>
  );
}

function HeaderCard({ claim }) {
  const { currency } = useSettings();
  const typeText = `${CLAIM_TYPE_LABELS[claim.type]} freight`;

  return (
    <SectionCard isFlush>
      <View style={styles.summary}>
        <WrapRow isSpread rowGap={0} style={styles.titleRow}>
          <CopyTarget
            name="Carrier"
            text={claim.carrier}
            label={`Carrier: ${claim.carrier}, ${typeText}`}
            style={styles.title}
          >
            <AppText variant="title" numberOfLines={3}>
              {claim.carrier}
            </AppText>
            <AppText variant="caption">{typeText}</AppText>
          </CopyTarget>
          <StatusControl claimId={claim.id} status={claim.status} />
        </WrapRow>
        <WrapRow rowGap={spacing.sm}>
          <EstimateControl claim={claim} />
          <DeadlineMetric claim={claim} />
        </WrapRow>
        {hasOverride(claim) && (
          <AppText variant="caption">
            Set by hand. Lines subtotal: {formatMoney(calculateSubtotal(claim), currency)}
          </AppText>
        )}
      </View>
      <HeaderFacts claim={claim} />
    </SectionCard>
  );
}

const UNDISPLAYED_FIELDS = ['evidenceItems', 'updatedAt'];

export default memo(HeaderCard, (previousProps, props) =>
  findChangedFields(previousProps.claim, props.claim).every((name) =>
    UNDISPLAYED_FIELDS.includes(name),
  ),
);

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  titleRow: { alignItems: 'flex-start' },
  title: { flexGrow: 1, maxWidth: '100%', paddingTop: spacing.xs },
  metric: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
