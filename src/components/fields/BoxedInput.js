import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, sizes, spacing, typography } from '../../theme/index.js';
import FieldBox from './FieldBox.js';

/** Never given `maxLength`, which truncates a paste silently; validation reports the length. */
export default function BoxedInput({
  label,
  leading,
  trailing,
  isInvalid = false,
  multiline = false,
  onFocus,
  onBlur,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox isFocused={isFocused} isInvalid={isInvalid}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        autoComplete="off"
        multiline={multiline}
        placeholderTextColor={colors.placeholder}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, maxHeight: 200, paddingTop: spacing.md, textAlignVertical: 'top' },
});
