import { discardKeptStates } from '../backup/keptStates.js';
import { commitRestore, prepareRestore } from '../backup/restoreSource.js';
import { scaleProgress } from '../storage/scaleProgress.js';
import { overwriteRecords, requireSavedEdits } from './autosaveThunks.js';
import { dataChanged } from './changesSlice.js';

const replaceAllData = (source, taskOptions) => async (dispatch, getState, services) => {
  // The state kept for undo is read from SQLite, so it would lack a pending edit.
  await dispatch(requireSavedEdits());
  const photoShare = source.photoEntries.size > 0 ? 0.8 : 0.4;
  const { dataset, report } = await prepareRestore(
    services,
    source,
    scaleProgress(taskOptions, 0, photoShare),
  );
  const keptStateId = source.file?.keptStateId;
  const commitOptions = { ...scaleProgress(taskOptions, photoShare, 1), keptStateId };
  await dispatch(overwriteRecords(() => commitRestore(services, dataset, commitOptions)));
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
