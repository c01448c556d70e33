import { useWindowDimensions } from 'react-native';
import { layout } from '../theme/tokens.js';

/** Tells whether large text leaves a line too short to share with icons or a second column. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < layout.narrowMaxWidth;
}
