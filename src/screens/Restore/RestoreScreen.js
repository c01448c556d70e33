import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { UNDO_WORDING } from '../../backup/describeBackups.js';
import { openStoredFile, pickBackupFile } from '../../backup/openBackupFile.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useLongTask } from '../../hooks/useLongTask.js';
import { useServices } from '../../hooks/useServices.js';
import { restoreSource } from '../../store/restoreThunks.js';
import { ConfirmStep } from './ConfirmStep.js';
import { ReportStep } from './ReportStep.js';
import { SourceStep } from './SourceStep.js';

/** Leads from the choice of a file through a confirmation to the report. */
export function RestoreScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const services = useServices();
  const initialFile = route.params?.file;
  const [source, setSource] = useState(null);
  const [report, setReport] = useState(null);

  const openTask = useLongTask(async (taskOptions, { file, copyToCache }) => {
    setSource(
      await (file
        ? openStoredFile(services, file, taskOptions)
        : pickBackupFile(services, { ...taskOptions, copyToCache })),
    );
  });

  const undoWording = UNDO_WORDING[source?.file?.replacedBy];
  const restoreTask = useLongTask(async (taskOptions) => {
    const result = await dispatch(restoreSource(source, taskOptions));
    setReport({ ...result, title: undoWording?.done ?? 'Restore complete' });
    setSource(null);
  });

  const openFile = useEffectEvent((file) => openTask.run({ file }));
  useEffect(() => {
    if (initialFile) openFile(initialFile);
  }, [initialFile]);

  useEffect(() => () => source?.release?.(), [source]);

  function cancelRestore() {
    restoreTask.clearError();
    if (initialFile) navigation.goBack();
    else setSource(null);
  }

  function renderStep() {
    if (report) return <ReportStep report={report} onDone={() => navigation.popToTop()} />;
    if (source) return <ConfirmStep source={source} task={restoreTask} onCancel={cancelRestore} />;
    return <SourceStep task={openTask} />;
  }

  return (
    <>
      <ScreenHeader
        title={UNDO_WORDING[initialFile?.replacedBy]?.action ?? 'Restore from backup'}
      />
      {renderStep()}
      <DiscardGuard
        isActive={restoreTask.isRunning}
        title="Stop the restore?"
        message="It is not finished. If you leave now, your current data stays as it is."
        confirmTitle="Stop and leave"
        cancelTitle="Keep going"
      />
    </>
  );
}
