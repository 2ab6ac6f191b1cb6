import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';

/** The tinted lower part of a flush SectionCard. */
export default function CardBand({ children }) {
  return <View style={styles.band}>{children}</View>;
}

const styles = StyleSheet.create({
  band: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
