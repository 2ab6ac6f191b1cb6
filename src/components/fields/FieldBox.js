import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme/index.js';

/** The bordered box shared by text inputs, selects and dates. */
export default function FieldBox({ isFocused = false, isInvalid = false, children }) {
  const accentColor = isInvalid ? colors.danger : colors.primary;
  // A shadow thickens the border without moving the content.
  const accentStyle = { borderColor: accentColor, boxShadow: `0 0 0 1px ${accentColor}` };
  return (
    // Not collapsable: a style change that unflattens the view would blur its input.
    <View collapsable={false} style={[styles.box, (isFocused || isInvalid) && accentStyle]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: 11,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
  },
});
