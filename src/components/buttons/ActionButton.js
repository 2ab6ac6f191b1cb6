import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import Icon from '../display/Icon.js';
import TouchTarget from './TouchTarget.js';

const VARIANTS = {
  primary: { text: colors.inverseText, fill: colors.primary, border: colors.primary },
  secondary: { text: colors.primary, fill: colors.surface, border: colors.outline },
  danger: { text: colors.inverseText, fill: colors.danger, border: colors.danger },
  dangerOutline: { text: colors.danger, fill: colors.surface, border: colors.dangerOutline },
  disabled: { text: colors.secondaryText, fill: colors.divider, border: colors.divider },
};

export default function ActionButton({
  title,
  icon,
  variant = 'primary',
  disabled = false,
  isBusy = false,
  onPress,
  style,
}) {
  const { text, fill, border } = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <TouchTarget
      label={title}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}
    >
      {isBusy && <ActivityIndicator color={text} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={text} />}
      <AppText variant="strong" color={text} isCentered>
        {title}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.button,
  },
});
