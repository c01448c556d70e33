import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { listBackups } from '../../../backup/backupFiles.js';
import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { DiscardGuard } from '../../../components/DiscardGuard.js';
import { TaskProgress } from '../../../components/TaskProgress.js';
import { useLongTask } from '../../../hooks/useLongTask.js';
import { useServices } from '../../../hooks/useServices.js';
import { ROUTES } from '../../../navigation/routes.js';
import { backUpData, deleteBackup, saveBackup } from '../../../store/backupThunks.js';
import { BackupList } from './BackupList.js';
import { BackupError, BackupReport, SaveOutcome } from './BackupOutcome.js';
import { SnapshotStatus } from './SnapshotStatus.js';
import { UndoCard } from './UndoCard.js';

export function BackupCard() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { files } = useServices();
  const [backups, setBackups] = useState(() => listBackups(files));
  const [request, setRequest] = useState({});
  const [report, setReport] = useState(null);
  const [savedDirectoryName, setSavedDirectoryName] = useState(null);

  const backupTask = useLongTask(async (taskOptions, newRequest = {}) => {
    setRequest(newRequest);
    setReport(null);
    setSavedDirectoryName(null);
    const { includesPhotos, isToDirectory } = newRequest;
    const directory = isToDirectory ? await files.pickDirectory() : undefined;
    if (directory === null) return;
    setReport(await dispatch(backUpData({ includesPhotos, directory }, taskOptions)));
    setBackups(listBackups(files));
  });

  const saveTask = useLongTask(async (taskOptions, backup) => {
    setSavedDirectoryName(null);
    setSavedDirectoryName(await dispatch(saveBackup(backup, taskOptions)));
  });

  async function handleDelete(backup) {
    await dispatch(deleteBackup(backup));
    setReport(null);
    setBackups(listBackups(files));
  }

  const isBusy = backupTask.isRunning || saveTask.isRunning;
  const openRestore = (file) => navigation.navigate(ROUTES.restore, { file });

  return (
    <>
      <Card title="Backup" icon="shield-check-outline">
        <SnapshotStatus />
        {backupTask.isRunning && <TaskProgress title="Creating backup…" task={backupTask} />}
        {saveTask.isRunning && <TaskProgress title="Saving to folder…" task={saveTask} />}
        {!isBusy && <Button title="Create backup now" variant="primary" onPress={backupTask.run} />}
        <BackupError error={backupTask.error} request={request} onRetry={backupTask.run} />
        {report && <BackupReport report={report} />}
        <SaveOutcome directoryName={savedDirectoryName} error={saveTask.error} />
        <AppText variant="helper" color="textMuted">
          A backup kept only in this app is lost with the device. Share it, or save it to a folder
          and copy it elsewhere.
        </AppText>
        <BackupList
          backups={backups}
          isBusy={isBusy}
          onSave={saveTask.run}
          onRestore={openRestore}
          onDelete={handleDelete}
        />
        <Button title="Restore from backup" isDisabled={isBusy} onPress={openRestore} />
      </Card>
      <UndoCard isBusy={isBusy} onUndo={openRestore} />
      <DiscardGuard
        isActive={isBusy}
        title="Stop the backup?"
        message="It is not finished. If you leave now, the unfinished file is deleted."
        confirmTitle="Stop and leave"
        cancelTitle="Keep going"
      />
    </>
  );
}
