import { exportCatalog } from '../export/exportCatalog.js';
import { requireSavedEdits } from './autosaveThunks.js';

/** Saves pending edits, then returns the result of `exportCatalog`. */
export const createExport = (options, taskOptions) => async (dispatch, getState, services) => {
  await dispatch(requireSavedEdits());
  return exportCatalog(services, options, taskOptions);
};
