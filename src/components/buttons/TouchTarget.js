import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../theme/index.js';

/** The base of every control: a role, a label, a pressed state and a 48-point hit area. */
export default function TouchTarget({ label, role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
