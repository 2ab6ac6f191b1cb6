import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme/index.js';
import useIsLargeText from '../layout/useIsLargeText.js';
import ActionButton from './ActionButton.js';
import IconButton from './IconButton.js';

/** With large text it shows only its icon, because the title would cover most of a row. */
export default function FloatingButton({ title, icon, onPress }) {
  const isLargeText = useIsLargeText();
  if (!isLargeText) {
    return (
      <ActionButton
        title={title}
        icon={icon}
        onPress={onPress}
        style={[styles.button, styles.titled]}
      />
    );
  }
  return (
    <IconButton
      icon={icon}
      size={32}
      color={colors.inverseText}
      label={title}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    minWidth: 56,
    minHeight: 56,
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  titled: { paddingHorizontal: spacing.lg + spacing.xs },
});
