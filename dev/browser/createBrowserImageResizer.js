import { AppError } from '../../src/models/AppError.js';
import { writeFile } from '../../src/storage/writeFile.js';
import { encodeJpeg, scaleToFit } from './jpegCanvas.js';

export function createBrowserImageResizer({ files, createCacheUri }) {
  async function decodeImage(uri) {
    try {
      return await createImageBitmap(new Blob([files.getBytes(uri)]));
    } catch (cause) {
      throw new AppError('IMAGE_UNREADABLE', `Cannot decode ${uri}`, { cause });
    }
  }

  async function saveJpeg(sourceUri, maxSize) {
    const canvas = scaleToFit(await decodeImage(sourceUri), maxSize);
    const bytes = await encodeJpeg(canvas);
    const uri = createCacheUri();
    await writeFile(files, uri, (writer) => writer.write(bytes));
    return { uri, width: canvas.width, height: canvas.height };
  }

  return {
    convertToJpeg: (uri) => saveJpeg(uri, Infinity),
    createThumbnail: saveJpeg,
    async getDimensions(uri) {
      const { width, height } = await decodeImage(uri);
      return { width, height };
    },
  };
}
