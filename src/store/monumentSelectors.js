const NO_CHILDREN = [];

export function selectRecord(state, monumentId) {
  return state.monuments.records[monumentId];
}

export function selectMonumentField(state, monumentId, field) {
  return selectRecord(state, monumentId)?.monument[field];
}

export function selectChildren(state, monumentId, collection) {
  return selectRecord(state, monumentId)?.[collection] ?? NO_CHILDREN;
}

export function selectChild(state, monumentId, collection, id) {
  return selectChildren(state, monumentId, collection).find((child) => child.id === id);
}

export function selectLoadedRecords(state) {
  return Object.values(state.monuments.records);
}

export function selectUnsavedRecords(state) {
  const { storedRecords } = state.monuments;
  return selectLoadedRecords(state).filter(
    (record) => record !== storedRecords[record.monument.id],
  );
}

/** Returns 'saved', 'saving' or 'failed'. */
export function selectSaveStatus(state) {
  if (selectUnsavedRecords(state).length === 0) return 'saved';
  return state.monuments.saveErrorCode === null ? 'saving' : 'failed';
}

/** Returns the `AppError` code of the failure that keeps edits unsaved, or null. */
export function selectSaveErrorCode(state) {
  return selectSaveStatus(state) === 'failed' ? state.monuments.saveErrorCode : null;
}
