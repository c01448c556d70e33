import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { radii, spacing } from '../theme/tokens.js';
import { createStylesHook, useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { getErrorMessage } from './getErrorMessage.js';
import { Icon } from './Icon.js';
import { StonesIllustration } from './StonesIllustration.js';

/** Fills its parent. Without `icon` it shows the illustration. `action` is `{ title, onPress }`. */
export function EmptyState({ icon, title, message, action }) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={40} color="accent" />
        </View>
      ) : (
        <StonesIllustration />
      )}
      <AppText role="heading" variant="heading" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

export function LoadingState({ label = 'Loading' }) {
  const styles = useStyles();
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
      title={title}
      message={getErrorMessage(error)}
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

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  iconCircle: {
    padding: spacing.xxl,
    borderRadius: radii.pill,
    backgroundColor: colors.selection,
  },
  title: { marginTop: spacing.sm },
  text: { maxWidth: 360, textAlign: 'center' },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
