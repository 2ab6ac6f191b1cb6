import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

export default function IconText({ icon, color, iconColor = color, variant = 'detail', ...props }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={17} color={iconColor} />
      <AppText variant={variant} color={color} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
});
