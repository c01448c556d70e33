import { selectPendingPhoto } from '../store/photoImportsSlice.js';
import { ROUTES } from './routes.js';

/** When the app was killed behind the camera, reopens that monument and recovers its photo. */
export const resumeInterruptedPhoto = (navigation) => async (dispatch, getState) => {
  if (selectPendingPhoto(getState()) === null) return;

  function reopenMonument({ id, catalogId }) {
    navigation.navigate(ROUTES.catalogDetail, { catalogId });
    navigation.navigate(ROUTES.monument, { monumentId: id });
  }

  // Required here to keep the checksum code out of an ordinary start-up.
  const { recoverPendingPhoto } = require('../store/photoImportThunks.js');
  // It rejects only when the database cannot be read, which the start screen reports.
  await dispatch(recoverPendingPhoto(reopenMonument)).catch(() => {});
};
