import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { BottomBar } from '../../components/Screen.js';
import { useAddMonument } from '../../hooks/useAddMonument.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { ROUTES } from '../../navigation/routes.js';
import { spacing } from '../../theme/tokens.js';

export function CatalogActions({ catalogId }) {
  const navigation = useNavigation();
  const addMonument = useAddMonument();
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
          icon="tray-arrow-up"
          onPress={() => navigation.navigate(ROUTES.export, { catalogId })}
          style={styles.button}
        />
        <Button
          title="Add monument"
          icon="plus"
          variant="primary"
          isBusy={addMonument.isRunning}
          onPress={() => addMonument.run(catalogId)}
          style={styles.button}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
