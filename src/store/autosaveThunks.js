import { AppError } from '../models/AppError.js';
import { purgePhotoFiles } from '../photos/purgePhotoFiles.js';
import { dataChanged } from './changesSlice.js';
import { selectLoadedRecords } from './monumentSelectors.js';
import { recordsUnloaded } from './monumentsSlice.js';

/** Saves pending edits now. Resolves to false, and never rejects, when some stay pending. */
export const flushEdits =
  () =>
  (dispatch, getState, { autosave }) =>
    autosave.flushEdits();

/** Saves pending edits now, or throws STORAGE_FULL or WRITE_FAILED. */
export const requireSavedEdits = () => async (dispatch, getState) => {
  const isSaved = await dispatch(flushEdits());
  if (!isSaved) {
    throw new AppError(getState().monuments.saveErrorCode, 'pending edits could not be saved');
  }
};

/**
 * Runs `task(services)`, which deletes or replaces monuments in SQLite, and then drops the loaded
 * records for which `isAffected(monument)` is true, with their pending edits. It counts as
 * `changeCount` changes, by default one, toward the next snapshot.
 */
export const overwriteRecords =
  (task, { isAffected = () => true, changeCount } = {}) =>
  async (dispatch, getState, services) => {
    const result = await services.autosave.runExclusively(async () => {
      const taskResult = await task(services);
      const monuments = selectLoadedRecords(getState()).map((record) => record.monument);
      dispatch(recordsUnloaded(monuments.filter(isAffected).map((monument) => monument.id)));
      return taskResult;
    });
    await purgePhotoFiles(services);
    dispatch(dataChanged(changeCount));
    return result;
  };
