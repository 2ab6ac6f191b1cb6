import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const MAX_LENGTH_BY_VARIANT = { countdown: 11, metric: 14, compactMetric: Infinity };

/** Returns the first of `variants` in which `text` stays on one line at 320 points. */
export function getFigureVariant(text, variants = ['metric', 'compactMetric']) {
  return variants.find((variant) => text.length <= MAX_LENGTH_BY_VARIANT[variant]);
}

export default function Metric({ label, value, color, isEditable = false }) {
  return (
    <View style={styles.metric}>
      <View style={styles.label}>
        <AppText variant="overline">{label}</AppText>
        {isEditable && <Icon name="pencil" size={13} color={colors.primary} />}
      </View>
      <AppText variant={getFigureVariant(value)} color={color}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { gap: spacing.xxs, maxWidth: '100%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
