import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { IconButton } from '../../components/IconButton.js';
import { BottomBar } from '../../components/Screen.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { ROUTES } from '../../navigation/routes.js';
import { spacing } from '../../theme/tokens.js';
import { useCatalogLayout } from './useCatalogLayout.js';

// The widths, at the default text size, that one row needs for the whole of "Add monument", for
// both titles, and for their icons too.
const MIN_ADD_TITLE_WIDTH = 185;
const MIN_TITLES_WIDTH = 310;
const MIN_ICONS_WIDTH = 380;

/** `addMonument` is the result of `useAddMonument`, kept by the screen as a rotation remounts this. */
export function CatalogActions({ catalogId, addMonument }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const scaledWidth = useCatalogLayout().controlsWidth / fontScale;
  // Above the keyboard, the search results need this room.
  if (useIsKeyboardVisible()) return null;

  const hasIcons = scaledWidth >= MIN_ICONS_WIDTH;
  const exportButton = {
    title: 'Export to Excel',
    icon: hasIcons ? 'tray-arrow-up' : undefined,
    onPress: () => navigation.navigate(ROUTES.export, { catalogId }),
  };
  const addButton = {
    title: scaledWidth >= MIN_ADD_TITLE_WIDTH ? 'Add monument' : 'Add',
    label: 'Add monument',
    icon: hasIcons ? 'plus' : undefined,
    variant: 'primary',
    onPress: () => addMonument.run(catalogId),
  };
  const notice = addMonument.error && (
    <ErrorBanner
      error={addMonument.error}
      actions={[{ title: 'Dismiss', onPress: addMonument.clearError }]}
    />
  );

  return (
    <BottomBar notice={notice}>
      {scaledWidth >= MIN_TITLES_WIDTH ? (
        <ButtonRow buttons={[exportButton, addButton]} />
      ) : (
        <View style={styles.row}>
          <IconButton
            icon="tray-arrow-up"
            label={exportButton.title}
            isOutlined
            onPress={exportButton.onPress}
          />
          <Button {...addButton} style={styles.fill} />
        </View>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
