import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import WrapRow from '../../components/layout/WrapRow.js';
import { chartColors, spacing } from '../../theme/index.js';

const LEGEND_ENTRIES = [
  { text: 'Received', color: chartColors.received },
  { text: 'Rest of the estimate', color: chartColors.remainder },
];

/** The legend is above the rows, because there can be hundreds of them. */
export default function CarrierHeading({ title }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <WrapRow gap={spacing.lg} rowGap={0}>
        {LEGEND_ENTRIES.map(({ text, color }) => (
          <View key={text} aria-hidden style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="caption">{text}</AppText>
          </View>
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xxs, paddingVertical: spacing.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
