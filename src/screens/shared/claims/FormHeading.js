import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/display/AppText.js';
import useNumberFormat from '../../../context/useNumberFormat.js';
import { formatReference } from '../../../domain/claim.js';
import { calculateEstimatedValue } from '../../../domain/value.js';
import { spacing } from '../../../theme/index.js';
import { joinText, truncateName } from '../../../utils/text.js';

/** Names the claim that a form changes. `detail` follows its numbers. */
export default function FormHeading({ claim, detail }) {
  const { formatMoney } = useNumberFormat();
  const claimNumber = claim.carrierClaimNumber && `Claim ${claim.carrierClaimNumber}`;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {joinText([truncateName(claim.carrier), formatMoney(calculateEstimatedValue(claim))])}
      </AppText>
      <AppText variant="caption" numberOfLines={3}>
        {joinText([formatReference(claim), claimNumber, detail])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.xxs },
});
