import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import useIsLargeText from './useIsLargeText.js';
import WrapRow from './WrapRow.js';

/** `value` sits beside `children`, and moves below them when it does not fit or the text is large. */
export default function LabeledValue({ value, style, children }) {
  const isLargeText = useIsLargeText();
  return (
    <WrapRow isSpread rowGap={spacing.xxs} style={style}>
      <View style={[styles.label, isLargeText && styles.fullWidth]}>{children}</View>
      {value}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '55%', gap: spacing.xxs },
  fullWidth: { flexBasis: '100%' },
});
