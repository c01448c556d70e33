// A file and its row cannot change atomically, so the `pendingPhoto` setting journals the one import
// that is running as `{ monumentId, cameraLaunchedAt, photo }`. `cameraLaunchedAt` is null for the
// gallery, and `photo` is null until the row is known. It is written before the camera opens and
// before the file moves, and cleared after the row is saved.
import { releasePhotoFiles } from '../database/photoFileRepository.js';
import { PHOTO_DEFAULTS } from '../models/entities.js';
import {
  findUnusedPhotoFileName,
  getLastPhotoNumber,
  parsePhotoFileName,
} from '../photos/photoFileNames.js';
import { preparePhoto } from '../photos/preparePhoto.js';
import { purgePhotoFiles } from '../photos/purgePhotoFiles.js';
import { getPhotoPath } from '../storage/paths.js';
import { requireSavedEdits } from './autosaveThunks.js';
import { childAdded, monumentChanged } from './monumentsSlice.js';
import { loadMonument } from './monumentThunks.js';
import { selectPendingPhoto } from './photoImportsSlice.js';
import { updateSettings } from './settingsSlice.js';

/** `loadMonument` that resolves to null when the monument has been deleted. */
export const findMonument = (monumentId, onLoaded) => (dispatch) =>
  dispatch(loadMonument(monumentId, onLoaded)).catch((error) => {
    if (error.code !== 'MONUMENT_NOT_FOUND') throw error;
    return null;
  });

/** Tells whether the journalled `photo` has its complete file. */
export function isPhotoFileStored(files, photo) {
  return photo !== null && files.getSize(getPhotoPath(photo.fileName)) === photo.sizeBytes;
}

/** The counter changes with the row, and stays when the user deletes the photo again. */
export function wasPhotoAttached(record, photo) {
  return photo !== null && getLastPhotoNumber(record) >= getPhotoNumber(photo);
}

function getPhotoNumber(photo) {
  return parsePhotoFileName(photo.fileName).photoNumber;
}

const attachPhoto = (photo) => (dispatch) => {
  const { monumentId } = photo;
  return dispatch(
    findMonument(monumentId, (record) => {
      if (wasPhotoAttached(record, photo)) return;
      const child = { ...photo, isMain: record.photos.length === 0 };
      dispatch(childAdded({ monumentId, collection: 'photos', child }));
      dispatch(
        monumentChanged({ monumentId, changes: { lastPhotoNumber: getPhotoNumber(photo) } }),
      );
    }),
  );
};

/**
 * Attaches the journalled photo when its file is stored, saves its row and clears the journal. A
 * file that no row refers to is deleted. It is safe to repeat after a failure or a crash.
 */
export const commitPendingPhoto = () => async (dispatch, getState, services) => {
  const pendingPhoto = selectPendingPhoto(getState());
  if (pendingPhoto === null) return;
  const { photo } = pendingPhoto;
  if (isPhotoFileStored(services.files, photo)) await dispatch(attachPhoto(photo));
  await dispatch(requireSavedEdits());
  if (photo !== null && services.files.exists(getPhotoPath(photo.fileName))) {
    await services.database.write((connection) => releasePhotoFiles(connection, [photo.fileName]));
    await purgePhotoFiles(services);
  }
  await dispatch(updateSettings({ pendingPhoto: null }));
};

/** Journals `asset` and moves it into the photo directory; `commitPendingPhoto` attaches it. */
export const storePendingPhoto =
  ({ monumentId, asset, cameraLaunchedAt }) =>
  async (dispatch, getState, services) => {
    const { files, ids } = services;
    const { uri, fields } = await preparePhoto(services, asset);
    const lastPhotoNumber = await dispatch(loadMonument(monumentId, getLastPhotoNumber));
    const { fileName } = findUnusedPhotoFileName(files, monumentId, lastPhotoNumber);
    const photo = { ...PHOTO_DEFAULTS, ...fields, id: ids.createId(), monumentId, fileName };
    await dispatch(updateSettings({ pendingPhoto: { monumentId, cameraLaunchedAt, photo } }));
    await files.move(uri, getPhotoPath(fileName));
    // The original of a converted image is still in the cache.
    files.remove(asset.uri);
  };
