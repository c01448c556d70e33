import { FileMode } from 'expo-file-system';
import { createReadError } from './fileErrors.js';
import { getFile } from './fileUris.js';

const isByteCount = (value) => Number.isSafeInteger(value) && value >= 0;

function openSeekableHandle(path) {
  const file = getFile(path);
  const handle = file.open(FileMode.ReadOnly);
  // A streaming document provider returns a pipe, whose size is null or 0.
  if (handle.size === null || handle.size < file.size) {
    handle.close();
    throw new Error('the file does not support seeking');
  }
  return handle;
}

function readRange(handle, offset, length) {
  handle.offset = offset;
  const bytes = handle.readBytes(length);
  if (bytes.length !== length) throw new Error(`read ${bytes.length} of ${length} bytes`);
  return bytes;
}

export function openFileReader(path) {
  let handle;
  try {
    handle = openSeekableHandle(path);
  } catch (error) {
    throw createReadError(path, error);
  }
  const { size } = handle;

  function close() {
    const openHandle = handle;
    handle = null;
    openHandle?.close();
  }

  // On Android, garbage collection can close the descriptor of a content:// handle at any time.
  function readWithReopen(offset, length) {
    try {
      return readRange(handle, offset, length);
    } catch {
      const staleHandle = handle;
      handle = openSeekableHandle(path);
      staleHandle.close();
      return readRange(handle, offset, length);
    }
  }

  function read(offset, length) {
    try {
      if (handle === null) throw new Error('the reader is closed');
      // A negative or NaN offset crashes iOS in native code.
      if (!isByteCount(offset) || !isByteCount(length) || offset + length > size) {
        throw new RangeError(`offset ${offset} and length ${length} are outside size ${size}`);
      }
      return readWithReopen(offset, length);
    } catch (error) {
      throw createReadError(path, error);
    }
  }

  return { size, read, close };
}
