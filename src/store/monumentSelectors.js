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

/** Tells whether an unsaved edit gives `number` to a monument of the catalog other than `id`. */
export function selectIsNumberPending(state, { id, catalogId, number }) {
  return selectUnsavedRecords(state).some(
    ({ monument }) =>
      monument.id !== id && monument.catalogId === catalogId && monument.number === number,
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
