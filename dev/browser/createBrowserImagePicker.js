import { AppError } from '../../src/models/AppError.js';
import { drawMonumentPhoto } from './drawMonumentPhoto.js';
import { encodeJpeg } from './jpegCanvas.js';

const GALLERY_PHOTO_COUNT = 2;

export function createBrowserImagePicker({ files, createCacheUri }) {
  let isCameraDenied = false;
  let photoCount = 0;

  async function createAsset() {
    photoCount += 1;
    const canvas = drawMonumentPhoto({ seed: 100 + photoCount, script: 'hebrew' });
    const uri = files.addFile(createCacheUri(), await encodeJpeg(canvas));
    return { uri, width: canvas.width, height: canvas.height, takenAt: new Date().toISOString() };
  }

  return {
    async takePhoto() {
      if (isCameraDenied) throw new AppError('CAMERA_DENIED', 'Camera permission is denied');
      return createAsset();
    },
    pickPhotos: () => Promise.all(Array.from({ length: GALLERY_PHOTO_COUNT }, createAsset)),
    findInterruptedPhoto: async () => null,

    denyCamera: (isDenied = true) => void (isCameraDenied = isDenied),
  };
}
