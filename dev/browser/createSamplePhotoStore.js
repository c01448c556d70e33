import { SCRIPTS } from '../../src/models/enums.js';
import { getPhotoPath, getThumbnailPath } from '../../src/storage/paths.js';
import { drawMonumentPhoto } from './drawMonumentPhoto.js';
import { encodeJpeg, scaleToFit } from './jpegCanvas.js';

const IMAGES_PER_SCRIPT = 11;
const THUMBNAIL_SIZE = 360;

async function createImage(options) {
  const canvas = drawMonumentPhoto(options);
  return {
    width: canvas.width,
    height: canvas.height,
    bytes: await encodeJpeg(canvas),
    thumbnailBytes: await encodeJpeg(scaleToFit(canvas, THUMBNAIL_SIZE)),
  };
}

/** Returns the `storePhoto` of loadSampleCatalog. Thousands of files share a few drawn images. */
export function createSamplePhotoStore(volume) {
  const images = new Map();

  return async function storePhoto(photo, { monument }, catalog) {
    const { defaultScript } = catalog;
    const seed = (catalog.name.length + monument.number + photo.order * 4) % IMAGES_PER_SCRIPT;
    const key = `${defaultScript} ${seed}`;
    if (!images.has(key)) {
      const scriptOffset = SCRIPTS.indexOf(defaultScript) * IMAGES_PER_SCRIPT;
      images.set(key, await createImage({ seed: seed + scriptOffset, script: defaultScript }));
    }
    const { width, height, bytes, thumbnailBytes } = images.get(key);
    volume.store(volume.documentUri + getPhotoPath(photo.fileName), bytes);
    volume.store(volume.documentUri + getThumbnailPath(photo.fileName), thumbnailBytes);
    return { width, height, sizeBytes: bytes.length };
  };
}
