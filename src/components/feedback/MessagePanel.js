import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import IconTile from '../display/IconTile.js';

/** A centered empty or error state. `children` are its buttons. */
export default function MessagePanel({ icon, tone = 'info', title, message, children }) {
  return (
    <View style={styles.panel}>
      <IconTile name={icon} tone={tone} size={104} isRound />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.secondaryText} isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: '100%', width: 340 },
  actions: { gap: spacing.md, minWidth: 200, maxWidth: '100%', marginTop: spacing.lg },
});
