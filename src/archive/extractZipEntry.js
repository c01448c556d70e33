import { Inflate } from 'fflate';
import { AppError } from '../models/AppError.js';
import { computeCrc32 } from './computeCrc32.js';
import { CHECKSUM_CHUNK_SIZE, COPY_CHUNK_SIZE, readChunks } from './readChunks.js';
import { createDamageError, locateEntryData } from './readZipDirectory.js';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

// Deflate expands at most 1,032 times, so one chunk yields at most 17 MB.
const INFLATE_CHUNK_SIZE = 16 * 1024;

// A stored block of 64 KiB yields nothing until it is complete. Beyond that, input without output
// follows the end of the stream, and fflate would copy all of it again on every push.
const MAX_INPUT_WITHOUT_OUTPUT = 128 * 1024;

function* inflateChunks(compressedChunks) {
  let output;
  let pendingSize = 0;
  const inflate = new Inflate((bytes) => (output = bytes));
  for (const chunk of compressedChunks) {
    try {
      inflate.push(chunk);
    } catch (error) {
      throw createDamageError(`invalid deflate stream: ${error.message}`, error);
    }
    pendingSize = output.length === 0 ? pendingSize + chunk.length : 0;
    if (pendingSize > MAX_INPUT_WITHOUT_OUTPUT) throw createDamageError('deflate stream stalled');
    yield output;
  }
}

function readEntryChunks(reader, entry, storedChunkSize) {
  if (entry.isEncrypted) throw new AppError('ARCHIVE_ENCRYPTED', `${entry.name} is encrypted`);
  const range = locateEntryData(reader, entry);
  if (entry.method === STORED_METHOD) return readChunks(reader, storedChunkSize, range);
  if (entry.method === DEFLATE_METHOD) {
    return inflateChunks(readChunks(reader, INFLATE_CHUNK_SIZE, range));
  }
  throw new AppError('ARCHIVE_UNSUPPORTED', `${entry.name} uses method ${entry.method}`);
}

/**
 * Streams a stored or deflated `entry` into a file `writer`, never past its declared size, and
 * returns the CRC-32 of the bytes for the caller to compare. With `skipsCrc` it returns null.
 * `onChunk(byteCount)` follows each chunk.
 */
export async function extractZipEntry(reader, entry, writer, { skipsCrc, onChunk, yieldIfDue }) {
  let size = 0;
  let crc32 = skipsCrc ? null : 0;
  const chunkSize = skipsCrc ? COPY_CHUNK_SIZE : CHECKSUM_CHUNK_SIZE;
  for (const chunk of readEntryChunks(reader, entry, chunkSize)) {
    size += chunk.length;
    if (size > entry.size) break;
    if (!skipsCrc) crc32 = computeCrc32(chunk, crc32);
    writer.write(chunk);
    onChunk?.(chunk.length);
    await yieldIfDue();
  }
  if (size !== entry.size) {
    throw createDamageError(`${entry.name} yielded ${size} bytes, declared ${entry.size}`);
  }
  return crc32;
}
