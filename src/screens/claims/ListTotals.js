import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import useAnnouncement from '../../components/feedback/useAnnouncement.js';
import WrapRow from '../../components/layout/WrapRow.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { spacing } from '../../theme/index.js';
import { joinText } from '../../utils/text.js';

// Larger text would push the first row off a small screen.
const MAX_FONT_SCALE = 1.3;

export default function ListTotals({ claimCount, archivedCount, valueMinor, isAnnounced }) {
  const { formatMoney, formatQuantity, formatCount } = useNumberFormat();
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
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {countText}
        </AppText>
      </View>
      {claimCount > 0 && (
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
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
