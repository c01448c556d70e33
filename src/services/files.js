import { Directory, Paths } from 'expo-file-system';
import { AppError } from '../models/AppError.js';
import { yieldToInterface } from '../storage/createYielder.js';
import { createReadError, createWriteError } from './fileErrors.js';
import { createParentDirectory, getFile, getUri, isAbsoluteUri, isContentUri } from './fileUris.js';
import { openFileReader } from './openFileReader.js';
import { openFileWriter } from './openFileWriter.js';
import { pickDirectory } from './pickDirectory.js';

const COPY_CHUNK_SIZE = 1024 * 1024;

const exists = (path) => getFile(path).exists;

function getProperty(path, name) {
  const file = getFile(path);
  return file.exists ? (file[name] ?? null) : null;
}

// Directory.list() creates a native object for each of tens of thousands of photos. info() returns
// plain names; it would include subdirectories, but the directories that the app lists have none.
function list(path) {
  const directory = new Directory(getUri(path));
  return directory.exists ? directory.info().files : [];
}

function remove(path) {
  const file = getFile(path);
  if (file.exists) file.delete();
}

async function readContent(path, read) {
  try {
    return await read(getFile(path));
  } catch (error) {
    throw createReadError(path, error);
  }
}

function assertTransferable(from, to) {
  if (!exists(from)) throw new AppError('FILE_UNREADABLE', `${from} does not exist`);
  if (!isAbsoluteUri(to) && exists(to)) throw new AppError('WRITE_FAILED', `${to} exists`);
}

// File.copy cannot fill a content:// document: it deletes an existing target, which revokes the URI.
async function copyInChunks(from, to) {
  const reader = openFileReader(from);
  let writer;
  try {
    writer = openFileWriter(to);
    for (let offset = 0; offset < reader.size; offset += COPY_CHUNK_SIZE) {
      writer.write(reader.read(offset, Math.min(COPY_CHUNK_SIZE, reader.size - offset)));
      await yieldToInterface();
    }
  } finally {
    reader.close();
    writer?.close();
  }
}

async function copyNatively(from, to) {
  const sourceSize = getFile(from).size;
  try {
    createParentDirectory(to);
    await getFile(from).copy(getFile(to), { overwrite: isAbsoluteUri(to) });
    // A copy from a streaming provider can resolve with an empty target.
    const targetSize = getFile(to).size;
    if (targetSize < sourceSize) throw new Error(`copied ${targetSize} of ${sourceSize} bytes`);
  } catch (error) {
    const writeError = createWriteError(to, error, sourceSize);
    if (!isAbsoluteUri(to)) remove(to);
    throw writeError;
  }
}

async function copy(from, to) {
  assertTransferable(from, to);
  await (isContentUri(to) ? copyInChunks(from, to) : copyNatively(from, to));
}

async function move(from, to) {
  assertTransferable(from, to);
  try {
    createParentDirectory(to);
    await getFile(from).move(getFile(to));
  } catch (error) {
    throw createWriteError(to, error);
  }
}

/** A path is relative to the document directory, or the absolute URI of a foreign file. */
export const files = {
  getUri,
  exists,
  getSize: (path) => getProperty(path, 'size'),
  getModifiedTime: (path) => getProperty(path, 'lastModified'),
  getMd5: (path) => getProperty(path, 'md5'),
  list,
  remove,
  copy,
  move,
  readBytes: (path) => readContent(path, (file) => file.bytes()),
  readText: (path) => readContent(path, (file) => file.text()),
  openReader: openFileReader,
  openWriter: openFileWriter,
  getAvailableSpace: () => Paths.availableDiskSpace,
  pickDirectory,
};
