import { TEMPORARY_DIRECTORY } from './paths.js';
import { tryRemoveFile } from './tryRemoveFile.js';

/** Calls `writeContent(writer)`, closes the writer and returns the callback's result. */
export async function writeFile(files, path, writeContent) {
  const writer = files.openWriter(path);
  let result;
  try {
    result = await writeContent(writer);
  } catch (error) {
    try {
      writer.close();
    } catch {
      // The size check in close() fails after a failed write and would hide the cause.
    }
    throw error;
  }
  writer.close();
  return result;
}

/**
 * Awaits `createFile(temporaryPath)` and moves the file to the unused `path`, so that `path` is
 * either complete or absent. Returns the callback's result.
 */
export async function createFileAtomically({ files, ids }, path, createFile) {
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${ids.createId()}`;
  try {
    const result = await createFile(temporaryPath);
    await files.move(temporaryPath, path);
    return result;
  } finally {
    tryRemoveFile(files, temporaryPath);
  }
}

export function writeFileAtomically(services, path, writeContent) {
  return createFileAtomically(services, path, (temporaryPath) =>
    writeFile(services.files, temporaryPath, writeContent),
  );
}

/** Deletes what interrupted writes left behind. Call it only while no write is running. */
export function clearTemporaryFiles(files) {
  for (const fileName of files.list(TEMPORARY_DIRECTORY)) {
    tryRemoveFile(files, `${TEMPORARY_DIRECTORY}/${fileName}`);
  }
}
