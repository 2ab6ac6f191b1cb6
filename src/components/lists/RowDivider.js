import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';

export default function RowDivider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
});
