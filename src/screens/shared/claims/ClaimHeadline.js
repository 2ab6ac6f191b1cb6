import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/display/AppText.js';
import WrapRow from '../../../components/layout/WrapRow.js';
import useNumberFormat from '../../../context/useNumberFormat.js';
import { formatReference } from '../../../domain/claim.js';
import { calculateEstimatedValue } from '../../../domain/value.js';
import { spacing } from '../../../theme/index.js';
import { joinText } from '../../../utils/text.js';

// The amount moves below the carrier rather than leave it less than this.
const MIN_CARRIER_WIDTH = 130;

/** Carrier and estimated value, above the reference and `detail`, or else the vendor. */
export default function ClaimHeadline({ claim, detail }) {
  const { formatMoney } = useNumberFormat();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.headline}>
      <WrapRow isSpread rowGap={0}>
        <AppText
          variant="heading"
          numberOfLines={2}
          style={[styles.carrier, { flexBasis: MIN_CARRIER_WIDTH * fontScale }]}
        >
          {claim.carrier}
        </AppText>
        <AppText variant="amount">{formatMoney(calculateEstimatedValue(claim))}</AppText>
      </WrapRow>
      <AppText variant="caption" numberOfLines={2}>
        {joinText([formatReference(claim), detail || claim.vendor])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xxs },
  carrier: { flexGrow: 1 },
});
