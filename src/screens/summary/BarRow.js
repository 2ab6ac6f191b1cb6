import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import WrapRow from '../../components/layout/WrapRow.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { spacing } from '../../theme/index.js';

/**
 * A total above its bar. `segments` are `{ amountMinor, color }`, and `scaleMinor` is the amount that
 * fills the width. A screen reader reads `label` in place of the whole row.
 */
export default function BarRow({ title, total, caption, label, segments, scaleMinor }) {
  const { formatCount, formatMoney } = useNumberFormat();

  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <WrapRow isSpread rowGap={0}>
        <WrapRow gap={spacing.sm} rowGap={0} style={styles.name}>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption">{formatCount(total.claimCount, 'claim')}</AppText>
        </WrapRow>
        <AppText variant="amount">{formatMoney(total.valueMinor)}</AppText>
      </WrapRow>
      <View style={styles.bar}>
        {segments
          .filter(({ amountMinor }) => amountMinor > 0)
          .map(({ amountMinor, color }) => (
            <View
              key={color}
              style={[
                styles.segment,
                { width: `${(amountMinor / scaleMinor) * 100}%`, backgroundColor: color },
              ]}
            />
          ))}
      </View>
      {caption && <AppText variant="caption">{caption}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '55%', alignItems: 'baseline' },
  bar: { flexDirection: 'row', gap: spacing.xxs },
  segment: { flexShrink: 1, minWidth: spacing.xs, height: 10, borderRadius: 3 },
});
