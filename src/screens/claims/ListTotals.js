import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import useAnnouncement from '../../components/feedback/useAnnouncement.js';
import useIsLargeText from '../../components/layout/useIsLargeText.js';
import WrapRow from '../../components/layout/WrapRow.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { colors, spacing } from '../../theme/index.js';
import { joinText } from '../../utils/text.js';

export default function ListTotals({ claimCount, archivedCount, valueMinor, isAnnounced }) {
  const { formatMoney, formatQuantity, formatCount } = useNumberFormat();
  // A bar's text has a scale limit; a caption would push the first row off a small screen.
  const variant = useIsLargeText() ? 'barDetail' : 'caption';
  const countText = joinText(
    [
      formatCount(claimCount, 'claim'),
      archivedCount > 0 && `${formatQuantity(archivedCount)} archived`,
    ],
    ', ',
  );
  const liveRegionProps = useAnnouncement(isAnnounced && countText);

  return (
    <WrapRow isSpread rowGap={0} style={styles.totals}>
      <View {...liveRegionProps} style={styles.count}>
        <AppText variant={variant} color={colors.secondaryText}>
          {countText}
        </AppText>
      </View>
      {claimCount > 0 && (
        <AppText variant={variant} color={colors.secondaryText} style={styles.value}>
          {`${formatMoney(valueMinor)} estimated`}
        </AppText>
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.xxs },
  count: { flexShrink: 1 },
  value: { fontWeight: '700' },
});
