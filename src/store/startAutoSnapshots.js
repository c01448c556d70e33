import { writeSnapshot } from '../backup/writeSnapshot.js';
import { getDataVersion } from '../database/settingsRepository.js';
import { createTaskQueue } from '../models/createTaskQueue.js';
import { createYielder } from '../storage/createYielder.js';
import { selectChangeCount } from './changesSlice.js';
import { selectUnsavedRecords } from './monumentSelectors.js';
import { recordTaskResult, selectSettings } from './settingsSlice.js';

const CHANGES_PER_SNAPSHOT = 20;

// Android stops JavaScript timers in the background, so there a yield must not wait for one.
function createForegroundYielder(signal) {
  const yieldIfDue = createYielder(signal);
  let isActive = true;
  let endWait = null;
  return {
    async yieldIfDue() {
      if (!isActive) return;
      await new Promise((resolve, reject) => {
        endWait = resolve;
        yieldIfDue().then(resolve, reject);
      });
    },
    setActive(isNowActive) {
      isActive = isNowActive;
      if (!isActive) endWait?.();
    },
  };
}

/**
 * Saves pending edits and writes a snapshot, unless the last one has the same data.
 * `writtenRecords` collects the unsaved records that a snapshot has included.
 */
export const takeSnapshot =
  ({ yieldIfDue = createYielder(), writtenRecords = new WeakSet() } = {}) =>
  async (dispatch, getState, services) => {
    const result = { lastAutoSnapshotOk: true };
    try {
      await services.autosave.flushEdits();
      const unsavedRecords = selectUnsavedRecords(getState());
      // Both versions are 0 in a new database, which must not displace the snapshots of the old one.
      const dataVersion = await services.database.read(getDataVersion);
      const isUnchanged =
        dataVersion === selectSettings(getState()).lastAutoSnapshotDataVersion &&
        unsavedRecords.every((record) => writtenRecords.has(record));
      if (isUnchanged) return;
      result.lastAutoSnapshotDataVersion = await writeSnapshot(services, {
        unsavedRecords,
        yieldIfDue,
      });
      for (const record of unsavedRecords) writtenRecords.add(record);
    } catch (error) {
      if (error.code === 'CANCELLED') return;
      result.lastAutoSnapshotOk = false;
    }
    const lastAutoSnapshotAt = new Date(services.clock.now()).toISOString();
    await dispatch(recordTaskResult({ ...result, lastAutoSnapshotAt }));
  };

/** Takes a snapshot every CHANGES_PER_SNAPSHOT changes and on backgrounding, one at a time. */
export function startAutoSnapshots(store, { system }) {
  const enqueue = createTaskQueue();
  const controller = new AbortController();
  const { yieldIfDue, setActive } = createForegroundYielder(controller.signal);
  const writtenRecords = new WeakSet();
  let changeCountAtRequest = selectChangeCount(store.getState());
  let isWaiting = false;

  function requestSnapshot() {
    changeCountAtRequest = selectChangeCount(store.getState());
    // A snapshot that has not started yet will include this request's changes.
    if (isWaiting) return;
    isWaiting = true;
    enqueue(() => {
      isWaiting = false;
      if (!controller.signal.aborted) {
        return store.dispatch(takeSnapshot({ yieldIfDue, writtenRecords }));
      }
    });
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const newChangeCount = selectChangeCount(store.getState()) - changeCountAtRequest;
    if (newChangeCount >= CHANGES_PER_SNAPSHOT) requestSnapshot();
  });
  const unsubscribeFromAppState = system.subscribeToAppState((isActive) => {
    setActive(isActive);
    if (!isActive) requestSnapshot();
  });

  return function stopAutoSnapshots() {
    controller.abort();
    unsubscribeFromStore();
    unsubscribeFromAppState();
  };
}
