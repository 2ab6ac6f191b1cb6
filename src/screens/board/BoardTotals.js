import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import Metric from '../../components/display/Metric.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import SectionCard from '../../components/layout/SectionCard.js';
import WrapRow from '../../components/layout/WrapRow.js';
import { useSettings } from '../../context/StoreContext.js';
import { spacing } from '../../theme/index.js';
import { formatMoney } from '../../utils/money.js';
import { formatCount, formatInteger } from '../../utils/quantity.js';

function BoardTotals({ openValueMinor, openLineCount, openClaimCount, readyClaimCount }) {
  const { currency } = useSettings();
  const readinessText =
    openClaimCount === 0
      ? 'No open claims'
      : `${formatInteger(readyClaimCount)} of ${formatCount(openClaimCount, 'open claim')} ready`;

  return (
    <>
      <WrapRow>
        <SectionCard style={styles.tile}>
          <Metric label="Estimated open value" value={formatMoney(openValueMinor, currency)} />
        </SectionCard>
        <SectionCard style={styles.tile}>
          <Metric label="Open damaged lines" value={formatInteger(openLineCount)} />
        </SectionCard>
      </WrapRow>
      <SectionCard>
        <WrapRow isSpread rowGap={0}>
          <AppText variant="strong">Packet readiness</AppText>
          <AppText variant="caption">{readinessText}</AppText>
        </WrapRow>
        <ProgressBar label="Packet readiness" value={readyClaimCount} total={openClaimCount} />
      </SectionCard>
    </>
  );
}

export default memo(BoardTotals);

const styles = StyleSheet.create({
  tile: { flexGrow: 1, maxWidth: '100%', paddingRight: spacing.xs },
});
