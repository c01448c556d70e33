import { createYielder } from './createYielder.js';
import { tryRemoveFile } from './tryRemoveFile.js';
import { writeFile } from './writeFile.js';

const CHUNK_SIZE = 1024 * 1024;

async function copyChunks(reader, writer, { signal, onProgress }) {
  const yieldIfDue = createYielder(signal);
  for (let offset = 0; offset < reader.size; offset += CHUNK_SIZE) {
    await yieldIfDue();
    const length = Math.min(CHUNK_SIZE, reader.size - offset);
    writer.write(reader.read(offset, length));
    onProgress?.((offset + length) / reader.size);
  }
}

/**
 * Lets the user pick a directory and copies the local file `path` into it as `fileName`. Returns
 * the directory's name, or null when the picker is cancelled. A failed or cancelled copy is deleted.
 */
export async function saveToDirectory(files, { path, fileName, mimeType }, taskOptions = {}) {
  const directory = await files.pickDirectory();
  if (directory === null) return null;
  const reader = files.openReader(path);
  let uri = null;
  try {
    uri = directory.createFile(fileName, mimeType);
    await writeFile(files, uri, (writer) => copyChunks(reader, writer, taskOptions));
    return directory.name;
  } catch (error) {
    if (uri !== null) tryRemoveFile(files, uri);
    throw error;
  } finally {
    reader.close();
  }
}
