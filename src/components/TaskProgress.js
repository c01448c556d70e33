import { StyleSheet, View } from 'react-native';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard.js';
import { spacing } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { ProgressBar } from './ProgressBar.js';

/** Shows a running `useLongTask` result, with its percentage and a Cancel button. */
export function TaskProgress({ title, task }) {
  // Cancel appears where the button that started the task was.
  const guardProps = useDoubleTapGuard(true);
  return (
    <View style={styles.row} {...guardProps}>
      <View style={styles.progress}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.sm },
  title: { flex: 1 },
});
