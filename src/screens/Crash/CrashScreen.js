import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SaveErrorBanner } from '../../components/SaveStatus.js';
import { EmptyState } from '../../components/StateViews.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';

const TITLE = 'This screen could not be shown';

/** Replaces the navigator after a rendering error. The store and autosave keep running. */
export function CrashScreen({ resetErrorBoundary }) {
  useAnnouncement(TITLE);
  return (
    <SafeAreaView style={styles.screen}>
      <SaveErrorBanner />
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={TITLE}
        message="What you have recorded is kept. Go back to your catalogs and carry on."
        action={{ title: 'Back to catalogs', variant: 'primary', onPress: resetErrorBoundary }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
