import { useWindowDimensions } from 'react-native';
import { contentColumn } from '../../theme/index.js';

const MIN_REGULAR_WIDTH = 320;

/** Whether the text is too large for three quantities, or two footer buttons, in one row. */
export default function useIsCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, contentColumn.maxWidth) / fontScale < MIN_REGULAR_WIDTH;
}
