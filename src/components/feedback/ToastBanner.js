import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme/index.js';
import TextButton from '../buttons/TextButton.js';
import TouchTarget from '../buttons/TouchTarget.js';
import IconText from '../display/IconText.js';

export default function ToastBanner({ message, isError = false, onUndo, onDismiss }) {
  return (
    <View role="alert" style={[styles.toast, isError && styles.error]}>
      <TouchTarget
        accessibilityHint="Dismisses this message"
        onPress={onDismiss}
        style={styles.message}
      >
        <IconText
          icon={isError ? 'alert-circle' : 'checkmark-circle'}
          variant="label"
          color={colors.inverseText}
        >
          {message}
        </IconText>
      </TouchTarget>
      {onUndo && (
        <TextButton title="Undo" variant="heading" color={colors.inverseText} onPress={onUndo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.text,
    borderRadius: radii.button,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md },
});
