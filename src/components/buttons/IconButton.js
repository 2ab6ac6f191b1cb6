import { StyleSheet } from 'react-native';
import Icon from '../display/Icon.js';
import TouchTarget from './TouchTarget.js';

export default function IconButton({ icon, size = 24, color, style, ...props }) {
  return (
    <TouchTarget style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
