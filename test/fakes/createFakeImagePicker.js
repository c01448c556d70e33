import { AppError } from '../../src/models/AppError.js';
import { createHeicBytes, createJpegBytes } from './imageBytes.js';

/**
 * The `imagePicker` service. Unscripted, the camera and the gallery each return one new JPEG.
 * A `photo` is { format: 'jpeg' | 'heic', bytes, seed, size, width, height, takenAt }, all optional.
 *
 * Controls:
 *   setNextPhoto(photo)         the next takePhoto(); null cancels. A promise of either keeps the
 *                               camera open until it settles
 *   setNextGalleryPhotos(list)  the next pickPhotos(); [] cancels
 *   denyCamera(isDenied)
 *   setInterruptedPhoto(photo)  what findInterruptedPhoto() returns while the file is in the cache
 *   getCameraLaunchCount()
 */
export function createFakeImagePicker({ files, cacheUri }) {
  const nextPhotos = [];
  const nextGalleryPhotos = [];
  let interruptedAsset = null;
  let isCameraDenied = false;
  let assetCount = 0;
  let cameraLaunchCount = 0;

  function createAsset({ format, bytes, takenAt = null, width = 3000, height = 4000, ...options }) {
    assetCount += 1;
    const createBytes = format === 'heic' ? createHeicBytes : createJpegBytes;
    // Android names HEIC data .jpeg too.
    const uri = files.addFile(
      `${cacheUri}ImagePicker/${assetCount}.jpeg`,
      bytes ?? createBytes({ seed: assetCount, width, height, ...options }),
    );
    return { uri, width, height, takenAt };
  }

  return {
    async takePhoto() {
      if (isCameraDenied) throw new AppError('CAMERA_DENIED', 'Camera permission is denied');
      cameraLaunchCount += 1;
      const photo = nextPhotos.length > 0 ? await nextPhotos.shift() : {};
      return photo === null ? null : createAsset(photo);
    },
    pickPhotos: async () => (nextGalleryPhotos.shift() ?? [{}]).map(createAsset),
    findInterruptedPhoto: async () =>
      interruptedAsset && files.exists(interruptedAsset.uri) ? interruptedAsset : null,

    setNextPhoto: (photo) => void nextPhotos.push(photo),
    setNextGalleryPhotos: (photos) => void nextGalleryPhotos.push(photos),
    denyCamera: (isDenied = true) => void (isCameraDenied = isDenied),
    setInterruptedPhoto: (photo = {}) => void (interruptedAsset = photo && createAsset(photo)),
    getCameraLaunchCount: () => cameraLaunchCount,
  };
}
