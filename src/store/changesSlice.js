import { createSlice } from '@reduxjs/toolkit';
import { childChanged, isEditAction, monumentChanged, recordSaved } from './monumentsSlice.js';

/** Edits with the same non-null key continue one run: they change the same field. */
function getRunKey(action) {
  if (!monumentChanged.match(action) && !childChanged.match(action)) return null;
  const { monumentId, id = monumentId, changes } = action.payload;
  return `${id}:${Object.keys(changes).join()}`;
}

// `revision` grows when SQLite's content changes, and makes visible queries run again.
// `changeCount` counts adds, deletes and runs of edits to one field, for automatic snapshots.
export const changesSlice = createSlice({
  name: 'changes',
  initialState: { revision: 0, changeCount: 0, runKey: null },
  reducers: {
    dataChanged(state, { payload: changeCount = 1 }) {
      state.revision += 1;
      state.changeCount += changeCount;
      state.runKey = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordSaved, (state) => {
        state.revision += 1;
      })
      .addMatcher(isEditAction, (state, action) => {
        const runKey = getRunKey(action);
        if (runKey === null || runKey !== state.runKey) state.changeCount += 1;
        state.runKey = runKey;
      }),
});

export const { dataChanged } = changesSlice.actions;

export const selectRevision = (state) => state.changes.revision;
export const selectChangeCount = (state) => state.changes.changeCount;
