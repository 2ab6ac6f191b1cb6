import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../theme/index.js';
import IconText from './IconText.js';
import TextButton from './TextButton.js';

/** Touches pass through everything but Undo, so a toast never blocks the control below it. */
export default function ToastBanner({ message, isError = false, onUndo }) {
  return (
    <View role="alert" style={[styles.toast, isError && styles.error]}>
      <View style={styles.message}>
        <IconText
          icon={isError ? 'alert-circle' : 'checkmark-circle'}
          variant="label"
          color={colors.inverseText}
        >
          {message}
        </IconText>
      </View>
      {onUndo && (
        <TextButton
          title="Undo"
          variant="heading"
          color={colors.primaryWashBorder}
          onPress={onUndo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.text,
    borderRadius: radii.button,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md },
});
