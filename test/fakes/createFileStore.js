import { AppError } from '../../src/models/AppError.js';

const DEFAULT_AVAILABLE_SPACE = 64 * 1024 ** 3;
const COPY_CHUNK_SIZE = 8 * 1024 ** 2;

const isAbsoluteUri = (path) => /^[a-z]+:\/\//.test(path);
const encodePath = (path) => path.split('/').map(encodeURIComponent).join('/');

/**
 * The `files` service, without pickDirectory, over a memory or Node volume.
 *
 * Controls:
 *   addFile(path, bytesOrText)  stores a file regardless of faults and returns its URI
 *   getBytes(path)              the content, synchronously
 *   setAvailableSpace(size)     writes consume it and removals return it; an overflow is partial
 *   fillDisk() / freeDisk()     no space at all, whatever is removed, until freeDisk()
 *   failWrites(isFailing)       every write and move throws WRITE_FAILED
 *   getOpenHandleCount()        readers and writers that are not closed
 */
export function createFileStore(volume) {
  const openHandles = new Set();
  let availableSpace = DEFAULT_AVAILABLE_SPACE;
  let isDiskFull = false;
  let isWriteFailing = false;

  const getUri = (path) => (isAbsoluteUri(path) ? path : volume.documentUri + encodePath(path));
  const getSize = (path) => volume.getStats(getUri(path))?.size ?? null;
  const exists = (path) => getSize(path) !== null;
  const getAvailableSpace = () => (isDiskFull ? 0 : availableSpace);

  function assertWritable(path) {
    if (isWriteFailing) throw new AppError('WRITE_FAILED', `Cannot write ${path}`);
  }

  function assertTransferable(from, to) {
    if (!exists(from)) throw new AppError('FILE_UNREADABLE', `${from} does not exist`);
    if (!isAbsoluteUri(to) && exists(to)) throw new AppError('WRITE_FAILED', `${to} exists`);
    assertWritable(to);
  }

  function remove(path) {
    if (!exists(path)) return;
    availableSpace += getSize(path);
    volume.remove(getUri(path));
  }

  function openReader(path) {
    const size = getSize(path);
    if (size === null) throw new AppError('FILE_UNREADABLE', `${path} does not exist`);
    const reader = {
      size,
      read(offset, length) {
        const isInRange =
          [offset, length].every((value) => Number.isSafeInteger(value) && value >= 0) &&
          offset + length <= size;
        if (!isInRange || !openHandles.has(reader) || !exists(path)) {
          throw new AppError('FILE_UNREADABLE', `Cannot read ${offset}+${length} of ${path}`);
        }
        return volume.read(getUri(path), offset, length);
      },
      close: () => void openHandles.delete(reader),
    };
    openHandles.add(reader);
    return reader;
  }

  function openWriter(path) {
    assertWritable(path);
    availableSpace += getSize(path) ?? 0;
    volume.truncate(getUri(path));
    const writer = {
      write(bytes) {
        assertWritable(path);
        if (!openHandles.has(writer)) throw new AppError('WRITE_FAILED', `${path} is closed`);
        const fittingBytes = bytes.subarray(0, getAvailableSpace());
        volume.append(getUri(path), fittingBytes);
        availableSpace -= fittingBytes.length;
        if (fittingBytes.length < bytes.length) {
          throw new AppError('STORAGE_FULL', `No space for ${bytes.length} bytes of ${path}`);
        }
      },
      close: () => void openHandles.delete(writer),
    };
    openHandles.add(writer);
    return writer;
  }

  function getBytes(path) {
    const reader = openReader(path);
    const bytes = reader.read(0, reader.size);
    reader.close();
    return bytes;
  }

  async function copy(from, to) {
    assertTransferable(from, to);
    const writer = openWriter(to);
    try {
      for (let offset = 0; offset < getSize(from); offset += COPY_CHUNK_SIZE) {
        writer.write(volume.read(getUri(from), offset, COPY_CHUNK_SIZE));
      }
    } catch (error) {
      if (!isAbsoluteUri(to)) remove(to);
      throw error;
    } finally {
      writer.close();
    }
  }

  return {
    getUri,
    exists,
    getSize,
    getModifiedTime: (path) => volume.getStats(getUri(path))?.modifiedTime ?? null,
    getMd5: (path) => (exists(path) ? volume.getMd5(getUri(path)) : null),
    list: (directory) =>
      volume.list(getUri(directory).replace(/\/?$/, '/')).map(decodeURIComponent),
    remove,
    copy,
    async move(from, to) {
      assertTransferable(from, to);
      volume.rename(getUri(from), getUri(to));
    },
    readBytes: async (path) =>
      volume.readAll && exists(path) ? volume.readAll(getUri(path), getSize(path)) : getBytes(path),
    readText: async (path) => new TextDecoder().decode(getBytes(path)),
    openReader,
    openWriter,
    getAvailableSpace,

    addFile(path, content) {
      const uri = getUri(path);
      volume.truncate(uri);
      volume.append(uri, typeof content === 'string' ? new TextEncoder().encode(content) : content);
      return uri;
    },
    getBytes,
    setAvailableSpace: (size) => void (availableSpace = size),
    fillDisk: () => void (isDiskFull = true),
    freeDisk: () => void (isDiskFull = false),
    failWrites: (isFailing = true) => void (isWriteFailing = isFailing),
    getOpenHandleCount: () => openHandles.size,
  };
}
