import { useController } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import { guardTap, TOUCH_RECORDER_PROPS } from '../buttons/tapGuard.js';
import TouchTarget from '../buttons/TouchTarget.js';
import AppText from '../display/AppText.js';

/** The whole row toggles; screen readers get the switch alone. */
export default function FormSwitchRow({ form, name, label, hint, onToggled }) {
  const { field } = useController({ control: form.control, name });

  function setValue(value) {
    field.onChange(value);
    onToggled?.(value);
  }

  return (
    <View style={styles.row} {...TOUCH_RECORDER_PROPS}>
      <TouchTarget
        aria-hidden
        tabIndex={-1}
        onPress={() => setValue(!field.value)}
        style={styles.text}
      >
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption">{hint}</AppText>
      </TouchTarget>
      <Switch
        accessibilityLabel={label}
        accessibilityHint={hint}
        value={field.value}
        onValueChange={guardTap(setValue)}
        trackColor={{ false: colors.fieldBorder, true: colors.primary }}
        thumbColor={colors.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
