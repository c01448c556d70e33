import { Zip } from 'fflate';
import { computeCrc32 } from './computeCrc32.js';
import { CHECKSUM_CHUNK_SIZE, COPY_CHUNK_SIZE, readChunks } from './readChunks.js';

export const ZIP_MIME_TYPE = 'application/zip';

const STORED_METHOD = 0;
const NO_BYTES = new Uint8Array(0);

// fflate throws for a year outside 1980 to 2099, and a phone's clock can be reset to 1970.
const clampToZipTime = (time) =>
  Math.min(Math.max(time, Date.UTC(1980, 0, 3)), Date.UTC(2099, 0, 1));

const getChunkSize = (crc32) => (crc32 === null ? CHECKSUM_CHUNK_SIZE : COPY_CHUNK_SIZE);

function* splitBytes(bytes, chunkSize) {
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    yield bytes.subarray(offset, offset + chunkSize);
  }
}

/**
 * Streams a ZIP archive of stored entries into a file `writer`, switching to ZIP64 when needed.
 * Await each `add…` call before the next, then call `finish()`; the caller closes `writer`.
 * `modifiedAt` is in epoch milliseconds. `yieldIfDue` is awaited after every chunk.
 */
export function createZipWriter(writer, { modifiedAt, yieldIfDue }) {
  const mtime = clampToZipTime(modifiedAt);
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) writer.write(bytes);
  });

  /**
   * Adds an entry from an iterable of byte arrays. A `crc32` that is known saves computing it.
   * `onChunk(byteCount)` follows each chunk.
   */
  async function addChunks(name, chunks, { crc32 = null, onChunk } = {}) {
    const entry = { filename: name, compression: STORED_METHOD, mtime, size: 0, crc: crc32 ?? 0 };
    zip.add(entry);
    for (const chunk of chunks) {
      entry.size += chunk.length;
      if (crc32 === null) entry.crc = computeCrc32(chunk, entry.crc);
      entry.ondata(null, chunk, false);
      onChunk?.(chunk.length);
      await yieldIfDue();
    }
    entry.ondata(null, NO_BYTES, true);
  }

  /**
   * Adds an entry from a file reader, which it closes. `crc32` is used only when `sizeBytes` is
   * the size of the file; otherwise the CRC is computed.
   */
  async function addFile(name, reader, { sizeBytes = null, crc32 = null, onChunk } = {}) {
    const knownCrc = sizeBytes === reader.size ? crc32 : null;
    try {
      await addChunks(name, readChunks(reader, getChunkSize(knownCrc)), {
        crc32: knownCrc,
        onChunk,
      });
    } finally {
      reader.close();
    }
  }

  return {
    addBytes: (name, bytes, { crc32 = null, onChunk } = {}) =>
      addChunks(name, splitBytes(bytes, getChunkSize(crc32)), { crc32, onChunk }),
    addChunks,
    addFile,
    finish: () => zip.end(),
  };
}
