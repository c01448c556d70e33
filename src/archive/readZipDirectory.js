import { strFromU8 } from 'fflate';
import { AppError } from '../models/AppError.js';

// Signatures, sizes and field offsets follow PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3.
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_SIZE = 0xffff;

// Enough for 500,000 photos.
const MAX_DIRECTORY_SIZE = 64 * 1024 * 1024;

export const createDamageError = (message, cause) =>
  new AppError('ARCHIVE_DAMAGED', message, { cause });

const getUint16 = (view, offset) => view.getUint16(offset, true);
const getUint32 = (view, offset) => view.getUint32(offset, true);
const getUint64 = (view, offset) => getUint32(view, offset) + getUint32(view, offset + 4) * 2 ** 32;

function assertInFile(reader, offset, length) {
  if (offset < 0 || offset + length > reader.size) {
    throw createDamageError(`offset ${offset} and length ${length} exceed size ${reader.size}`);
  }
}

function readView(reader, offset, length) {
  assertInFile(reader, offset, length);
  const bytes = reader.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function assertRecord(view, offset, { signature, size }) {
  if (offset + size > view.byteLength || getUint32(view, offset) !== signature) {
    throw createDamageError(`no record with signature 0x${signature.toString(16)} at ${offset}`);
  }
}

function locateZip64Directory(reader, endRecordOffset) {
  const view = readView(reader, endRecordOffset, ZIP64_END_RECORD.size);
  assertRecord(view, 0, ZIP64_END_RECORD);
  return { size: getUint64(view, 40), offset: getUint64(view, 48), endOffset: endRecordOffset };
}

function locateDirectory(reader) {
  const tailSize = Math.min(reader.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_SIZE);
  const tailOffset = reader.size - tailSize;
  const tail = readView(reader, tailOffset, tailSize);
  for (let index = tailSize - END_RECORD.size; index >= 0; index -= 1) {
    if (getUint32(tail, index) !== END_RECORD.signature) continue;
    const locatorIndex = index - ZIP64_LOCATOR.size;
    const isZip64 = locatorIndex >= 0 && getUint32(tail, locatorIndex) === ZIP64_LOCATOR.signature;
    const { size, offset, endOffset } = isZip64
      ? locateZip64Directory(reader, getUint64(tail, locatorIndex + 8))
      : {
          size: getUint32(tail, index + 12),
          offset: getUint32(tail, index + 16),
          endOffset: tailOffset + index,
        };
    // The signature can also occur in a comment, or in a stored photo of a truncated archive.
    if (offset + size === endOffset) return { size, offset };
  }
  throw createDamageError('no end of central directory record');
}

function applyZip64Extra(entry, view, start, end) {
  const fields = ['size', 'compressedSize', 'headerOffset'].filter(
    (field) => entry[field] === ZIP64_MARKER,
  );
  for (let offset = start; offset + 4 + fields.length * 8 <= end;) {
    if (getUint16(view, offset) === ZIP64_EXTRA_ID) {
      fields.forEach((field, index) => (entry[field] = getUint64(view, offset + 4 + index * 8)));
      return;
    }
    offset += 4 + getUint16(view, offset + 2);
  }
}

function parseDirectoryHeader(view, offset) {
  assertRecord(view, offset, DIRECTORY_HEADER);
  const nameOffset = offset + DIRECTORY_HEADER.size;
  const extraOffset = nameOffset + getUint16(view, offset + 28);
  const commentOffset = extraOffset + getUint16(view, offset + 30);
  const nextOffset = commentOffset + getUint16(view, offset + 32);
  if (nextOffset > view.byteLength) throw createDamageError(`header at ${offset} is truncated`);

  const nameLength = extraOffset - nameOffset;
  const nameBytes = new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength);
  const entry = {
    // Windows PowerShell separates directories with backslashes.
    name: strFromU8(nameBytes, true).replaceAll('\\', '/'),
    isEncrypted: (getUint16(view, offset + 8) & 1) === 1,
    method: getUint16(view, offset + 10),
    crc32: getUint32(view, offset + 16),
    compressedSize: getUint32(view, offset + 20),
    size: getUint32(view, offset + 24),
    headerOffset: getUint32(view, offset + 42),
  };
  applyZip64Extra(entry, view, extraOffset, commentOffset);
  return { entry, nextOffset };
}

/**
 * Returns the entries of the central directory as `{ name, isEncrypted, method, crc32, size,
 * compressedSize, headerOffset }`, or throws ARCHIVE_DAMAGED. Each byte of a name becomes one
 * character, which is exact for ASCII and keeps other names distinct whatever their code page.
 */
export async function readZipDirectory(reader, yieldIfDue) {
  const { offset, size } = locateDirectory(reader);
  if (size > MAX_DIRECTORY_SIZE) {
    throw createDamageError(`directory size ${size} exceeds ${MAX_DIRECTORY_SIZE}`);
  }
  const view = readView(reader, offset, size);
  const entries = [];
  for (let position = 0; position < size;) {
    const { entry, nextOffset } = parseDirectoryHeader(view, position);
    entries.push(entry);
    position = nextOffset;
    await yieldIfDue();
  }
  return entries;
}

/** Returns the `{ offset, length }` of the compressed bytes of `entry`. */
export function locateEntryData(reader, { headerOffset, compressedSize }) {
  const header = readView(reader, headerOffset, LOCAL_HEADER.size);
  assertRecord(header, 0, LOCAL_HEADER);
  const offset = headerOffset + LOCAL_HEADER.size + getUint16(header, 26) + getUint16(header, 28);
  assertInFile(reader, offset, compressedSize);
  return { offset, length: compressedSize };
}
