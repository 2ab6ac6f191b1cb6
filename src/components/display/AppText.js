import { StyleSheet, Text } from 'react-native';
import { colors, maxFontScaleByVariant, typography } from '../../theme/index.js';

export default function AppText({ variant = 'body', color, isCentered = false, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScaleByVariant[variant]}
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
