// The marker and the unsaved records are files that lead the next start to the recovery screen, so
// neither a half-done recovery nor those edits are passed over after the app is killed.
import { openDatabase } from '../database/openDatabase.js';
import { BUILT_IN_SNIPPETS } from '../epitaph/builtInSnippets.js';
import { CATALOG_DEFAULTS } from '../models/entities.js';
import { assertAvailableSpace } from '../storage/assertAvailableSpace.js';
import { RECOVERY_MARKER_PATH, UNSAVED_RECORDS_PATH } from '../storage/paths.js';
import { scaleProgress } from '../storage/scaleProgress.js';
import { writeFile, writeFileAtomically } from '../storage/writeFile.js';
import { attachOrphanPhotos } from './attachOrphanPhotos.js';
import { compareNewestFirst, listBackups, listSnapshots } from './backupFiles.js';
import { countDataset, estimateDataFileSize, overlayRecords } from './datasets.js';
import { openStoredFile } from './openBackupFile.js';
import { relistKeptStates } from './relistKeptStates.js';
import { prepareRestore, writeDataset } from './restoreSource.js';

const EMPTY_SOURCE = {
  dataset: { catalogs: [], records: [], snippets: BUILT_IN_SNIPPETS },
  photoEntries: new Map(),
};

// These say nothing about the file, so an older one must not be offered in its place.
const DEVICE_ERROR_CODES = ['STORAGE_FULL', 'WRITE_FAILED', 'UNSUPPORTED_VERSION'];

/** Keeps the edits that the damaged database did not take, for `recoverData`. */
export async function keepUnsavedRecords(services, unsavedRecords) {
  if (unsavedRecords.length === 0 || services.files.exists(UNSAVED_RECORDS_PATH)) return;
  await writeFileAtomically(services, UNSAVED_RECORDS_PATH, (writer) =>
    writer.write(new TextEncoder().encode(JSON.stringify(unsavedRecords))),
  );
}

async function readUnsavedRecords(files) {
  if (!files.exists(UNSAVED_RECORDS_PATH)) return [];
  try {
    return JSON.parse(await files.readText(UNSAVED_RECORDS_PATH));
  } catch {
    // A power cut can leave the file empty or unreadable, which must not block the recovery.
    return [];
  }
}

/** Returns the source of the newest valid snapshot or backup, with its `file`, or null. */
export async function findRecoverySource(services) {
  const snapshots = listSnapshots(services.files);
  const backups = listBackups(services.files);
  while (snapshots.length + backups.length > 0) {
    const isBackupNewer =
      snapshots.length === 0 ||
      (backups.length > 0 && compareNewestFirst(backups[0], snapshots[0]) < 0);
    try {
      return await openStoredFile(services, (isBackupNewer ? backups : snapshots).shift());
    } catch (error) {
      if (DEVICE_ERROR_CODES.includes(error.code)) throw error;
    }
  }
  return null;
}

/** Adds `unsavedRecords` to `dataset`, with a catalog for those whose own is not in it. */
function addUnsavedRecords(dataset, unsavedRecords) {
  const catalogs = [...dataset.catalogs];
  for (const { monument } of unsavedRecords) {
    const { catalogId: id, createdAt, updatedAt } = monument;
    if (catalogs.some((catalog) => catalog.id === id)) continue;
    catalogs.push({ ...CATALOG_DEFAULTS, id, name: 'Recovered monuments', createdAt, updatedAt });
  }
  return overlayRecords({ ...dataset, catalogs }, unsavedRecords);
}

async function fillDatabase(services, source, unsavedRecords, taskOptions) {
  const restore = await prepareRestore(services, source, scaleProgress(taskOptions, 0, 0.4));
  const { dataset, ...photoCounts } = await attachOrphanPhotos(
    services,
    addUnsavedRecords(restore.dataset, unsavedRecords),
    scaleProgress(taskOptions, 0.4, 0.6),
  );
  await services.database.write((connection) =>
    writeDataset(connection, dataset, scaleProgress(taskOptions, 0.6, 1)),
  );
  await relistKeptStates(services);
  return { ...restore.report, ...countDataset(dataset), ...photoCounts };
}

/**
 * Moves the closed, damaged database aside and fills a new one from `source` (null for none), the
 * unsaved records and every photo file on the device. Returns the report.
 */
export async function recoverData(deviceServices, { source, unsavedRecords }, taskOptions) {
  const { files, sqlite, clock } = deviceServices;
  const baseSource = source ?? EMPTY_SOURCE;
  assertAvailableSpace(files, estimateDataFileSize(baseSource.dataset.records.length), {
    isTextOnly: true,
  });
  await keepUnsavedRecords(deviceServices, unsavedRecords);
  const keptRecords = await readUnsavedRecords(files);
  await writeFile(files, RECOVERY_MARKER_PATH, () => {});

  await sqlite.moveAside(`damaged-${clock.now()}`);
  const database = await openDatabase(sqlite);
  try {
    const services = { ...deviceServices, database };
    const report = await fillDatabase(services, baseSource, keptRecords, taskOptions);
    // The marker goes first: alone, it would repeat the recovery without the unsaved records.
    files.remove(RECOVERY_MARKER_PATH);
    files.remove(UNSAVED_RECORDS_PATH);
    return { ...report, unsavedMonumentCount: keptRecords.length };
  } finally {
    await database.close();
  }
}
