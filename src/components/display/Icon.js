import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../theme/index.js';

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export default function Icon({ name, size = 20, color = colors.secondaryText }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
