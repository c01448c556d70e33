import {
  deleteAllKeptStates,
  deleteKeptState,
  hasExclusivePhotoFiles,
  insertKeptState,
  listKeptOnlyPhotoFiles,
  listKeptStates,
} from '../database/keptStateRepository.js';
import { readDataset } from '../database/readDataset.js';
import { purgePhotoFiles } from '../photos/purgePhotoFiles.js';
import { createYielder } from '../storage/createYielder.js';
import { KEPT_STATE_DIRECTORY, PHOTO_DIRECTORY } from '../storage/paths.js';
import { listPhotos, overlayRecords } from './datasets.js';
import { writeDataFile } from './serializeDataset.js';

const KEPT_STATE_COUNT = 5;

export const getKeptStatePath = (fileName) => `${KEPT_STATE_DIRECTORY}/${fileName}`;

/** Returns the kept states as files for `openStoredFile`, newest first. */
export async function listKeptStateFiles(connection) {
  return (await listKeptStates(connection)).map(({ id, ...state }) => ({
    ...state,
    kind: 'kept',
    keptStateId: id,
    path: getKeptStatePath(state.fileName),
  }));
}

/** Lists the file of `state`, `{ fileName, replacedBy, createdAt }`, which holds `dataset`. */
export function registerKeptState(connection, state, dataset) {
  const photoFileNames = listPhotos(dataset).map((photo) => photo.fileName);
  const monumentCount = dataset.records.length;
  return insertKeptState(connection, { ...state, monumentCount }, photoFileNames);
}

async function keepCurrentState(services, connection, options) {
  const { replacedBy, unsavedRecords = [], signal } = options;
  const yieldIfDue = createYielder(signal);
  const transaction = { read: (task) => task(connection) };
  const storedDataset = await readDataset(transaction, { afterPage: yieldIfDue });
  const dataset = overlayRecords(storedDataset, unsavedRecords);
  const fileName = `${services.ids.createId()}.json`;
  await writeDataFile(services, getKeptStatePath(fileName), dataset, yieldIfDue);
  const createdAt = new Date(services.clock.now()).toISOString();
  await registerKeptState(connection, { fileName, replacedBy, createdAt }, dataset);
}

// A state that is the last to refer to a photo stays until the user discards it.
async function pruneKeptStates(connection) {
  const oldStates = (await listKeptStates(connection)).slice(KEPT_STATE_COUNT);
  for (const { id } of oldStates.reverse()) {
    if (!(await hasExclusivePhotoFiles(connection, id))) await deleteKeptState(connection, id);
  }
}

async function removeUnlistedStateFiles({ database, files }) {
  try {
    await database.read(async (connection) => {
      const listedNames = (await listKeptStates(connection)).map((state) => state.fileName);
      for (const fileName of files.list(KEPT_STATE_DIRECTORY)) {
        if (!listedNames.includes(fileName)) files.remove(getKeptStatePath(fileName));
      }
    });
  } catch {
    // The outcome of the transaction stands, and the next call removes what is left.
  }
}

/**
 * Keeps the current state for undo and runs `applyChanges(connection)`, in one transaction.
 * `options` has `signal`, `replacedBy` ('restore', 'import' or 'undo') and the `unsavedRecords` to
 * keep too. Call it inside `overwriteRecords`. After a failure it deletes the files that
 * `addPhotoFiles` added. Returns the callback's result.
 */
export async function commitWithUndo(services, options, applyChanges) {
  try {
    return await services.database.write(async (connection) => {
      await keepCurrentState(services, connection, options);
      const result = await applyChanges(connection);
      await pruneKeptStates(connection);
      return result;
    });
  } catch (error) {
    await purgePhotoFiles(services);
    throw error;
  } finally {
    await removeUnlistedStateFiles(services);
  }
}

/** Counts the photo files that `discardKeptStates` would delete. */
export async function countKeptOnlyPhotos({ database, files }) {
  const fileNames = await database.read(listKeptOnlyPhotoFiles);
  if (fileNames.length === 0) return 0;
  const storedNames = new Set(files.list(PHOTO_DIRECTORY));
  return fileNames.filter((fileName) => storedNames.has(fileName)).length;
}

export async function discardKeptStates(services) {
  await services.database.write(deleteAllKeptStates);
  await removeUnlistedStateFiles(services);
  await purgePhotoFiles(services);
}
