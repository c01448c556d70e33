import { createSlice, isAnyOf } from '@reduxjs/toolkit';

// `records` holds the open monument, and any other one until its edits are saved. `storedRecords`
// holds the same monuments as SQLite has them; a record is unsaved while the two objects differ.
const initialState = { openMonumentId: null, records: {}, storedRecords: {}, saveErrorCode: null };

function renumberChildren(children) {
  children.forEach((child, index) => {
    child.order = index;
  });
}

/** Edits to a monument that has been deleted or replaced meanwhile are ignored. */
function createRecordReducer(editRecord) {
  return (state, { payload }) => {
    const record = state.records[payload.monumentId];
    if (record) editRecord(record, payload);
  };
}

// `collection` is 'persons', 'photos' or 'epitaphBlocks'. Every edit is autosaved.
const editReducers = {
  monumentChanged: createRecordReducer((record, { changes }) => {
    Object.assign(record.monument, changes);
  }),

  childAdded: createRecordReducer((record, { monumentId, collection, child }) => {
    record[collection].push({ ...child, monumentId });
    renumberChildren(record[collection]);
  }),

  childChanged: createRecordReducer((record, { collection, id, changes }) => {
    const child = record[collection].find((candidate) => candidate.id === id);
    if (child) Object.assign(child, changes);
  }),

  childMoved: createRecordReducer((record, { collection, id, toIndex }) => {
    const children = record[collection];
    const fromIndex = children.findIndex((child) => child.id === id);
    if (fromIndex === -1) return;
    children.splice(toIndex, 0, ...children.splice(fromIndex, 1));
    renumberChildren(children);
  }),

  childDeleted: createRecordReducer((record, { collection, id }) => {
    record[collection] = record[collection].filter((child) => child.id !== id);
    renumberChildren(record[collection]);
  }),

  childrenReplaced: createRecordReducer((record, { collection, children }) => {
    record[collection] = children;
  }),
};

export const monumentsSlice = createSlice({
  name: 'monuments',
  initialState,
  reducers: {
    ...editReducers,

    monumentOpened(state, { payload: monumentId }) {
      state.openMonumentId = monumentId;
    },

    recordLoaded(state, { payload: record }) {
      const { id } = record.monument;
      if (state.records[id]) return;
      state.records[id] = record;
      state.storedRecords[id] = record;
    },

    recordSaved(state, { payload: record }) {
      state.storedRecords[record.monument.id] = record;
    },

    recordsUnloaded(state, { payload: monumentIds }) {
      for (const id of monumentIds) {
        delete state.records[id];
        delete state.storedRecords[id];
      }
    },

    saveFinished(state, { payload: { errorCode } }) {
      state.saveErrorCode = errorCode;
    },
  },
});

export const {
  monumentChanged,
  childAdded,
  childChanged,
  childMoved,
  childDeleted,
  childrenReplaced,
  monumentOpened,
  recordLoaded,
  recordSaved,
  recordsUnloaded,
  saveFinished,
} = monumentsSlice.actions;

export const isEditAction = isAnyOf(
  ...Object.keys(editReducers).map((name) => monumentsSlice.actions[name]),
);
