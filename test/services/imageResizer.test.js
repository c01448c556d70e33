import { ImageManipulator } from 'expo-image-manipulator';
import { files } from '../../src/services/files.js';
import { imageResizer } from '../../src/services/imageResizer.js';
import { createJpegBytes } from '../fakes/imageBytes.js';
import { createFile, resetFileSystem, setAvailableSpace, withCode } from './expoFileSystem.js';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const SOURCE_URI = 'file:///mock/cache/source.heic';

/** Returns the statistics of the native references that the library hands out. */
function mockDecoder({ width, height, isDecodable = true, output = createJpegBytes() }) {
  const usage = { referenceCount: 0, maxReferenceCount: 0, outputCount: 0 };

  function createReference(members) {
    usage.referenceCount += 1;
    usage.maxReferenceCount = Math.max(usage.maxReferenceCount, usage.referenceCount);
    return { ...members, release: () => void (usage.referenceCount -= 1) };
  }

  ImageManipulator.manipulate.mockImplementation(() => {
    let scale = 1;
    return createReference({
      resize: (size) => void (scale = size.width ? size.width / width : size.height / height),
      async renderAsync() {
        if (!isDecodable) throw new Error('Could not load the image');
        const size = { width: width * scale, height: height * scale };
        async function saveAsync({ format }) {
          usage.outputCount += 1;
          const uri = createFile(`file:///mock/cache/${usage.outputCount}.${format}`, output);
          return { uri, ...size, base64: null };
        }
        return createReference({ ...size, saveAsync });
      },
    });
  });
  return usage;
}

beforeEach(resetFileSystem);

test('converts to a JPEG of the same size', async () => {
  mockDecoder({ width: 3000, height: 4000 });
  expect(await imageResizer.convertToJpeg(SOURCE_URI)).toEqual({
    uri: 'file:///mock/cache/1.jpeg',
    width: 3000,
    height: 4000,
  });
});

test('reads the dimensions', async () => {
  mockDecoder({ width: 3000, height: 4000 });
  expect(await imageResizer.getDimensions(SOURCE_URI)).toEqual({ width: 3000, height: 4000 });
});

test.each([
  [3000, 4000, { width: 300, height: 400 }],
  [4000, 2000, { width: 400, height: 200 }],
  [100, 200, { width: 100, height: 200 }],
])('the thumbnail of %d x %d fits 400 pixels', async (width, height, expectedSize) => {
  mockDecoder({ width, height });
  expect(await imageResizer.createThumbnail(SOURCE_URI, 400)).toMatchObject(expectedSize);
});

test('holds the references of one image at a time', async () => {
  const usage = mockDecoder({ width: 3000, height: 4000 });
  await Promise.all([1, 2, 3].map(() => imageResizer.createThumbnail(SOURCE_URI, 400)));
  expect(usage).toEqual({ referenceCount: 0, maxReferenceCount: 3, outputCount: 3 });
});

test('reports an image that cannot be decoded', async () => {
  mockDecoder({ isDecodable: false });
  await expect(imageResizer.convertToJpeg(SOURCE_URI)).rejects.toEqual(
    withCode('IMAGE_UNREADABLE'),
  );
});

test('releases the context after a failure', async () => {
  const usage = mockDecoder({ isDecodable: false });
  await imageResizer.convertToJpeg(SOURCE_URI).catch(() => {});
  expect(usage.referenceCount).toBe(0);
});

test('reports and removes output that a full disk truncated', async () => {
  mockDecoder({ width: 30, height: 40, output: createJpegBytes().subarray(0, 100) });
  setAvailableSpace(0);
  await expect(imageResizer.convertToJpeg(SOURCE_URI)).rejects.toEqual(withCode('STORAGE_FULL'));
  expect(files.exists('file:///mock/cache/1.jpeg')).toBe(false);
});
