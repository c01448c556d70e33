import { createSeededRandom } from './createSeededRandom.js';

// Both headers end where the big-endian 16-bit height and width begin.
const JPEG_HEADER = [0xff, 0xd8, 0xff, 0xc0, 0x00, 0x11, 0x08];
const HEIC_HEADER = [0, 0, 0, 24, ...new TextEncoder().encode('ftypheic')];
const JPEG_TRAILER = [0xff, 0xd9];

function createImageBytes(header, trailer, { seed = 1, size = 2048, width = 3000, height = 4000 }) {
  const getRandom = createSeededRandom(seed);
  const bytes = new Uint8Array(size);
  // Values stay below 0xff, so that a truncated file never ends with a JPEG marker.
  for (let index = 0; index < size; index += 1) bytes[index] = getRandom() * 0xff;
  bytes.set([...header, height >> 8, height & 0xff, width >> 8, width & 0xff]);
  bytes.set(trailer, size - trailer.length);
  return bytes;
}

/** Incompressible bytes with a JPEG's markers. Options: seed, size, width, height. */
export function createJpegBytes(options = {}) {
  return createImageBytes(JPEG_HEADER, JPEG_TRAILER, options);
}

/** Like createJpegBytes, with the signature of a HEIC file. */
export function createHeicBytes(options = {}) {
  return createImageBytes(HEIC_HEADER, [], options);
}

/** The dimensions stored by either function above, or null for other bytes. */
export function readImageDimensions(bytes) {
  const header = [JPEG_HEADER, HEIC_HEADER].find((candidate) =>
    candidate.every((value, index) => bytes[index] === value),
  );
  if (!header || bytes.length < header.length + 4) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset + header.length);
  return { width: view.getUint16(2), height: view.getUint16(0) };
}
