import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

// A longer value is set smaller, so that the largest amount stays on one line at 320 points.
const MAX_FULL_SIZE_LENGTH = 14;

export default function Metric({ label, value, color, isEditable = false }) {
  return (
    <View style={styles.metric}>
      <View style={styles.label}>
        <AppText variant="overline">{label}</AppText>
        {isEditable && <Icon name="pencil" size={13} color={colors.primary} />}
      </View>
      <AppText
        variant={value.length > MAX_FULL_SIZE_LENGTH ? 'compactMetric' : 'metric'}
        color={color}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { gap: spacing.xxs, maxWidth: '100%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
