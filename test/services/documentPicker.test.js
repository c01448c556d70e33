import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { documentPicker } from '../../src/services/documentPicker.js';
import { files } from '../../src/services/files.js';
import { createFile, resetFileSystem, withCode } from './expoFileSystem.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const URI = 'file:///mock/cache/backup.zip';

beforeEach(() => {
  resetFileSystem();
  createFile(URI, 'PK');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: URI, name: 'b.zip' }] });
});

test('returns the picked file', async () => {
  expect(await documentPicker.pickFile()).toMatchObject({ uri: URI, name: 'b.zip' });
});

test('accepts every type and makes no cache copy', async () => {
  await documentPicker.pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('copyToCache makes a cache copy on Android alone', async () => {
  await documentPicker.pickFile({ copyToCache: true });
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(
    Platform.select({ android: true, ios: false }),
  );
});

test("release keeps the user's file on Android and removes the system's copy on iOS", async () => {
  (await documentPicker.pickFile()).release();
  expect(files.exists(URI)).toBe(Platform.select({ android: true, ios: false }));
});

test('release removes a cache copy', async () => {
  (await documentPicker.pickFile({ copyToCache: true })).release();
  expect(files.exists(URI)).toBe(false);
});

test('returns null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documentPicker.pickFile()).toBeNull();
});

test.each([
  ['ENOSPC (No space left on device)', 'STORAGE_FULL'],
  ['Failed to read the selected document.', 'FILE_UNREADABLE'],
])('reports "%s" as %s', async (message, code) => {
  getDocumentAsync.mockRejectedValue(new Error(message));
  await expect(documentPicker.pickFile()).rejects.toEqual(withCode(code));
});
