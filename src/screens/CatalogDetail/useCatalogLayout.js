import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasTwoColumns } from '../../hooks/useHasTwoColumns.js';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape.js';

const SIDEBAR_MAX_WIDTH = 320;

/**
 * A phone in landscape has no height for bars above and below the content, so its controls go in a
 * sidebar. `isWide` selects the two columns of a tablet. The widths are in points.
 */
export function useCatalogLayout() {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const hasSidebar = useIsPhoneLandscape();
  const isWide = useHasTwoColumns() && !hasSidebar;
  const controlsWidth = hasSidebar ? Math.min(SIDEBAR_MAX_WIDTH, width / 2) : width;
  const contentWidth = hasSidebar ? width - controlsWidth : width;
  return { hasSidebar, isWide, controlsWidth, columnWidth: isWide ? width / 2 : contentWidth };
}
