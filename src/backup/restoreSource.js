import { countStoredData, replaceDataset } from '../database/datasetRepository.js';
import { deleteKeptState } from '../database/keptStateRepository.js';
import { getDataVersion } from '../database/settingsRepository.js';
import { listSnippets } from '../database/snippetRepository.js';
import { createYielder } from '../storage/createYielder.js';
import { scaleProgress } from '../storage/scaleProgress.js';
import { addPhotoFiles } from './addPhotoFiles.js';
import {
  countDataset,
  estimateDataFileSize,
  listPhotos,
  locatePhotos,
  replacePhotos,
} from './datasets.js';
import { commitWithUndo } from './keptStates.js';

// Rows take their size twice, in the write-ahead log and in the database.
const DATABASE_COPY_COUNT = 2;

/** Returns the space that `commitWithUndo` needs to write `writtenCount` monuments. */
export async function estimateCommitSize({ database }, writtenCount) {
  const { monumentCount } = await database.read(countStoredData);
  return estimateDataFileSize(monumentCount + DATABASE_COPY_COUNT * writtenCount);
}

/** The first half of a restore: adds the photo files. Returns the `dataset` to store and a `report`. */
export async function prepareRestore(services, source, taskOptions) {
  const { records } = source.dataset;
  const photoFiles = await addPhotoFiles(services, source, listPhotos(source.dataset), {
    ...taskOptions,
    extraBytes: await estimateCommitSize(services, records.length),
  });
  const dataset = { ...source.dataset, records: replacePhotos(records, photoFiles.photosById) };
  const report = {
    ...countDataset(dataset),
    missingPhotos: locatePhotos(dataset, photoFiles.missingPhotos),
    damagedPhotos: locatePhotos(dataset, photoFiles.damagedPhotos),
  };
  return { dataset, report };
}

/** Replaces all rows inside a transaction, yielding between batches. */
export function writeDataset(connection, dataset, { signal, onProgress } = {}) {
  const yieldIfDue = createYielder(signal);
  return replaceDataset(connection, dataset, (fraction) => {
    onProgress?.(fraction);
    return yieldIfDue();
  });
}

/**
 * The second half: replaces all rows and keeps the old ones for undo. `keptStateId` names the kept
 * state that `dataset` came from, which is no longer needed once it is the current one.
 * Returns the new data version.
 */
export function commitRestore(services, dataset, { keptStateId, unsavedRecords, ...taskOptions }) {
  const isUndo = keptStateId !== undefined;
  const options = {
    replacedBy: isUndo ? 'undo' : 'restore',
    unsavedRecords,
    signal: taskOptions.signal,
  };
  return commitWithUndo(services, options, async (connection) => {
    // A file without snippets must not empty the epitaph editor's lists.
    const keepsSnippets = !isUndo && dataset.snippets.length === 0;
    const snippets = keepsSnippets ? await listSnippets(connection) : dataset.snippets;
    await writeDataset(connection, { ...dataset, snippets }, scaleProgress(taskOptions, 0.2, 1));
    if (isUndo) await deleteKeptState(connection, keptStateId);
    return getDataVersion(connection);
  });
}
