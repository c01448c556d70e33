import { createBackup } from '../backup/createBackup.js';
import { flushEdits } from './autosaveThunks.js';
import { selectUnsavedRecords } from './monumentSelectors.js';
import { recordTaskResult } from './settingsSlice.js';

/** Backs up all data, with the edits that cannot be saved. `options` go to `createBackup`. */
export const backUpData = (options, taskOptions) => async (dispatch, getState, services) => {
  await dispatch(flushEdits());
  const startedAt = new Date(services.clock.now()).toISOString();
  const unsavedRecords = selectUnsavedRecords(getState());
  const report = await createBackup(services, { ...options, unsavedRecords }, taskOptions);
  if (report.includesPhotos) await dispatch(recordTaskResult({ lastBackupAt: startedAt }));
  return report;
};
