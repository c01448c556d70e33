import { readDataset } from '../database/readDataset.js';
import { assertAvailableSpace } from '../storage/assertAvailableSpace.js';
import { tryRemoveFile } from '../storage/tryRemoveFile.js';
import { getSnapshotPath, listSnapshots } from './backupFiles.js';
import { overlayRecords } from './datasets.js';
import { writeDataFile } from './serializeDataset.js';

const KEPT_SNAPSHOT_COUNT = 5;

/**
 * Writes all data, with the `unsavedRecords` that SQLite refused, as a new snapshot, and then
 * deletes the oldest ones. Returns the data version that the snapshot holds.
 */
export async function writeSnapshot(services, { unsavedRecords = [], yieldIfDue }) {
  const { database, files } = services;
  const earlierSnapshots = listSnapshots(files);
  const [previousSnapshot] = earlierSnapshots;
  assertAvailableSpace(files, previousSnapshot?.sizeBytes ?? 0, { isTextOnly: true });

  const storedDataset = await readDataset(database, { afterPage: yieldIfDue });
  const dataset = overlayRecords(storedDataset, unsavedRecords);
  const sequenceNumber = (previousSnapshot?.sequenceNumber ?? 0) + 1;
  const path = getSnapshotPath(sequenceNumber, dataset.records.length);
  await writeDataFile(services, path, dataset, yieldIfDue);

  for (const snapshot of earlierSnapshots.slice(KEPT_SNAPSHOT_COUNT - 1)) {
    tryRemoveFile(files, snapshot.path);
  }
  return storedDataset.dataVersion;
}
