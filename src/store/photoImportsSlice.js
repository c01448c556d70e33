import { createSlice } from '@reduxjs/toolkit';

// Imports outlive the screen that started them. `queuedCounts` maps a monument id to the number of
// its photos that are not attached yet. A failure is
// `{ monumentId, number, code, assets, addedCount }`: the picker's `assets` failed with the
// `AppError` `code`, and `addedCount` others of their batch were attached.
export const photoImportsSlice = createSlice({
  name: 'photoImports',
  initialState: { queuedCounts: {}, failures: [] },
  reducers: {
    queuedCountChanged(state, { payload: { monumentId, difference } }) {
      state.queuedCounts[monumentId] = (state.queuedCounts[monumentId] ?? 0) + difference;
      if (state.queuedCounts[monumentId] === 0) delete state.queuedCounts[monumentId];
    },

    importFailed(state, { payload: failure }) {
      state.failures.push(failure);
    },

    latestFailureDismissed(state) {
      state.failures.pop();
    },
  },
});

export const { queuedCountChanged, importFailed, latestFailureDismissed } =
  photoImportsSlice.actions;

export function selectQueuedPhotoCount(state, monumentId) {
  return state.photoImports.queuedCounts[monumentId] ?? 0;
}

export const selectLatestImportFailure = (state) => state.photoImports.failures.at(-1);

export const selectPendingPhoto = (state) => state.settings.pendingPhoto;

export function selectIsCameraOpen(state) {
  return selectPendingPhoto(state)?.photo === null;
}
