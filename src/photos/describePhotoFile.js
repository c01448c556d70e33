import { computeCrc32 } from '../archive/computeCrc32.js';
import { CHECKSUM_CHUNK_SIZE, readChunks } from '../archive/readChunks.js';
import { createYielder } from '../storage/createYielder.js';

/** Returns the `{ sizeBytes, crc32, md5 }` of the file at `path`. */
export async function describePhotoFile(files, path, yieldIfDue = createYielder()) {
  const reader = files.openReader(path);
  let crc32 = 0;
  try {
    for (const chunk of readChunks(reader, CHECKSUM_CHUNK_SIZE)) {
      crc32 = computeCrc32(chunk, crc32);
      await yieldIfDue();
    }
  } finally {
    reader.close();
  }
  return { sizeBytes: reader.size, crc32, md5: files.getMd5(path) };
}
