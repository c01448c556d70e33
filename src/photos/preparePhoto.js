import { assertAvailableSpace } from '../storage/assertAvailableSpace.js';
import { describePhotoFile } from './describePhotoFile.js';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

// Android names HEIC data ".jpeg", so only the content tells the format.
function hasJpegSignature(files, uri) {
  const reader = files.openReader(uri);
  try {
    const header = reader.read(0, Math.min(JPEG_SIGNATURE.length, reader.size));
    return JPEG_SIGNATURE.every((byte, index) => header[index] === byte);
  } finally {
    reader.close();
  }
}

async function toJpeg({ files, imageResizer }, asset) {
  if (!hasJpegSignature(files, asset.uri)) return imageResizer.convertToJpeg(asset.uri);
  // The picker reports no size for a file whose header it cannot read.
  const hasSize = asset.width > 0 && asset.height > 0;
  return hasSize ? asset : { uri: asset.uri, ...(await imageResizer.getDimensions(asset.uri)) };
}

/**
 * Returns `{ uri, fields }` for a picker's `asset`: a JPEG in the cache, which is the asset's own
 * file unless it had to be converted, and the fields of its photo row. Throws STORAGE_FULL when it
 * would not fit, and IMAGE_UNREADABLE.
 */
export async function preparePhoto(services, asset) {
  const { files } = services;
  assertAvailableSpace(files, files.getSize(asset.uri) ?? 0);
  const { uri, width, height } = await toJpeg(services, asset);
  const description = await describePhotoFile(files, uri);
  return { uri, fields: { takenAt: asset.takenAt ?? '', width, height, ...description } };
}
