import { AppError } from '../models/AppError.js';
import { PHOTO_DIRECTORY } from '../storage/paths.js';
import { ESCAPING_NAME, getStoredEntryName } from './incomingPhotoNames.js';
import { DATA_FILE_NAME } from './serializeDataset.js';

const MACOS_METADATA = /(^|\/)__MACOSX\//;

const getDepth = (entry) => entry.name.split('/').length;

function findDataEntry(entries) {
  const [entry, nextEntry] = entries
    .filter(({ name }) => name === DATA_FILE_NAME || name.endsWith(`/${DATA_FILE_NAME}`))
    .filter(({ name }) => !MACOS_METADATA.test(name))
    .sort((first, second) => getDepth(first) - getDepth(second));
  if (!entry) {
    const code = entries.some(({ name }) => /\.zip$/i.test(name))
      ? 'NESTED_ARCHIVE'
      : 'NOT_A_BACKUP';
    throw new AppError(code, `the archive has no ${DATA_FILE_NAME}`);
  }
  if (nextEntry && getDepth(nextEntry) === getDepth(entry)) {
    throw new AppError('SEVERAL_BACKUPS', `the archive has ${entry.name} and ${nextEntry.name}`);
  }
  return entry;
}

/**
 * Finds data.json, which a file manager may have put inside a directory, and the photos/ beside
 * it. Returns `{ dataEntry, photoEntries }`, the latter by file name. Other entries are ignored.
 */
export function locateBackupEntries(entries) {
  const dataEntry = findDataEntry(entries);
  const photoPrefix = `${dataEntry.name.slice(0, -DATA_FILE_NAME.length)}${PHOTO_DIRECTORY}/`;
  const photoEntries = new Map();
  for (const entry of entries) {
    if (ESCAPING_NAME.test(entry.name)) {
      throw new AppError('UNSAFE_FILE_NAME', `entry ${entry.name} leaves the archive`);
    }
    if (!entry.name.startsWith(photoPrefix) || entry.name.endsWith('/')) continue;
    const fileName = getStoredEntryName(entry.name.slice(photoPrefix.length));
    if (photoEntries.has(fileName)) {
      throw new AppError('DUPLICATE_FILE_NAME', `entry ${entry.name} occurs twice`);
    }
    photoEntries.set(fileName, entry);
  }
  return { dataEntry, photoEntries };
}
