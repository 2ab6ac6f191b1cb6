import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme/index.js';

/** `isFlush` removes the padding, for rows and bands that bring their own. */
export default function SectionCard({ isFlush = false, style, children }) {
  return <View style={[styles.card, !isFlush && styles.padded, style]}>{children}</View>;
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
