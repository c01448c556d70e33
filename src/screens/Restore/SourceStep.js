import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listBackups, listSnapshots } from '../../backup/backupFiles.js';
import { formatFileDetails, formatFileName, formatFileTime } from '../../backup/describeBackups.js';
import { listKeptStateFiles } from '../../backup/keptStates.js';
import { REFUSAL_MESSAGES } from '../../backup/refusalMessages.js';
import { AppText } from '../../components/AppText.js';
import { ChooseFileBar } from '../../components/ChooseFileBar.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { ListCard, ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/StateViews.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { useServices } from '../../hooks/useServices.js';
import { spacing } from '../../theme/tokens.js';

function FileSection({ title, hint, icon, files, task }) {
  const now = useServices().clock.now();
  if (files.length === 0) return null;
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="helper" color="textMuted">
          {hint}
        </AppText>
      </View>
      <ListCard>
        {files.map((file) => (
          <ListRow
            key={file.path}
            icon={icon}
            title={formatFileTime(file, now)}
            subtitle={formatFileDetails(file)}
            label={`${formatFileName(file, now)}, ${formatFileDetails(file)}`}
            isDisabled={task.isRunning}
            onPress={() => task.run({ file })}
          />
        ))}
      </ListCard>
    </View>
  );
}

/** Lists the files on this device and offers the picker. `task` opens the chosen one. */
export function SourceStep({ task }) {
  const { files } = useServices();
  const [backups] = useState(() => listBackups(files));
  // Listed on every render, because opening the picker can replace the oldest snapshot.
  const snapshots = listSnapshots(files);
  const keptStates = useDatabaseQuery(listKeptStateFiles).data ?? [];
  const footer = <ChooseFileBar task={task} errorMessages={REFUSAL_MESSAGES} />;

  return (
    <Screen footer={footer}>
      {backups.length + snapshots.length + keptStates.length === 0 ? (
        <EmptyState
          icon="backup-restore"
          title="No backups on this device"
          message="Choose a backup file that you saved earlier or brought from another device. You will see what it holds before anything changes."
        />
      ) : (
        <FormScrollView contentStyle={styles.sections}>
          <FileSection
            title="Backups"
            hint="Made with “Create backup now”."
            icon="archive-outline"
            files={backups}
            task={task}
          />
          <FileSection
            title="Automatic snapshots"
            hint="All records. Photos come from this device."
            icon="history"
            files={snapshots}
            task={task}
          />
          <FileSection
            title="Kept for undo"
            hint="Your data as it was before a restore or an import."
            icon="undo-variant"
            files={keptStates}
            task={task}
          />
        </FormScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.xl }, section: { gap: spacing.sm } });
