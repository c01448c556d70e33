import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  formatFileDetails,
  formatFileName,
  formatFileTime,
} from '../../../backup/describeBackups.js';
import { ConfirmSheet } from '../../../components/ConfirmSheet.js';
import { ErrorBanner } from '../../../components/ErrorBanner.js';
import { IconButton } from '../../../components/IconButton.js';
import { Divider, ListRow } from '../../../components/ListRow.js';
import { MenuButton } from '../../../components/MenuButton.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useServices } from '../../../hooks/useServices.js';
import { shareBackup } from '../../../store/backupThunks.js';
import { spacing } from '../../../theme/tokens.js';

function BackupRow({ backup, now, isBusy, onShare, onSave, onRestore, onDelete }) {
  const time = formatFileTime(backup, now);
  const actions = [
    { title: 'Share backup', icon: 'share-variant-outline', onPress: onShare },
    { title: 'Save to folder', icon: 'folder-download-outline', onPress: onSave },
    { title: 'Restore this backup', icon: 'backup-restore', onPress: onRestore },
    { title: 'Delete backup', icon: 'trash-can-outline', onPress: onDelete, isDestructive: true },
  ];
  return (
    <ListRow
      icon="archive-outline"
      iconColor="textMuted"
      title={time}
      subtitle={formatFileDetails(backup)}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon="share-variant-outline"
            color="accent"
            label={`Share backup, ${time}`}
            onPress={onShare}
          />
          <MenuButton
            label={`Backup options, ${time}`}
            title={formatFileName(backup, now)}
            actions={actions.map((action) => ({ ...action, isDisabled: isBusy }))}
            isInset
          />
        </View>
      }
    />
  );
}

export function BackupList({ backups, isBusy, onSave, onRestore, onDelete }) {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const shareAction = useAsyncAction((backup) => dispatch(shareBackup(backup)));
  // The backup outlives its sheet, so that a closing sheet keeps its text.
  const [selectedBackup, setSelectedBackup] = useState(null);
  const [isDeleting, setIsDeleting] = useState(false);

  function askToDelete(backup) {
    setSelectedBackup(backup);
    setIsDeleting(true);
  }

  return (
    <>
      {backups.length > 0 && (
        <View style={styles.list}>
          {backups.map((backup) => (
            <Fragment key={backup.path}>
              <Divider />
              <BackupRow
                backup={backup}
                now={clock.now()}
                isBusy={isBusy}
                onShare={() => shareAction.run(backup)}
                onSave={() => onSave(backup)}
                onRestore={() => onRestore(backup)}
                onDelete={() => askToDelete(backup)}
              />
            </Fragment>
          ))}
        </View>
      )}
      <ErrorBanner error={shareAction.error} />
      {selectedBackup && (
        <ConfirmSheet
          isVisible={isDeleting}
          title="Delete this backup?"
          message={`${formatFileName(selectedBackup, clock.now())} (${formatFileDetails(selectedBackup)}) will be deleted from this device. Your catalogs and any copies you shared or saved stay.`}
          confirmTitle="Delete backup"
          onConfirm={() => onDelete(selectedBackup)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.md },
});
