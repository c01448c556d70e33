import {
  assertMonumentCapacity,
  deleteMonument,
  getMonumentRecord,
  getNextNumber,
  saveRecordChanges,
} from '../database/monumentRepository.js';
import { AppError } from '../models/AppError.js';
import { MONUMENT_DEFAULTS } from '../models/entities.js';
import { createEmptyRecord } from '../models/monumentRecord.js';
import { overwriteRecords, requireSavedEdits } from './autosaveThunks.js';
import { dataChanged } from './changesSlice.js';
import {
  selectIsNumberPending,
  selectLoadedRecords,
  selectRecord,
  selectUnsavedRecords,
} from './monumentSelectors.js';
import { monumentOpened, recordLoaded, recordsUnloaded } from './monumentsSlice.js';

/**
 * Loads the record when needed and passes it to `onLoaded` in the same tick, so that edits
 * dispatched there reach it even when its screen has closed.
 */
export const loadMonument =
  (monumentId, onLoaded) =>
  async (dispatch, getState, { database }) => {
    if (!selectRecord(getState(), monumentId)) {
      const record = await database.read((connection) => getMonumentRecord(connection, monumentId));
      if (!record) throw new AppError('MONUMENT_NOT_FOUND', `no monument has id ${monumentId}`);
      dispatch(recordLoaded(record));
    }
    return onLoaded?.(selectRecord(getState(), monumentId));
  };

/** Loads the record for its editor and unloads the other records that are saved. */
export const openMonument =
  (monumentId) =>
  async (dispatch, getState, { autosave }) => {
    dispatch(monumentOpened(monumentId));
    await dispatch(loadMonument(monumentId));
    // A running save still needs its record, even when the record equals its stored version.
    await autosave.runExclusively(() => {
      const unsavedRecords = selectUnsavedRecords(getState());
      const closedIds = selectLoadedRecords(getState())
        .filter((record) => !unsavedRecords.includes(record))
        .map((record) => record.monument.id)
        .filter((id) => id !== getState().monuments.openMonumentId);
      dispatch(recordsUnloaded(closedIds));
    });
  };

/** Resolves to null when an edit that arrived meanwhile has taken the next number. */
const insertMonument =
  (catalogId, fields) =>
  (dispatch, getState, { database, clock, ids }) =>
    database.write(async (connection) => {
      await assertMonumentCapacity(connection, catalogId, 1);
      const createdAt = new Date(clock.now()).toISOString();
      const record = createEmptyRecord({
        ...MONUMENT_DEFAULTS,
        id: ids.createId(),
        catalogId,
        number: await getNextNumber(connection, catalogId),
        recordedBy: getState().settings.recordedBy,
        createdAt,
        updatedAt: createdAt,
        ...fields,
      });
      if (selectIsNumberPending(getState(), record.monument)) return null;
      await saveRecordChanges(connection, { record, storedRecord: record, updatedAt: createdAt });
      return record;
    });

/** Stores a monument with the next number and `fields`, and returns its id. */
export const createMonument =
  (catalogId, fields = {}) =>
  async (dispatch) => {
    let record = null;
    while (record === null) {
      // A pending edit may hold the highest number.
      await dispatch(requireSavedEdits());
      record = await dispatch(insertMonument(catalogId, fields));
    }
    dispatch(monumentOpened(record.monument.id));
    dispatch(recordLoaded(record));
    dispatch(dataChanged());
    return record.monument.id;
  };

/** Deletes `monument` (`{ id, catalogId }`) with its persons, blocks, photos and photo files. */
export const removeMonument = (monument) =>
  overwriteRecords(
    ({ database, clock }) =>
      database.write((connection) =>
        deleteMonument(connection, monument, new Date(clock.now()).toISOString()),
      ),
    { isAffected: ({ id }) => id === monument.id },
  );
