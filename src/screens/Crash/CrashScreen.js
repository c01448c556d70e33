import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.js';
import { SaveErrorBanner } from '../../components/SaveStatus.js';
import { BottomBar } from '../../components/Screen.js';
import { EmptyState } from '../../components/StateViews.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';

const TITLE = 'This screen could not be shown';

/** Replaces the navigator after a rendering error. The store and autosave keep running. */
export function CrashScreen({ resetErrorBoundary }) {
  useAnnouncement(TITLE);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <SaveErrorBanner />
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={TITLE}
        message="What you have recorded is kept. Go back to your catalogs and carry on."
      />
      <BottomBar>
        <Button title="Go to catalogs" variant="primary" onPress={resetErrorBoundary} />
      </BottomBar>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
