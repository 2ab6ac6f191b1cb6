import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import IconTile from '../display/IconTile.js';
import OverlayModal from './OverlayModal.js';

/** A centered question, visible while mounted. `children` are its answers. */
export default function DialogFrame({ icon, tone = 'info', title, message, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <OverlayModal label={title} onClose={onClose}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.container}>
        <View style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <IconTile name={icon} tone={tone} size={52} isRound />
          <AppText role="heading" variant="title" isCentered style={styles.fullWidth}>
            {title}
          </AppText>
          <AppText color={colors.secondaryText} isCentered style={styles.fullWidth}>
            {message}
          </AppText>
          <View style={[styles.fullWidth, styles.answers]}>{children}</View>
        </View>
      </ScrollView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg + spacing.xs,
  },
  dialog: {
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 400,
    padding: spacing.lg + spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  fullWidth: { width: '100%' },
  answers: { gap: spacing.sm, marginTop: spacing.sm },
});
