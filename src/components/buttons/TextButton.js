import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import Icon from '../display/Icon.js';
import TouchTarget from './TouchTarget.js';

export default function TextButton({
  title,
  label = title,
  icon,
  color = colors.primary,
  variant = 'label',
  style,
  ...props
}) {
  return (
    <TouchTarget label={label} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant={variant} color={color} isCentered={!icon}>
        {title}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
