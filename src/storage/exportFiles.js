// The files that the user hands to other apps. A receiver can read a shared file long after the
// share sheet has closed, so a file is deleted only by a later export or a later start of the app.
import { format } from 'date-fns/format';
import { assertAvailableSpace } from './assertAvailableSpace.js';
import { EXPORT_DIRECTORY } from './paths.js';
import { toSafeFileName } from './toSafeFileName.js';
import { tryRemoveFile } from './tryRemoveFile.js';
import { createFileAtomically } from './writeFile.js';

const KEPT_FILE_COUNT = 2;
const MAX_FILE_AGE_MS = 24 * 60 * 60 * 1000;

const getExportPath = (fileName) => `${EXPORT_DIRECTORY}/${fileName}`;

function listNewestFirst(files) {
  return files
    .list(EXPORT_DIRECTORY)
    .map(getExportPath)
    .map((path) => ({ path, modifiedTime: files.getModifiedTime(path) }))
    .sort((first, second) => second.modifiedTime - first.modifiedTime);
}

function removeOldestFiles(files, keptCount) {
  for (const { path } of listNewestFirst(files).slice(keptCount)) tryRemoveFile(files, path);
}

// The user cannot reach earlier exports to delete them, so they give way when that makes room.
function reserveSpace(files, requiredBytes) {
  try {
    assertAvailableSpace(files, requiredBytes);
  } catch (error) {
    const usedBytes = listNewestFirst(files).reduce(
      (sum, { path }) => sum + files.getSize(path),
      0,
    );
    if (usedBytes >= error.details.missingBytes) removeOldestFiles(files, 0);
    assertAvailableSpace(files, requiredBytes);
  }
}

function findUnusedFileName(files, baseName, extension) {
  let fileName = `${baseName}.${extension}`;
  for (let copyNumber = 2; files.exists(getExportPath(fileName)); copyNumber += 1) {
    fileName = `${baseName} (${copyNumber}).${extension}`;
  }
  return fileName;
}

/** Returns the safe base name "Old Hill 2027-01-10" for `name` on the local day of `now`. */
export function formatDatedName(name, now) {
  return `${toSafeFileName(name)} ${format(now, 'yyyy-MM-dd')}`;
}

/**
 * Awaits `createFile(temporaryPath)` and keeps the file under an unused name that starts with the
 * safe `baseName`. Returns the callback's result with `path`, `fileName` and `sizeBytes` added.
 */
export async function createExportFile(services, options, createFile) {
  const { files } = services;
  const { baseName, extension, requiredBytes = 0 } = options;
  removeOldestFiles(files, KEPT_FILE_COUNT);
  reserveSpace(files, requiredBytes);
  const fileName = findUnusedFileName(files, baseName, extension);
  const path = getExportPath(fileName);
  const result = await createFileAtomically(services, path, createFile);
  return { ...result, path, fileName, sizeBytes: files.getSize(path) };
}

export function removeExpiredExportFiles({ files, clock }) {
  for (const { path, modifiedTime } of listNewestFirst(files)) {
    if (clock.now() - modifiedTime > MAX_FILE_AGE_MS) tryRemoveFile(files, path);
  }
}
