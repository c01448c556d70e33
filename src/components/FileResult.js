import { useState } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useIsNarrow } from '../hooks/useIsNarrow.js';
import { useLongTask } from '../hooks/useLongTask.js';
import { useServices } from '../hooks/useServices.js';
import { saveToDirectory } from '../storage/saveToDirectory.js';
import { radii, spacing } from '../theme/tokens.js';
import { createStylesHook } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { ButtonRow } from './ButtonRow.js';
import { DiscardGuard } from './DiscardGuard.js';
import { ErrorBanner } from './ErrorBanner.js';
import { Icon } from './Icon.js';
import { TaskProgress } from './TaskProgress.js';

export const SAVE_ERROR_MESSAGES = {
  STORAGE_FULL: 'Not enough space in that folder. Free some space or choose another place.',
  WRITE_FAILED:
    'The file could not be saved there. Choose another folder. Some memory cards and USB drives take no file over 4 GB.',
  FILE_UNREADABLE: 'This file is no longer on the device. Create it again.',
};

/**
 * The card of a finished file, with Share and Save to folder. `file` is `{ path, fileName,
 * mimeType }`, and `details` a line such as "214 rows · 96 KB". Give the card `key={file.path}`,
 * so that a new file starts with no messages.
 */
export function FileResult({ file, details }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { files, sharing } = useServices();
  const [savedMessage, setSavedMessage] = useState(null);
  const shareAction = useAsyncAction(() => sharing.shareFile(file.path, file.mimeType));
  const saveTask = useLongTask(async (taskOptions) => {
    setSavedMessage(null);
    const directoryName = await saveToDirectory(files, file, taskOptions);
    if (directoryName !== null) setSavedMessage(`Saved to “${directoryName}”`);
  });
  useAnnouncement(savedMessage ?? `${file.fileName} is ready`);

  return (
    <View style={styles.container}>
      <View style={styles.card}>
        <View style={styles.summary}>
          {!isNarrow && <Icon name="check-circle" size={24} color="success" />}
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{file.fileName}</AppText>
            <AppText variant="helper" color="textMuted">
              {details}
            </AppText>
            {savedMessage !== null && (
              <AppText variant="label" weight="bold" color="success">
                {savedMessage}
              </AppText>
            )}
          </View>
        </View>
        {saveTask.isRunning ? (
          <TaskProgress title="Saving to folder…" task={saveTask} />
        ) : (
          <ButtonRow
            buttons={[
              { title: 'Share', icon: 'share-variant-outline', onPress: shareAction.run },
              { title: 'Save to folder', icon: 'folder-download-outline', onPress: saveTask.run },
            ]}
          />
        )}
      </View>
      <ErrorBanner error={shareAction.error} />
      <ErrorBanner error={saveTask.error} messages={SAVE_ERROR_MESSAGES} />
      <DiscardGuard
        isActive={saveTask.isRunning}
        title="Stop saving?"
        message="The file is not in the folder yet. If you leave now, it is not saved."
        confirmTitle="Stop and leave"
        cancelTitle="Keep going"
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: spacing.md },
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.successSurface,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
}));
