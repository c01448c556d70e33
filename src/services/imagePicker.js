import { Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { AppError } from '../models/AppError.js';
import { isStorageFull } from './fileErrors.js';
import { files } from './files.js';
import { imageResizer } from './imageResizer.js';
import { isCompleteJpeg } from './isCompleteJpeg.js';
import { parseExifTime } from './parseExifTime.js';

// At quality 1 the picker copies the original bytes instead of encoding them again.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: true };

// The iOS camera returns pixels, which the picker always encodes. Quality 1 would multiply the file
// size with no visible gain.
const CAMERA_OPTIONS = Platform.OS === 'ios' ? { quality: 0.9 } : {};

function toAsset({ uri, width, height, exif }) {
  return { uri, width, height, takenAt: parseExifTime(exif) };
}

function getErrorCode(error) {
  // Up to Android 9, the launch itself asks for the storage permission that the camera needs.
  if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'CAMERA_DENIED';
  return isStorageFull(error) ? 'STORAGE_FULL' : 'PICKER_FAILED';
}

let pendingLaunchCount = 0;

async function launchPicker(launch, options) {
  const isOtherLaunchPending = pendingLaunchCount > 0;
  pendingLaunchCount += 1;
  try {
    const result = await launch({ ...PICKER_OPTIONS, ...options });
    if (!result.canceled) return result.assets.map(toAsset);
  } catch (cause) {
    throw new AppError(getErrorCode(cause), `The image picker failed: ${cause.message}`, { cause });
  } finally {
    pendingLaunchCount -= 1;
  }
  // Android reports a launch as cancelled while another is pending: one that is still copying its
  // photos, or one whose activity was destroyed, which stays pending until the process ends.
  if (isOtherLaunchPending) throw new AppError('PICKER_BUSY', 'another launch is pending');
  return [];
}

/** After a low-memory kill there is no pending result, but the camera has written its file. */
async function findCachedPhoto(launchedAt) {
  const directoryUri = `${Paths.cache.uri}ImagePicker/`;
  // Some file systems keep modification times in whole seconds.
  const earliestTime = Math.floor(launchedAt / 1000) * 1000;
  const newestPhoto = files
    .list(directoryUri)
    .map((name) => directoryUri + name)
    .map((uri) => ({ uri, modifiedTime: files.getModifiedTime(uri) }))
    .filter(({ modifiedTime }) => modifiedTime >= earliestTime)
    .sort((first, second) => second.modifiedTime - first.modifiedTime)
    .find(({ uri }) => isCompleteJpeg(uri));
  if (!newestPhoto) return null;

  const { uri, modifiedTime } = newestPhoto;
  const dimensions = await imageResizer.getDimensions(uri);
  return { uri, ...dimensions, takenAt: new Date(modifiedTime).toISOString() };
}

export const imagePicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new AppError('CAMERA_DENIED', 'Camera permission is denied');
    const [asset = null] = await launchPicker(launchCameraAsync, CAMERA_OPTIONS);
    return asset;
  },

  // The system's photo picker needs no permission.
  pickPhotos: () =>
    launchPicker(launchImageLibraryAsync, {
      allowsMultipleSelection: true,
      orderedSelection: true,
    }),

  async findInterruptedPhoto(launchedAt) {
    // A pending result that cannot be read can still have its file in the cache.
    const pendingResult = await getPendingResultAsync().catch(() => null);
    const pendingAsset = pendingResult?.assets?.[0];
    return pendingAsset ? toAsset(pendingAsset) : findCachedPhoto(launchedAt);
  },
};
