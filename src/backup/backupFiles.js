// Backups and snapshots are listed from their directories, because a restore replaces the rows and
// a recovery has none. The monument count is part of each file name.
import { format } from 'date-fns/format';
import { BACKUP_DIRECTORY, SNAPSHOT_DIRECTORY } from '../storage/paths.js';

const BACKUP_NAME = /^Lapidarium .* \((\d+) monuments?(, no photos)?\)\.zip$/;
const SNAPSHOT_NAME = /^snapshot-(\d+)-monuments-(\d+)\.json$/;

function listMatchingFiles(files, directory, pattern, parseMatch) {
  return files.list(directory).flatMap((fileName) => {
    const match = pattern.exec(fileName);
    if (!match) return [];
    const path = `${directory}/${fileName}`;
    const createdAt = new Date(files.getModifiedTime(path) ?? 0).toISOString();
    return { path, fileName, createdAt, sizeBytes: files.getSize(path) ?? 0, ...parseMatch(match) };
  });
}

export function compareNewestFirst(first, second) {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Returns `{ kind, path, fileName, createdAt, sizeBytes, monumentCount, hasPhotos }`, newest first. */
export function listBackups(files) {
  return listMatchingFiles(files, BACKUP_DIRECTORY, BACKUP_NAME, ([, count, noPhotos]) => ({
    kind: 'manual',
    monumentCount: Number(count),
    hasPhotos: !noPhotos,
  })).sort(compareNewestFirst);
}

/** Like `listBackups`. The order follows `sequenceNumber`, which a changed clock cannot upset. */
export function listSnapshots(files) {
  return listMatchingFiles(files, SNAPSHOT_DIRECTORY, SNAPSHOT_NAME, ([, sequence, count]) => ({
    kind: 'auto',
    sequenceNumber: Number(sequence),
    monumentCount: Number(count),
    hasPhotos: false,
  })).sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

export function getSnapshotPath(sequenceNumber, monumentCount) {
  return `${SNAPSHOT_DIRECTORY}/snapshot-${sequenceNumber}-monuments-${monumentCount}.json`;
}

export function getBackupPath(fileName) {
  return `${BACKUP_DIRECTORY}/${fileName}`;
}

/** Returns an unused name such as "Lapidarium 2027-05-20 14.05 (214 monuments).zip". */
export function findBackupFileName(files, { now, monumentCount, includesPhotos }) {
  const noun = monumentCount === 1 ? 'monument' : 'monuments';
  const suffix = `(${monumentCount} ${noun}${includesPhotos ? '' : ', no photos'}).zip`;
  const prefix = `Lapidarium ${format(now, 'yyyy-MM-dd HH.mm')}`;
  let fileName = `${prefix} ${suffix}`;
  for (let copyNumber = 2; files.exists(getBackupPath(fileName)); copyNumber += 1) {
    fileName = `${prefix} no. ${copyNumber} ${suffix}`;
  }
  return fileName;
}
