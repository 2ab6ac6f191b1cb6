import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import TouchTarget from '../../components/buttons/TouchTarget.js';
import AppText from '../../components/display/AppText.js';
import Metric from '../../components/display/Metric.js';
import ToneChip from '../../components/display/ToneChip.js';
import CardBand from '../../components/layout/CardBand.js';
import LabeledValue from '../../components/layout/LabeledValue.js';
import SectionCard from '../../components/layout/SectionCard.js';
import WrapRow from '../../components/layout/WrapRow.js';
import memoizeShallow from '../../components/memoizeShallow.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { CLAIM_TYPE_LABELS } from '../../domain/claim.js';
import { STATUS_LABELS } from '../../domain/status.js';
import { calculateEstimatedValue } from '../../domain/value.js';
import { spacing } from '../../theme/index.js';
import { formatDecimal } from '../../utils/money.js';
import { TONE_BY_STATUS } from '../shared/claims/claimTones.js';
import CopyTarget from '../shared/claims/CopyTarget.js';
import FactGrid from './FactGrid.js';
import HeaderNotes from './HeaderNotes.js';
import OverrideSheet from './OverrideSheet.js';
import StageMetric from './StageMetric.js';
import StageStrip from './StageStrip.js';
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
  const { formatMoney } = useNumberFormat();
  const [isOpen, setIsOpen] = useState(false);
  const valueMinor = calculateEstimatedValue(claim);
  const valueText = formatMoney(valueMinor);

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

function HeaderCard({ claim }) {
  const typeText = `${CLAIM_TYPE_LABELS[claim.type]} freight`;
  const textByName = {
    'Carrier’s claim number': claim.carrierClaimNumber,
    'Your reference': claim.referenceNumber,
    PRO: claim.proNumber,
    BOL: claim.bolNumber,
    Vendor: claim.vendor,
    'Carrier contact': claim.carrierContact,
  };

  return (
    <SectionCard isFlush>
      <View style={styles.summary}>
        <LabeledValue
          value={<StatusControl claimId={claim.id} status={claim.status} />}
          style={styles.titleRow}
        >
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
        </LabeledValue>
        <WrapRow gap={0} rowGap={spacing.sm} style={styles.metrics}>
          <EstimateControl claim={claim} />
          <StageMetric claim={claim} style={styles.metric} />
        </WrapRow>
        <HeaderNotes claim={claim} />
        <StageStrip claim={claim} />
      </View>
      <CardBand>
        <FactGrid textByName={textByName} />
      </CardBand>
    </SectionCard>
  );
}

export default memoizeShallow(HeaderCard);

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  titleRow: { alignItems: 'flex-start' },
  title: { paddingTop: spacing.xs },
  metrics: { marginTop: spacing.xs },
  metric: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.sm },
});
