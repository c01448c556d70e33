import { saveRecordChanges } from '../database/monumentRepository.js';
import { createTaskQueue } from '../models/createTaskQueue.js';
import { purgePhotoFiles } from '../photos/purgePhotoFiles.js';
import { selectUnsavedRecords } from './monumentSelectors.js';
import { recordSaved, saveFinished } from './monumentsSlice.js';

// Counted from the first unsaved edit, leaving 100 ms of the promised 500 for the write.
const SAVE_DELAY_MS = 400;
const RETRY_DELAY_MS = 2000;

function hasDeletedPhoto(record, storedRecord) {
  return storedRecord.photos.some(({ id }) => !record.photos.some((photo) => photo.id === id));
}

export function createAutosave(store, services) {
  // Saves run one at a time, because each compares a record with the result of the one before.
  const enqueue = createTaskQueue();
  let timerId = null;
  let isStopped = false;

  function cancelTimer() {
    clearTimeout(timerId);
    timerId = null;
  }

  function scheduleSave(delayMs = SAVE_DELAY_MS) {
    if (!isStopped) timerId ??= setTimeout(flushEdits, delayMs);
  }

  async function saveRecord(record) {
    const storedRecord = store.getState().monuments.storedRecords[record.monument.id];
    const updatedAt = new Date(services.clock.now()).toISOString();
    await services.database.write((connection) =>
      saveRecordChanges(connection, { record, storedRecord, updatedAt }),
    );
    store.dispatch(recordSaved(record));
    if (hasDeletedPhoto(record, storedRecord)) await purgePhotoFiles(services);
  }

  async function saveUnsavedRecords() {
    let errorCode = null;
    for (const record of selectUnsavedRecords(store.getState())) {
      try {
        await saveRecord(record);
      } catch (error) {
        errorCode = error.code === 'STORAGE_FULL' ? error.code : 'WRITE_FAILED';
      }
    }
    if (errorCode !== store.getState().monuments.saveErrorCode) {
      store.dispatch(saveFinished({ errorCode }));
    }
    if (errorCode !== null) scheduleSave(RETRY_DELAY_MS);
    return errorCode === null;
  }

  function flushEdits() {
    cancelTimer();
    return enqueue(saveUnsavedRecords);
  }

  return {
    scheduleSave,
    flushEdits,
    /** Runs `task` while no save is running, so that a save cannot bring back what it deletes. */
    runExclusively: enqueue,
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
