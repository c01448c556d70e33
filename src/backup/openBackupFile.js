import { extractZipEntry } from '../archive/extractZipEntry.js';
import { createDamageError, readZipDirectory } from '../archive/readZipDirectory.js';
import { AppError } from '../models/AppError.js';
import { MAX_DATA_FILE_BYTES } from '../models/limits.js';
import { assertAvailableSpace } from '../storage/assertAvailableSpace.js';
import { createYielder } from '../storage/createYielder.js';
import { TEMPORARY_DIRECTORY } from '../storage/paths.js';
import { tryRemoveFile } from '../storage/tryRemoveFile.js';
import { writeFile } from '../storage/writeFile.js';
import { locateBackupEntries } from './locateBackupEntries.js';
import { parseDocument, validateDocument } from './parseDataFile.js';

// Both match the first bytes of a file, taken as one character each.
const ZIP_START = /^PK/;
const JSON_START = /^(\xEF\xBB\xBF)?\s*(\{|$)/;
const UTF16_START = /^(\xFF\xFE|\xFE\xFF)/;
const START_LENGTH = 64;

function assertDataFileSize(sizeBytes) {
  if (sizeBytes > MAX_DATA_FILE_BYTES) {
    throw new AppError(
      'DATA_FILE_TOO_LARGE',
      `data.json has ${sizeBytes} bytes, limit ${MAX_DATA_FILE_BYTES}`,
    );
  }
}

async function readDocument(files, path) {
  const text = await files.readText(path);
  // Decoding turns each byte that is not UTF-8 into U+FFFD, which takes three bytes itself.
  if (text.includes('\uFFFD') && new TextEncoder().encode(text).length > files.getSize(path)) {
    throw new AppError('WRONG_ENCODING', `${path} is not UTF-8`);
  }
  return parseDocument(text);
}

// data.json goes through a file, because the platform decodes text natively only from one.
async function readArchive({ files, ids }, reader, yieldIfDue) {
  const entries = await readZipDirectory(reader, yieldIfDue);
  const { dataEntry, photoEntries } = locateBackupEntries(entries);
  assertDataFileSize(dataEntry.size);
  assertAvailableSpace(files, dataEntry.size, { isTextOnly: true });
  const path = `${TEMPORARY_DIRECTORY}/${ids.createId()}`;
  try {
    const crc32 = await writeFile(files, path, (writer) =>
      extractZipEntry(reader, dataEntry, writer, { yieldIfDue }),
    );
    if (crc32 !== dataEntry.crc32) {
      throw createDamageError(`data.json has CRC ${crc32}, declared ${dataEntry.crc32}`);
    }
    return { document: await readDocument(files, path), photoEntries };
  } finally {
    tryRemoveFile(files, path);
  }
}

async function readContent(services, path, yieldIfDue) {
  const reader = services.files.openReader(path);
  try {
    if (reader.size === 0) throw new AppError('FILE_EMPTY', `${path} has no bytes`);
    const start = String.fromCharCode(...reader.read(0, Math.min(reader.size, START_LENGTH)));
    if (ZIP_START.test(start)) return await readArchive(services, reader, yieldIfDue);
    if (UTF16_START.test(start)) throw new AppError('WRONG_ENCODING', `${path} is UTF-16`);
    if (!JSON_START.test(start)) throw new AppError('NOT_A_BACKUP', `${path} is not ZIP or JSON`);
    assertDataFileSize(reader.size);
    const document = await readDocument(services.files, path);
    return { document, photoEntries: new Map() };
  } finally {
    reader.close();
  }
}

/**
 * Opens and validates a backup archive or a bare data.json, whatever its name, and changes no
 * data. Returns the source `{ path, dataset, photoEntries }`; `photoEntries` has the name of each
 * photo file in the archive. A refusal is an `AppError` with a code of refusalMessages.js.
 */
export async function openBackupFile(services, path, options = {}) {
  const { signal, onProgress, ignoresLimits = false } = options;
  const yieldIfDue = createYielder(signal);
  const { document, photoEntries } = await readContent(services, path, yieldIfDue);
  const dataset = await validateDocument(document, { yieldIfDue, onProgress, ignoresLimits });
  return { path, dataset, photoEntries };
}

/**
 * Lets the user pick a file and opens it. Returns its source with `name` and `release()`, to be
 * called when the file is no longer needed, or null when the picker is cancelled. A streaming
 * provider's file throws NEEDS_COPY; pick it again with `copyToCache`.
 */
export async function pickBackupFile(services, { copyToCache = false, ...taskOptions } = {}) {
  const file = await services.documentPicker.pickFile({ copyToCache });
  if (file === null) return null;
  try {
    const source = await openBackupFile(services, file.uri, taskOptions);
    return { ...source, name: file.name, release: file.release };
  } catch (cause) {
    file.release();
    if (copyToCache || !['FILE_UNREADABLE', 'FILE_EMPTY'].includes(cause.code)) throw cause;
    throw new AppError('NEEDS_COPY', `${file.uri} cannot be read in place`, { cause });
  }
}

/** Opens a `file` of `listBackups` or `listSnapshots`, or a kept state. Its source has `file`. */
export async function openStoredFile(services, file, taskOptions) {
  // A recovery can take a device past the limits, and its own files must restore all the same.
  const source = await openBackupFile(services, file.path, { ...taskOptions, ignoresLimits: true });
  // Without the photo's bytes in the file, the stored file of the same name is its only copy.
  return { ...source, file, isOwnState: source.photoEntries.size === 0 };
}
