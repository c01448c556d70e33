import { discardKeptStates } from '../backup/keptStates.js';
import { commitRestore, prepareRestore } from '../backup/restoreSource.js';
import { scaleProgress } from '../storage/scaleProgress.js';
import { flushEdits, overwriteRecords } from './autosaveThunks.js';
import { recordBackup, selectBackupVersion } from './backupVersions.js';
import { dataChanged } from './changesSlice.js';
import { selectUnsavedRecords } from './monumentSelectors.js';

const replaceAllData = (source, taskOptions) => async (dispatch, getState, services) => {
  await dispatch(flushEdits());
  const photoShare = source.photoEntries.size > 0 ? 0.8 : 0.4;
  const { dataset, report } = await prepareRestore(
    services,
    source,
    scaleProgress(taskOptions, 0, photoShare),
  );
  const keptStateId = source.file?.keptStateId;
  const commitOptions = { ...scaleProgress(taskOptions, photoShare, 1), keptStateId };
  const dataVersion = await dispatch(
    overwriteRecords(() => {
      const unsavedRecords = selectUnsavedRecords(getState());
      return commitRestore(services, dataset, { ...commitOptions, unsavedRecords });
    }),
  );
  // After the restore of a complete backup, that backup holds the current data again.
  const fileName = source.file?.fileName;
  if (selectBackupVersion(getState(), fileName) > 0 && report.damagedPhotos.length === 0) {
    await dispatch(recordBackup(fileName, dataVersion));
  }
  return report;
};

/**
 * Replaces all data with that of an opened `source`, and returns the report. It waits for photo
 * imports, whose purge would delete the restored files that have no row yet.
 */
export const restoreSource = (source, taskOptions) => (dispatch, getState, services) =>
  services.enqueuePhotoTask(() => dispatch(replaceAllData(source, taskOptions)));

export const discardUndo = () => async (dispatch, getState, services) => {
  await discardKeptStates(services);
  dispatch(dataChanged());
};
