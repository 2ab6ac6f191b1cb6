import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import WrapRow from '../../components/layout/WrapRow.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { spacing } from '../../theme/index.js';

export default function ReadinessRow({ openClaimCount, readyClaimCount }) {
  const { formatCount, formatQuantity } = useNumberFormat();
  return (
    <View style={styles.row}>
      <WrapRow isSpread rowGap={0}>
        <AppText variant="strong">Packet readiness</AppText>
        <AppText variant="caption">
          {`${formatQuantity(readyClaimCount)} of ${formatCount(openClaimCount, 'open claim')} ready`}
        </AppText>
      </WrapRow>
      <ProgressBar label="Packet readiness" value={readyClaimCount} total={openClaimCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.lg },
});
