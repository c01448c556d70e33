import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { spacing } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { Button } from './Button.js';
import { getErrorMessage } from './getErrorMessage.js';
import { StatusHeading } from './StatusHeading.js';

const READ_FAILURE_MESSAGE = 'If this keeps happening, close Lapidarium and open it again.';

/** Fills its parent. Without `icon` it shows the illustration. `action` is `{ title, onPress }`. */
export function EmptyState({ action, ...headingProps }) {
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <StatusHeading {...headingProps}>
        {action && <Button {...action} style={styles.action} />}
      </StatusHeading>
    </ScrollView>
  );
}

export function LoadingState({ label = 'Loading' }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator accessible accessibilityLabel={label} size="large" color={colors.accent} />
    </View>
  );
}

export function ErrorState({ title, error, onRetry }) {
  useAnnouncement(title);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={getErrorMessage(error, {}, READ_FAILURE_MESSAGE)}
      action={onRetry && { title: 'Try again', onPress: onRetry }}
    />
  );
}

/** Renders the loading or error state of a `useDatabaseQuery` result, else `children(data)`. */
export function QueryContent({ query, errorTitle, children }) {
  if (query.error)
    return <ErrorState title={errorTitle} error={query.error} onRetry={query.retry} />;
  if (query.data === undefined) return <LoadingState />;
  return children(query.data);
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  action: { alignSelf: 'center', marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
