import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../theme/index.js';
import { guardTap, TOUCH_RECORDER_PROPS } from './tapGuard.js';

/**
 * The base of every control: a role, a label, a pressed state, a 48-point hit area and the double
 * tap guard. Without `onAccessibilityTap`, VoiceOver would send a touch, which the guard can ignore.
 */
export default function TouchTarget({
  label,
  role = 'button',
  disabled,
  onPress,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && guardTap(onPress)}
      onAccessibilityTap={disabled ? undefined : onPress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...TOUCH_RECORDER_PROPS}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
