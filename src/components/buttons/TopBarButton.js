import { colors } from '../../theme/index.js';
import TextButton from './TextButton.js';

export default function TopBarButton(props) {
  return <TextButton variant="barAction" color={colors.inverseText} {...props} />;
}
