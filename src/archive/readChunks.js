export const COPY_CHUNK_SIZE = 1024 * 1024;

// Hermes computes CRC-32 at about 13 MB/s, so a chunk of this size takes about 20 ms.
export const CHECKSUM_CHUNK_SIZE = 256 * 1024;

/** Yields `length` bytes of a file reader from `offset`, in chunks of up to `chunkSize`. */
export function* readChunks(reader, chunkSize, { offset = 0, length = reader.size } = {}) {
  for (let position = 0; position < length; position += chunkSize) {
    yield reader.read(offset + position, Math.min(chunkSize, length - position));
  }
}
