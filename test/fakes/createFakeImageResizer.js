import { AppError } from '../../src/models/AppError.js';
import { createJpegBytes, readImageDimensions } from './imageBytes.js';

const HEADER_SIZE = 32;
const THUMBNAIL_SIZE = 256;

/**
 * The `imageResizer` service. It decodes the bytes of imageBytes.js; any other file is
 * IMAGE_UNREADABLE. Its output goes through `files`, so a full disk gives STORAGE_FULL.
 *
 * Controls:
 *   getThumbnailCount()  thumbnails created so far
 */
export function createFakeImageResizer({ files, cacheUri }) {
  let outputCount = 0;
  let thumbnailCount = 0;

  function readDimensions(uri) {
    if (!files.exists(uri)) return null;
    const reader = files.openReader(uri);
    const header = reader.read(0, Math.min(HEADER_SIZE, reader.size));
    reader.close();
    return readImageDimensions(header);
  }

  async function getDimensions(uri) {
    const dimensions = readDimensions(uri);
    if (!dimensions) throw new AppError('IMAGE_UNREADABLE', `Cannot decode ${uri}`);
    return dimensions;
  }

  function saveJpeg({ width, height, size }) {
    outputCount += 1;
    const uri = `${cacheUri}ImageManipulator/${outputCount}.jpg`;
    const writer = files.openWriter(uri);
    try {
      writer.write(createJpegBytes({ seed: -outputCount, width, height, size }));
    } finally {
      writer.close();
    }
    return { uri, width, height };
  }

  return {
    getDimensions,
    convertToJpeg: async (uri) => saveJpeg(await getDimensions(uri)),
    async createThumbnail(uri, maxSize) {
      const { width, height } = await getDimensions(uri);
      const scale = Math.min(1, maxSize / Math.max(width, height));
      thumbnailCount += 1;
      return saveJpeg({
        width: Math.round(width * scale),
        height: Math.round(height * scale),
        size: THUMBNAIL_SIZE,
      });
    },

    getThumbnailCount: () => thumbnailCount,
  };
}
