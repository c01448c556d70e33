import { Directory, File } from 'expo-file-system';
import { files } from '../../src/services/files.js';
import {
  createFile,
  createNativeError,
  overrideNextHandle,
  pickDirectoryAt,
  PICKED_CONTENT_URI,
  resetFileSystem,
  setAvailableSpace,
  withCode,
} from './expoFileSystem.js';

const BYTES = new Uint8Array([1, 2, 3]);
const SOURCE_URI = 'file:///mock/cache/source.bin';

function createThrower(message) {
  return () => {
    throw new Error(message);
  };
}

async function createContentFile() {
  pickDirectoryAt(PICKED_CONTENT_URI);
  return (await files.pickDirectory()).createFile('backup.zip', 'application/zip');
}

beforeEach(() => {
  jest.useRealTimers();
  resetFileSystem();
  createFile(SOURCE_URI, BYTES);
});

test("escapes the characters that Android's URI parser rejects", () => {
  expect(files.getUri('exports/a [b]|^.xlsx')).toBe(
    'file:///mock/document/exports/a%20%5Bb%5D%7C%5E.xlsx',
  );
});

describe('a failed write', () => {
  test.each([
    ['STORAGE_FULL', 'write failed: ENOSPC (No space left on device)', 5e9],
    ['STORAGE_FULL', 'Die Datei konnte nicht gesichert werden.', 4096],
    ['WRITE_FAILED', 'write failed: EIO (I/O error)', 5e9],
  ])('is %s for "%s" with %d bytes available', (code, message, availableSpace) => {
    setAvailableSpace(availableSpace);
    overrideNextHandle({ writeBytes: createThrower(message) });
    expect(() => files.openWriter('a.bin').write(BYTES)).toThrow(withCode(code));
  });

  test('is not replaced by an error from close', () => {
    overrideNextHandle({ writeBytes: createThrower('ENOSPC') });
    const writer = files.openWriter('a.bin');
    expect(() => writer.write(BYTES)).toThrow();
    expect(() => writer.close()).not.toThrow();
  });

  test('is reported by close when the library lost bytes silently', () => {
    overrideNextHandle({ writeBytes: () => {} });
    const writer = files.openWriter('a.bin');
    writer.write(BYTES);
    expect(() => writer.close()).toThrow(withCode('WRITE_FAILED'));
  });
});

describe('copy', () => {
  test('removes a partial target', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (target) => {
      target.write(BYTES.subarray(0, 1));
      throw new Error('ENOSPC');
    });
    await expect(files.copy(SOURCE_URI, 'a.bin')).rejects.toEqual(withCode('STORAGE_FULL'));
    expect(files.exists('a.bin')).toBe(false);
  });

  test('rejects the empty result of a streaming provider', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (target) => target.create());
    await expect(files.copy(SOURCE_URI, 'a.bin')).rejects.toEqual(withCode('WRITE_FAILED'));
  });

  test('fills a content:// document in chunks, because File.copy would delete it', async () => {
    createFile('file:///mock/document/large.bin', new Uint8Array(2.5 * 1024 * 1024));
    const uri = await createContentFile();
    const write = jest.spyOn(File.prototype, 'write');
    await files.copy('large.bin', uri);
    expect(write.mock.calls.map(([bytes]) => bytes.length)).toEqual([1048576, 1048576, 524288]);
  });
});

test('writes a content:// document without a handle', async () => {
  const uri = await createContentFile();
  jest.spyOn(File.prototype, 'open').mockImplementation(createThrower('EBADF'));
  const writer = files.openWriter(uri);
  writer.write(BYTES);
  writer.write(BYTES);
  writer.close();
  expect([...(await files.readBytes(uri))]).toEqual([1, 2, 3, 1, 2, 3]);
});

describe('a reader', () => {
  test('reopens the file after its descriptor was closed', () => {
    overrideNextHandle({ readBytes: createThrower('EBADF (Bad file descriptor)') });
    expect([...files.openReader(SOURCE_URI).read(1, 2)]).toEqual([2, 3]);
  });

  test.each([null, 0])('refuses a pipe, whose size is %s', (size) => {
    overrideNextHandle({ size });
    expect(() => files.openReader(SOURCE_URI)).toThrow(withCode('FILE_UNREADABLE'));
  });

  test('refuses a short read', () => {
    const reader = files.openReader(SOURCE_URI);
    new File(SOURCE_URI).write(BYTES.subarray(0, 1));
    expect(() => reader.read(0, 3)).toThrow(withCode('FILE_UNREADABLE'));
  });
});

describe('pickDirectory', () => {
  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'resolves to null on %s',
    async (code) => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createNativeError(code));
      expect(await files.pickDirectory()).toBeNull();
    },
  );

  test('rejects on another error', async () => {
    const error = createNativeError('ERR_PICKING_IN_PROGRESS');
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);
    await expect(files.pickDirectory()).rejects.toEqual(withCode('WRITE_FAILED'));
  });

  test.each([
    ['primary%3ADocuments', 'Documents'],
    ['primary%3ADocuments%2FField%20work', 'Field work'],
    ['1A2B-3C4D%3A', 'Memory card'],
  ])('names the Android tree %s "%s"', async (treeId, expectedName) => {
    pickDirectoryAt(`content://documents/tree/${treeId}`);
    expect((await files.pickDirectory()).name).toBe(expectedName);
  });
});
