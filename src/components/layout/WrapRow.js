import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';

/** A row whose children move to further lines when they no longer fit. */
export default function WrapRow({
  gap = spacing.md,
  rowGap = gap,
  isSpread = false,
  style,
  children,
}) {
  return (
    <View style={[styles.row, isSpread && styles.spread, { columnGap: gap, rowGap }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', alignItems: 'center' },
});
