import { getMainPhoto } from '../models/monumentRecord.js';
import { getLastPhotoNumber } from '../photos/photoFileNames.js';
import { flushEdits } from './autosaveThunks.js';
import { selectChildren, selectRecord } from './monumentSelectors.js';
import { childDeleted, childrenReplaced, monumentChanged } from './monumentsSlice.js';

const collection = 'photos';

export const setMainPhoto = (monumentId, photoId) => (dispatch, getState) => {
  const children = selectChildren(getState(), monumentId, collection).map((photo) => ({
    ...photo,
    isMain: photo.id === photoId,
  }));
  dispatch(childrenReplaced({ monumentId, collection, children }));
};

/** Deletes the photo and its file. When it was the main photo, the first one left takes over. */
export const removePhoto = (monumentId, photoId) => async (dispatch, getState) => {
  const lastPhotoNumber = getLastPhotoNumber(selectRecord(getState(), monumentId));
  dispatch(monumentChanged({ monumentId, changes: { lastPhotoNumber } }));
  dispatch(childDeleted({ monumentId, collection, id: photoId }));
  const mainPhoto = getMainPhoto(selectChildren(getState(), monumentId, collection));
  if (mainPhoto && !mainPhoto.isMain) dispatch(setMainPhoto(monumentId, mainPhoto.id));
  await dispatch(flushEdits());
};
