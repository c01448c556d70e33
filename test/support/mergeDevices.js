// Sends and imports catalogs between fake devices through the app's thunks, without its screens.
import { readDataset } from '../../src/database/readDataset.js';
import { completeSelection } from '../../src/merge/findRelatedCatalogs.js';
import { openImportFile } from '../../src/merge/openImportFile.js';
import { importCatalog, planImport, sendCatalog } from '../../src/store/mergeThunks.js';
import { createJpegBytes } from '../fakes/imageBytes.js';
import { startDevice } from './backupDriver.js';
import { buildCatalog, buildRecord } from './builders.js';
import { readDeviceState } from './deviceState.js';
import { describeBytes } from './randomDataset.js';

export const createPhotoBytes = (seed) => createJpegBytes({ seed, size: 200 });

/** Builds a dataset from `buildRecord` fields. Each photo has a `seed`, which sets its bytes. */
export function buildDataset(recordFields, catalogs = [buildCatalog()]) {
  const records = recordFields.map(buildRecord);
  const photoBytes = new Map();
  for (const photo of records.flatMap((record) => record.photos)) {
    const bytes = createPhotoBytes(photo.seed);
    photoBytes.set(photo.fileName, bytes);
    Object.assign(photo, describeBytes(bytes));
  }
  return { catalogs, records, snippets: [], photoBytes };
}

/** Returns the bytes of the file that "Send catalog" writes. */
export async function sendFile({ store, services }, options = {}) {
  const { catalogId = 'catalog-1', includesPhotos = true } = options;
  const { path } = await store.dispatch(sendCatalog({ catalogId, includesPhotos }));
  return services.files.getBytes(path);
}

/** Returns the bytes of the file that a device with `dataset` sends. */
export async function createSentFile(dataset, options) {
  const session = await startDevice(dataset);
  const bytes = await sendFile(session, { catalogId: dataset.catalogs[0].id, ...options });
  await session.stop();
  return bytes;
}

/** Plans the import of `bytes`. What `selection` leaves undefined is chosen as the screen does. */
export async function planFile({ store, services }, bytes, selection = {}) {
  services.documentPicker.setNextFile({ bytes });
  const { source, relatedPairs } = await openImportFile(services, {});
  const fullSelection = completeSelection(selection, source.dataset.catalogs, relatedPairs);
  return store.dispatch(planImport(source, fullSelection));
}

/** Imports `bytes` with the choice `choose(difference)`, and returns `{ plan, report }`. */
export async function importFile(session, bytes, { choose, ...selection } = {}) {
  const plan = await planFile(session, bytes, selection);
  const choices = new Map(plan.differences.map((item) => [item.key, choose(item)]));
  return { plan, report: await session.store.dispatch(importCatalog(plan, choices)) };
}

export async function readRecords({ services }, catalogId = null) {
  const { records } = await readDataset(services.database, { catalogId, afterPage: () => {} });
  return records;
}

/** `readDeviceState` with the derived rows, the undo states and the names of the stored files. */
export function readCompleteState({ sqlite, files }) {
  const tableNames = ['monumentSummaries', 'keptStates', 'keptPhotoFiles', 'settings'];
  return {
    ...readDeviceState({ sqlite, files }),
    otherRows: tableNames.map((name) => sqlite.query(`SELECT * FROM ${name} ORDER BY 1`)),
    fileNames: ['photos', 'kept', 'temporary'].map((directory) => files.list(directory).sort()),
  };
}
