import { ScrollView, View } from 'react-native';
import { Screen, useBottomInset } from '../../components/Screen.js';
import { spacing } from '../../theme/tokens.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { useCatalogLayout } from './useCatalogLayout.js';

/** Puts `toolbar` above `children` and `actions` below them, or both in a sidebar. */
export function CatalogFrame({ toolbar, actions, children }) {
  const styles = useStyles();
  const { hasSidebar, controlsWidth } = useCatalogLayout();
  const bottomInset = useBottomInset();
  // Both layouts have one tree, so that the list and the plan keep their state on rotation.
  return (
    <Screen footer={<View>{!hasSidebar && actions}</View>}>
      <View style={[styles.fill, hasSidebar && styles.row]}>
        <View style={hasSidebar && [styles.sidebar, { width: controlsWidth }]}>
          <ScrollView scrollEnabled={hasSidebar} keyboardShouldPersistTaps="handled">
            {toolbar}
          </ScrollView>
          {hasSidebar && actions}
        </View>
        <View
          style={[
            styles.fill,
            hasSidebar && { paddingTop: spacing.sm, paddingBottom: bottomInset },
          ]}
        >
          {children}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidebar: { boxSizing: 'content-box', borderRightWidth: 1, borderRightColor: colors.border },
}));
