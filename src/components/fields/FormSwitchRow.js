import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/index.js';
import AppText from '../display/AppText.js';

/** The whole row toggles; screen readers get the switch alone. */
export default function FormSwitchRow({ form, name, label, hint }) {
  const { field } = useController({ control: form.control, name });
  return (
    <View style={styles.row}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => field.onChange(!field.value)}
        style={styles.text}
      >
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption">{hint}</AppText>
      </Pressable>
      <Switch
        aria-label={label}
        accessibilityHint={hint}
        value={field.value}
        onValueChange={field.onChange}
        trackColor={{ false: colors.fieldBorder, true: colors.primary }}
        thumbColor={colors.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
