import { useWindowDimensions } from 'react-native';
import { layout } from '../theme/tokens.js';

export function useIsTablet() {
  return useWindowDimensions().width >= layout.tabletMinWidth;
}
