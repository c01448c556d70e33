import { FileMode } from 'expo-file-system';
import { createWriteError } from './fileErrors.js';
import { createParentDirectory, getFile, isContentUri } from './fileUris.js';

// File.write is unsuitable here: Android ignores a short write, and an append to a full disk
// raises an Objective-C exception on iOS.
function openLocalSink(path) {
  const file = getFile(path);
  createParentDirectory(path);
  if (!file.exists) file.create();
  const handle = file.open(FileMode.Truncate);
  return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
}

// A handle is unsuitable here: garbage collection can close its descriptor during a transfer.
function openContentSink(path) {
  const file = getFile(path);
  if (file.size > 0) file.open(FileMode.Truncate).close();
  return { write: (bytes) => file.write(bytes, { append: true }), close: () => {} };
}

export function openFileWriter(path) {
  let writtenSize = 0;
  let hasFailed = false;
  let isClosed = false;

  function runWrite(operation, requiredSize) {
    try {
      return operation();
    } catch (error) {
      hasFailed = true;
      throw createWriteError(path, error, requiredSize);
    }
  }

  function assertCompleteSize() {
    const { size } = getFile(path);
    if (size !== writtenSize) throw new Error(`size is ${size} after ${writtenSize} bytes`);
  }

  const sink = runWrite(() => (isContentUri(path) ? openContentSink(path) : openLocalSink(path)));

  return {
    write(bytes) {
      runWrite(() => sink.write(bytes), bytes.length);
      writtenSize += bytes.length;
    },
    close() {
      if (isClosed) return;
      isClosed = true;
      runWrite(sink.close);
      // After a failed write, close runs in a finally block and must not replace that error.
      if (!hasFailed) runWrite(assertCompleteSize);
    },
  };
}
