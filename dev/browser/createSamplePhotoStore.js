import { computeCrc32 } from '../../src/archive/computeCrc32.js';
import { SCRIPTS } from '../../src/models/enums.js';
import { getPhotoPath, getThumbnailPath } from '../../src/storage/paths.js';
import { drawMonumentPhoto } from './drawMonumentPhoto.js';
import { encodeJpeg, scaleToFit } from './jpegCanvas.js';

const IMAGES_PER_SCRIPT = 11;
const THUMBNAIL_SIZE = 360;

/** Spreads the images over monuments, over a monument's photos and over the catalogs' covers. */
function getImageSeed(photo, monument, catalog) {
  const imageIndex = (catalog.name.length + monument.number + photo.order * 4) % IMAGES_PER_SCRIPT;
  return SCRIPTS.indexOf(catalog.defaultScript) * IMAGES_PER_SCRIPT + imageIndex;
}

/** Returns the `storePhoto` of loadSampleCatalog. Thousands of files share a few drawn images. */
export function createSamplePhotoStore(volume) {
  const imagesBySeed = new Map();

  async function createImage(seed, script) {
    const canvas = drawMonumentPhoto({ seed, script });
    const bytes = await encodeJpeg(canvas);
    const uri = `${volume.cacheUri}samples/${seed}.jpg`;
    volume.store(uri, bytes);
    return {
      bytes,
      thumbnailBytes: await encodeJpeg(scaleToFit(canvas, THUMBNAIL_SIZE)),
      fields: {
        width: canvas.width,
        height: canvas.height,
        sizeBytes: bytes.length,
        crc32: computeCrc32(bytes),
        md5: volume.getMd5(uri),
      },
    };
  }

  return async function storePhoto(photo, { monument }, catalog) {
    const seed = getImageSeed(photo, monument, catalog);
    if (!imagesBySeed.has(seed)) {
      imagesBySeed.set(seed, await createImage(seed, catalog.defaultScript));
    }
    const { bytes, thumbnailBytes, fields } = imagesBySeed.get(seed);
    volume.store(volume.documentUri + getPhotoPath(photo.fileName), bytes);
    volume.store(volume.documentUri + getThumbnailPath(photo.fileName), thumbnailBytes);
    return fields;
  };
}
