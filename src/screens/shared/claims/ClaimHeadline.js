import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/display/AppText.js';
import WrapRow from '../../../components/layout/WrapRow.js';
import { useSettings } from '../../../context/StoreContext.js';
import { formatReference } from '../../../domain/claim.js';
import { calculateEstimatedValue } from '../../../domain/value.js';
import { spacing } from '../../../theme/index.js';
import { formatMoney } from '../../../utils/money.js';
import { joinText } from '../../../utils/text.js';

/** Carrier and estimated value, above the reference and the vendor. */
export default function ClaimHeadline({ claim }) {
  const { currency } = useSettings();
  return (
    <View style={styles.headline}>
      <WrapRow isSpread rowGap={0}>
        <AppText variant="heading" numberOfLines={2} style={styles.carrier}>
          {claim.carrier}
        </AppText>
        <AppText variant="amount">{formatMoney(calculateEstimatedValue(claim), currency)}</AppText>
      </WrapRow>
      <AppText variant="caption" numberOfLines={2}>
        {joinText([formatReference(claim), claim.vendor])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xxs },
  carrier: { flexGrow: 1, flexBasis: '55%' },
});
