import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme/index.js';
import ActionButton from '../buttons/ActionButton.js';
import ButtonRow from '../buttons/ButtonRow.js';
import AppText from '../display/AppText.js';
import IconTile from '../display/IconTile.js';
import OverlayModal from './OverlayModal.js';

/** Visible while mounted. Android's Back button answers false. */
export default function ConfirmationDialog({
  icon,
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = true,
  onAnswer,
}) {
  return (
    <OverlayModal label={title} onClose={() => onAnswer(false)}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.container}>
        <View style={styles.dialog}>
          <IconTile name={icon} tone={isDestructive ? 'danger' : 'info'} size={56} isRound />
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText color={colors.secondaryText} isCentered style={styles.fullWidth}>
            {message}
          </AppText>
          <ButtonRow style={[styles.fullWidth, styles.actions]}>
            <ActionButton title={cancelTitle} variant="secondary" onPress={() => onAnswer(false)} />
            <ActionButton
              title={confirmTitle}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </View>
      </ScrollView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 400,
    padding: spacing.xl,
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  fullWidth: { width: '100%' },
  actions: { marginTop: spacing.sm },
});
