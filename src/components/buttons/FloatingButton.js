import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme/index.js';
import ActionButton from './ActionButton.js';
import IconButton from './IconButton.js';

// Above this font scale, the title would cover most of a row.
const MAX_TITLE_FONT_SCALE = 1.3;

export default function FloatingButton({ title, icon, onPress }) {
  const { fontScale } = useWindowDimensions();
  if (fontScale <= MAX_TITLE_FONT_SCALE) {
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
