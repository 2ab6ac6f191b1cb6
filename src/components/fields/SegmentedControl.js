import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme/index.js';
import TouchTarget from '../buttons/TouchTarget.js';
import AppText from '../display/AppText.js';

/** One of a few `options`, which maps each value to its title. `label` names the group. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {Object.entries(options).map(([optionValue, title]) => {
        const isSelected = optionValue === value;
        return (
          <TouchTarget
            key={optionValue}
            role="radio"
            label={title}
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="strong"
              color={isSelected ? colors.text : colors.secondaryText}
              isCentered
            >
              {title}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    backgroundColor: colors.divider,
    borderRadius: radii.button,
  },
  segment: { flex: 1, padding: spacing.sm, borderRadius: radii.field },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
});
