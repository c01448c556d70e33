import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard.js';
import { spacing, touchTargets } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { ProgressBar } from './ProgressBar.js';

const MIN_PROGRESS_WIDTH = 160;

/** Shows a running `useLongTask` result, with its percentage and a Cancel button. */
export function TaskProgress({ title, task }) {
  // Cancel appears where the button that started the task was.
  const guardProps = useDoubleTapGuard(true);
  const { fontScale } = useWindowDimensions();
  useAnnouncement(title);
  return (
    <View style={styles.container} {...guardProps}>
      <View style={[styles.progress, { flexBasis: MIN_PROGRESS_WIDTH * fontScale }]}>
        <View style={styles.row}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="helper" color="textMuted">
            {`${Math.round(task.progress * 100)}%`}
          </AppText>
        </View>
        <ProgressBar fraction={task.progress} label={title} />
      </View>
      <Button title="Cancel" variant="text" onPress={task.cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    minHeight: touchTargets.primary,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  title: { flex: 1 },
});
