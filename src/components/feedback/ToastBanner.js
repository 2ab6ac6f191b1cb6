import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import TextButton from '../buttons/TextButton.js';
import TouchTarget from '../buttons/TouchTarget.js';
import IconText from '../display/IconText.js';
import useAnnouncement from './useAnnouncement.js';

export default function ToastBanner({
  message,
  isError = false,
  actionTitle,
  onAction,
  onDismiss,
}) {
  const announcementProps = useAnnouncement(message);
  return (
    <View role="alert" {...announcementProps} style={[styles.toast, isError && styles.error]}>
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
      {onAction && (
        <TextButton
          title={actionTitle}
          variant="heading"
          color={colors.inverseText}
          onPress={onAction}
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
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.text,
    borderRadius: radii.button,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md },
});
