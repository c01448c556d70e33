import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { BottomBar } from '../../components/Screen.js';
import { useAddMonument } from '../../hooks/useAddMonument.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { ROUTES } from '../../navigation/routes.js';
import { spacing } from '../../theme/tokens.js';

// In a narrower window the two titles fit side by side only without their icons.
const MIN_ICON_WIDTH = 380;

export function CatalogActions({ catalogId }) {
  const navigation = useNavigation();
  const addMonument = useAddMonument();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_ICON_WIDTH;
  // Above the keyboard, the search results need this room.
  if (useIsKeyboardVisible()) return null;

  return (
    <BottomBar>
      <ErrorBanner
        error={addMonument.error}
        actions={[{ title: 'Dismiss', onPress: addMonument.clearError }]}
      />
      <View style={styles.buttons}>
        <Button
          title="Export to Excel"
          icon={hasIcons ? 'tray-arrow-up' : undefined}
          onPress={() => navigation.navigate(ROUTES.export, { catalogId })}
          style={styles.button}
        />
        <Button
          title="Add monument"
          icon={hasIcons ? 'plus' : undefined}
          variant="primary"
          onPress={() => addMonument.run(catalogId)}
          style={styles.button}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
