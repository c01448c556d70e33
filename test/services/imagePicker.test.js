import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { imagePicker } from '../../src/services/imagePicker.js';
import { createHeicBytes, createJpegBytes } from '../fakes/imageBytes.js';
import {
  createFile,
  createNativeError,
  resetFileSystem,
  setAvailableSpace,
  withCode,
} from './expoFileSystem.js';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

jest.mock('../../src/services/imageResizer.js', () => ({
  imageResizer: { getDimensions: async () => ({ width: 30, height: 40 }) },
}));

const CANCELED = { canceled: true, assets: null };
const ASSET = { uri: 'file:///a.jpeg', width: 30, height: 40 };
const RESULT = { canceled: false, assets: [{ ...ASSET, type: 'image', exif: null }] };

beforeEach(() => {
  resetFileSystem();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  getPendingResultAsync.mockResolvedValue(null);
});

describe('takePhoto', () => {
  test('returns the asset with its capture time', async () => {
    const exif = { DateTimeOriginal: '2027:05:20 14:30:00', OffsetTimeOriginal: '+03:00' };
    launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, exif }] });
    expect(await imagePicker.takePhoto()).toEqual({
      ...ASSET,
      takenAt: '2027-05-20T11:30:00.000Z',
    });
  });

  test('tells a launch that another one blocks from a cancellation', async () => {
    let closeGallery;
    launchImageLibraryAsync.mockReturnValueOnce(new Promise((resolve) => (closeGallery = resolve)));
    launchCameraAsync.mockResolvedValue(CANCELED);
    const picking = imagePicker.pickPhotos();
    await expect(imagePicker.takePhoto()).rejects.toEqual(withCode('PICKER_BUSY'));
    closeGallery(CANCELED);
    await picking;
  });

  test('asks for the original bytes on Android, and for quality 0.9 on iOS', async () => {
    launchCameraAsync.mockResolvedValue(RESULT);
    await imagePicker.takePhoto();
    expect(launchCameraAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      quality: Platform.select({ android: 1, ios: 0.9 }),
      exif: true,
    });
  });

  test('returns null on cancel', async () => {
    launchCameraAsync.mockResolvedValue(CANCELED);
    expect(await imagePicker.takePhoto()).toBeNull();
  });

  test('reports a denied permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(imagePicker.takePhoto()).rejects.toEqual(withCode('CAMERA_DENIED'));
  });

  test.each([
    ['ERR_USER_REJECTED_PERMISSIONS', 5e9, 'CAMERA_DENIED'],
    ['ERR_FAILED_TO_CREATE_FILE', 0, 'STORAGE_FULL'],
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 5e9, 'PICKER_FAILED'],
  ])('reports %s with %d bytes available as %s', async (nativeCode, space, expectedCode) => {
    setAvailableSpace(space);
    launchCameraAsync.mockRejectedValue(createNativeError(nativeCode));
    await expect(imagePicker.takePhoto()).rejects.toEqual(withCode(expectedCode));
  });
});

describe('pickPhotos', () => {
  test('works while the camera is denied', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    launchImageLibraryAsync.mockResolvedValue(RESULT);
    expect(await imagePicker.pickPhotos()).toEqual([{ ...ASSET, takenAt: null }]);
  });

  test('allows several photos, in the order of selection', async () => {
    launchImageLibraryAsync.mockResolvedValue(RESULT);
    await imagePicker.pickPhotos();
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, orderedSelection: true }),
    );
  });

  test('returns no photos on cancel', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELED);
    expect(await imagePicker.pickPhotos()).toEqual([]);
  });
});

describe('findInterruptedPhoto', () => {
  /** Each file is named after its modification time. */
  function cachePhotos(bytesByTime) {
    for (const [time, bytes] of Object.entries(bytesByTime)) {
      createFile(`file:///mock/cache/ImagePicker/${time}.jpeg`, bytes);
    }
    jest.spyOn(File.prototype, 'lastModified', 'get').mockImplementation(function getTime() {
      return Number.parseInt(this.name, 10);
    });
  }

  test('prefers the pending result', async () => {
    cachePhotos({ 6000: createJpegBytes() });
    getPendingResultAsync.mockResolvedValue(RESULT);
    expect(await imagePicker.findInterruptedPhoto(5000)).toEqual({ ...ASSET, takenAt: null });
  });

  test('finds the newest photo in the cache', async () => {
    cachePhotos({ 6000: createJpegBytes(), 7000: createJpegBytes() });
    expect(await imagePicker.findInterruptedPhoto(5000)).toEqual({
      uri: 'file:///mock/cache/ImagePicker/7000.jpeg',
      width: 30,
      height: 40,
      takenAt: '1970-01-01T00:00:07.000Z',
    });
  });

  test('searches the cache when the pending result cannot be read', async () => {
    cachePhotos({ 6000: createJpegBytes() });
    getPendingResultAsync.mockRejectedValue(createNativeError('ERR_FAILED_TO_READ_FILE'));
    expect(await imagePicker.findInterruptedPhoto(5000)).not.toBeNull();
  });

  test("accepts a camera's metadata after the end marker", async () => {
    cachePhotos({ 6000: new Uint8Array([...createJpegBytes(), 0x53, 0x45, 0x46, 0x54]) });
    expect(await imagePicker.findInterruptedPhoto(5000)).not.toBeNull();
  });

  test.each([
    ['a photo from before the launch', { 4000: createJpegBytes() }],
    ['the empty file of a cancelled camera', { 6000: new Uint8Array(0) }],
    ['a truncated photo', { 6000: createJpegBytes().subarray(0, 1000) }],
    ['a file that is not a JPEG', { 6000: createHeicBytes() }],
    ['a missing cache directory', {}],
  ])('returns null for %s', async (_, photos) => {
    cachePhotos(photos);
    expect(await imagePicker.findInterruptedPhoto(5000)).toBeNull();
  });
});
