import { files } from './files.js';

// Some cameras, Samsung's among them, append their own metadata after the end marker.
const MAX_TRAILER_SIZE = 16 * 1024;

/** Whether the file has a JPEG's start and end markers. Compressed data never contains FF D9. */
export function isCompleteJpeg(uri) {
  const reader = files.openReader(uri);
  try {
    if (reader.size < 4) return false;
    const [firstByte, secondByte] = reader.read(0, 2);
    const tailSize = Math.min(reader.size, MAX_TRAILER_SIZE);
    const tail = reader.read(reader.size - tailSize, tailSize);
    const hasEndMarker = tail.some((value, index) => value === 0xff && tail[index + 1] === 0xd9);
    return firstByte === 0xff && secondByte === 0xd8 && hasEndMarker;
  } finally {
    reader.close();
  }
}
