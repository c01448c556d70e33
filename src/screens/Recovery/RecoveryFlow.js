import { useEffect, useEffectEvent, useState } from 'react';
import { findRecoverySource, keepUnsavedRecords, recoverData } from '../../backup/recoverData.js';
import { REFUSAL_MESSAGES } from '../../backup/refusalMessages.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { LoadingState } from '../../components/StateViews.js';
import { StatusHeading } from '../../components/StatusHeading.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLongTask } from '../../hooks/useLongTask.js';
import { useServices } from '../../hooks/useServices.js';
import { RecoveryFrame } from './RecoveryFrame.js';
import { RecoveryPlan } from './RecoveryPlan.js';
import { RecoveryReport } from './RecoveryReport.js';

export function RecoveryFlow({ isCorrupt, unsavedRecords, onRestart }) {
  const services = useServices();
  // Undefined until the search ends, and null when no valid file exists.
  const [source, setSource] = useState(undefined);
  const [report, setReport] = useState(null);

  const searchTask = useLongTask(async () => {
    // A failure here is reported by `recoverData`, which repeats the call.
    await keepUnsavedRecords(services, unsavedRecords).catch(() => {});
    setSource(await findRecoverySource(services));
  });
  // It takes no signal: once the database is moved aside, there is no state to go back to.
  const recoveryTask = useLongTask(async ({ onProgress }) => {
    setReport(await recoverData(services, { source, unsavedRecords }, { onProgress }));
  });

  const startSearch = useEffectEvent(() => searchTask.run());
  useEffect(() => {
    startSearch();
  }, []);

  const title = isCorrupt ? 'Your catalogs need repair' : 'Recover your catalogs';
  useAnnouncement(title);
  if (report) return <RecoveryReport report={report} onDone={onRestart} />;

  function renderActions() {
    if (recoveryTask.isRunning) {
      return (
        <>
          <AppText variant="label">Recovering…</AppText>
          <ProgressBar fraction={recoveryTask.progress} label="Recovering" />
        </>
      );
    }
    const hasSource = source !== undefined;
    if (!hasSource && !searchTask.error) return null;
    return (
      <>
        {hasSource ? (
          <Button
            title={source ? 'Recover catalogs' : 'Recover photos'}
            variant="primary"
            onPress={recoveryTask.run}
          />
        ) : (
          <Button title="Try again" variant="primary" onPress={searchTask.run} />
        )}
        {!isCorrupt && <Button title="Try opening again" onPress={onRestart} />}
      </>
    );
  }

  const error = searchTask.error ?? recoveryTask.error;
  return (
    <RecoveryFrame
      notice={error && <ErrorBanner error={error} messages={REFUSAL_MESSAGES} />}
      actions={renderActions()}
    >
      <StatusHeading
        icon="wrench-outline"
        tone="warning"
        title={title}
        message={
          isCorrupt
            ? 'The file that holds your records is damaged. It will be kept on this device, and no photo will be deleted.'
            : 'Do this only if trying again does not help. The file that holds your records will be set aside on this device, and no photo will be deleted.'
        }
      />
      {source !== undefined && <RecoveryPlan source={source} unsavedRecords={unsavedRecords} />}
      {source === undefined && !searchTask.error && <LoadingState label="Looking for a snapshot" />}
    </RecoveryFrame>
  );
}
