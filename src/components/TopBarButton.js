import { colors, MAX_DISPLAY_FONT_SCALE } from '../theme/index.js';
import TextButton from './TextButton.js';

export default function TopBarButton(props) {
  return (
    <TextButton
      variant="body"
      color={colors.inverseText}
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      {...props}
    />
  );
}
