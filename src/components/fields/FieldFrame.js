import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import FieldMessage from './FieldMessage.js';

/** The label above a control, and its error or hint below, then `footer`. The control has its own aria-label. */
export default function FieldFrame({
  ref,
  label,
  isRequired = false,
  error,
  hint,
  footer,
  children,
}) {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <AppText variant="label" aria-hidden>
        {isRequired ? `${label} *` : label}
      </AppText>
      {children}
      {error && <FieldMessage message={error} />}
      {!error && hint && <AppText variant="caption">{hint}</AppText>}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
});
