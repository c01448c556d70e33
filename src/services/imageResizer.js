import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { AppError } from '../models/AppError.js';
import { createTaskQueue } from '../models/createTaskQueue.js';
import { createWriteError } from './fileErrors.js';
import { files } from './files.js';
import { isCompleteJpeg } from './isCompleteJpeg.js';

const CONVERSION_QUALITY = 0.95;
const THUMBNAIL_QUALITY = 0.8;

const enqueue = createTaskQueue();

/**
 * Runs `operation(image, resize)` on the decoded image, then releases every bitmap. Operations run
 * one at a time, because a 50-megapixel bitmap takes 200 MB.
 */
function withDecodedImage(uri, operation) {
  return enqueue(async () => {
    const context = ImageManipulator.manipulate(uri);
    const references = [context];

    async function render() {
      try {
        const image = await context.renderAsync();
        references.push(image);
        return image;
      } catch (cause) {
        throw new AppError('IMAGE_UNREADABLE', `Cannot decode ${uri}`, { cause });
      }
    }

    function resize(size) {
      context.resize(size);
      return render();
    }

    try {
      return await operation(await render(), resize);
    } finally {
      references.forEach((reference) => reference.release());
    }
  });
}

async function saveJpeg(image, quality) {
  try {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    // Android ignores the encoder's result, so a full disk leaves a truncated file.
    if (!isCompleteJpeg(uri)) {
      files.remove(uri);
      throw new Error(`${uri} is truncated`);
    }
    return { uri, width, height };
  } catch (error) {
    throw createWriteError('a JPEG to the cache', error);
  }
}

export const imageResizer = {
  getDimensions: (uri) => withDecodedImage(uri, ({ width, height }) => ({ width, height })),

  convertToJpeg: (uri) => withDecodedImage(uri, (image) => saveJpeg(image, CONVERSION_QUALITY)),

  createThumbnail: (uri, maxSize) =>
    withDecodedImage(uri, async (image, resize) => {
      const longerSide = image.width >= image.height ? 'width' : 'height';
      const thumbnail =
        image[longerSide] > maxSize ? await resize({ [longerSide]: maxSize }) : image;
      return saveJpeg(thumbnail, THUMBNAIL_QUALITY);
    }),
};
