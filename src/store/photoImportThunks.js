import { flushEdits } from './autosaveThunks.js';
import { loadMonument } from './monumentThunks.js';
import {
  commitPendingPhoto,
  findMonument,
  isPhotoFileStored,
  storePendingPhoto,
  wasPhotoAttached,
} from './pendingPhotoThunks.js';
import { importFailed, queuedCountChanged, selectPendingPhoto } from './photoImportsSlice.js';
import { updateSettings } from './settingsSlice.js';

const UNREADABLE_CODES = ['IMAGE_UNREADABLE', 'FILE_UNREADABLE'];

function getFailureCode({ code }) {
  if (UNREADABLE_CODES.includes(code)) return 'IMAGE_UNREADABLE';
  return code === 'STORAGE_FULL' ? code : 'WRITE_FAILED';
}

/** Runs `task` alone, because the journal holds one photo, and then commits what it stored. */
const runPhotoTask =
  (task) =>
  (dispatch, getState, { enqueuePhotoTask }) =>
    enqueuePhotoTask(async () => {
      try {
        return await task();
      } finally {
        // A row that cannot be saved now is retried by autosave, or committed at the next start.
        await dispatch(commitPendingPhoto()).catch(() => {});
      }
    });

/** Awaits `storeAsset(asset)` for each asset, and reports the ones that failed, by cause. */
const storeAssets = (monumentId, assets, storeAsset) => async (dispatch) => {
  const { number } = await dispatch(loadMonument(monumentId, (record) => record.monument));
  const failedAssetsByCode = {};
  let addedCount = 0;
  dispatch(queuedCountChanged({ monumentId, difference: assets.length }));
  for (const asset of assets) {
    try {
      await storeAsset(asset);
      addedCount += 1;
    } catch (error) {
      const isDeleted = error.code === 'MONUMENT_NOT_FOUND';
      if (!isDeleted) (failedAssetsByCode[getFailureCode(error)] ??= []).push(asset);
    }
    dispatch(queuedCountChanged({ monumentId, difference: -1 }));
  }
  for (const [code, failedAssets] of Object.entries(failedAssetsByCode)) {
    dispatch(importFailed({ monumentId, number, code, assets: failedAssets, addedCount }));
  }
};

const storeCameraAsset = (monumentId, cameraLaunchedAt, asset) => (dispatch) =>
  dispatch(
    storeAssets(monumentId, [asset], () =>
      dispatch(storePendingPhoto({ monumentId, asset, cameraLaunchedAt })),
    ),
  );

/** Attaches a picker's `assets` in order. One that fails is reported and does not stop the rest. */
export const importPhotos = (monumentId, assets) => (dispatch) => {
  async function storeAsset(asset) {
    await dispatch(commitPendingPhoto());
    await dispatch(storePendingPhoto({ monumentId, asset, cameraLaunchedAt: null }));
  }
  return dispatch(
    storeAssets(monumentId, assets, (asset) => dispatch(runPhotoTask(() => storeAsset(asset)))),
  );
};

export const pickPhotos =
  (monumentId) =>
  async (dispatch, getState, { imagePicker }) => {
    await dispatch(flushEdits());
    await dispatch(importPhotos(monumentId, await imagePicker.pickPhotos()));
  };

/** Opens the camera and attaches its photo. Rejects when the camera cannot be opened. */
export const takePhoto =
  (monumentId) =>
  (dispatch, getState, { imagePicker, clock }) =>
    dispatch(
      runPhotoTask(async () => {
        await dispatch(commitPendingPhoto());
        await dispatch(flushEdits());
        const cameraLaunchedAt = clock.now();
        const pendingPhoto = { monumentId, cameraLaunchedAt, photo: null };
        await dispatch(updateSettings({ pendingPhoto }));
        const asset = await imagePicker.takePhoto();
        if (asset === null) return;
        const takenAt = asset.takenAt ?? new Date(clock.now()).toISOString();
        await dispatch(storeCameraAsset(monumentId, cameraLaunchedAt, { ...asset, takenAt }));
      }),
    );

/**
 * Finishes the import that the end of the previous process interrupted. Calls `onReopen(monument)`
 * first, then attaches the photo or reports PHOTO_LOST.
 */
export const recoverPendingPhoto =
  (onReopen) =>
  (dispatch, getState, { files, imagePicker }) =>
    dispatch(
      runPhotoTask(async () => {
        if (selectPendingPhoto(getState()) === null) return;
        const { monumentId, cameraLaunchedAt, photo } = selectPendingPhoto(getState());
        const record = await dispatch(findMonument(monumentId, (loadedRecord) => loadedRecord));
        if (record === null || wasPhotoAttached(record, photo)) return;
        onReopen(record.monument);
        if (cameraLaunchedAt === null || isPhotoFileStored(files, photo)) return;

        const asset = await imagePicker.findInterruptedPhoto(cameraLaunchedAt).catch(() => null);
        if (asset === null) {
          const { number } = record.monument;
          const code = 'PHOTO_LOST';
          dispatch(importFailed({ monumentId, number, code, assets: [], addedCount: 0 }));
        } else {
          await dispatch(storeCameraAsset(monumentId, cameraLaunchedAt, asset));
        }
      }),
    );
