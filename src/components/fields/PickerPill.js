import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import Icon from '../display/Icon.js';
import useIsLargeText from '../layout/useIsLargeText.js';
import OptionPicker from './OptionPicker.js';

/** A compact picker outside a form. `isActive` marks a value that is not the default. */
export default function PickerPill({ prefix = '', isActive = false, ...pickerProps }) {
  const isLargeText = useIsLargeText();
  const color = isActive ? colors.primary : colors.text;
  return (
    <OptionPicker {...pickerProps}>
      <View style={[styles.pill, isActive && styles.activePill]}>
        <AppText variant={isLargeText ? 'barDetail' : 'label'} color={color}>
          {prefix + pickerProps.options[pickerProps.value]}
        </AppText>
        <Icon name="chevron-down" size={15} color={color} />
      </View>
    </OptionPicker>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    marginVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
  activePill: { backgroundColor: colors.primaryBackground, borderColor: colors.primary },
});
