import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing, tones } from '../../theme/index.js';

const EDGE_WIDTH = 5;

/**
 * `isFlush` removes the padding, for rows and bands that bring their own. `edgeTone` colors the left
 * edge of a card that holds a key figure.
 */
export default function SectionCard({ isFlush = false, edgeTone, style, children }) {
  return (
    <View
      style={[
        styles.card,
        !isFlush && styles.padded,
        edgeTone && { borderLeftWidth: EDGE_WIDTH, borderLeftColor: tones[edgeTone].edge },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
});
