import { useWindowDimensions } from 'react-native';
import { layout } from '../theme/tokens.js';
import { useIsTablet } from './useIsTablet.js';

/** Tells whether the window holds two columns of cards at the user's text size. */
export function useHasTwoColumns() {
  const { width, fontScale } = useWindowDimensions();
  return useIsTablet() && width / 2 / fontScale >= layout.narrowMaxWidth;
}
