import { StyleSheet } from 'react-native';
import { radii, shadows, spacing } from '../../theme/index.js';
import ActionButton from './ActionButton.js';

export default function FloatingButton(props) {
  return <ActionButton {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    minHeight: 54,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
