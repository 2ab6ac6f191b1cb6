import { StyleSheet, Text } from 'react-native';
import { colors, DISPLAY_FONT_SIZE, MAX_DISPLAY_FONT_SCALE, typography } from '../theme/index.js';

export default function AppText({ variant = 'body', color, isCentered = false, style, ...props }) {
  const isDisplaySize = typography[variant].fontSize >= DISPLAY_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isDisplaySize ? MAX_DISPLAY_FONT_SCALE : undefined}
      style={[
        styles.base,
        styles[variant],
        color && { color },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { color: colors.text, flexShrink: 1 },
  centered: { textAlign: 'center' },
  ...typography,
});
