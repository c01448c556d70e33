import { createExportFile, removeExpiredExportFiles } from '../../../src/storage/exportFiles.js';
import { saveToDirectory } from '../../../src/storage/saveToDirectory.js';
import { writeFile } from '../../../src/storage/writeFile.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';

const HOUR_MS = 60 * 60 * 1000;
const MEBIBYTE = 1024 * 1024;

let services;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setTimeout'] });
  services = createFakeServices();
});

afterEach(() => jest.useRealTimers());

async function createFile(baseName, requiredBytes = 10) {
  jest.advanceTimersByTime(1000);
  const file = await createExportFile(
    services,
    { baseName, extension: 'zip', requiredBytes },
    (path) =>
      writeFile(services.files, path, (writer) =>
        writer.write(new Uint8Array(requiredBytes).fill(7)),
      ),
  );
  return { ...file, mimeType: 'application/zip' };
}

const listExports = () => services.files.list('exports').sort();

describe('export files', () => {
  test('a second export does not overwrite one that may still be read', async () => {
    await createFile('a');
    await createFile('a');
    expect(listExports()).toEqual(['a (2).zip', 'a.zip']);
  });

  test('only the last three are kept', async () => {
    for (const baseName of ['d', 'c', 'b', 'a']) await createFile(baseName);
    expect(listExports()).toEqual(['a.zip', 'b.zip', 'c.zip']);
  });

  test('earlier ones give way when space is short', async () => {
    await createFile('a', MEBIBYTE);
    services.files.setAvailableSpace(100 * MEBIBYTE);
    await createFile('b', MEBIBYTE);
    expect(listExports()).toEqual(['b.zip']);
  });

  test('earlier ones stay when the new one would not fit anyway', async () => {
    await createFile('a', MEBIBYTE);
    services.files.setAvailableSpace(100 * MEBIBYTE);
    await expect(createFile('b', 2 * MEBIBYTE)).rejects.toMatchObject({ code: 'STORAGE_FULL' });
    expect(listExports()).toEqual(['a.zip']);
  });

  test('expire after a day', async () => {
    await createFile('a');
    jest.advanceTimersByTime(2 * HOUR_MS);
    await createFile('b');
    jest.advanceTimersByTime(23 * HOUR_MS);
    removeExpiredExportFiles(services);
    expect(listExports()).toEqual(['b.zip']);
  });
});

describe('saveToDirectory', () => {
  test('copies a file of several chunks', async () => {
    const file = await createFile('a', 2.5 * MEBIBYTE);
    await saveToDirectory(services.files, file);
    const [{ uri }] = services.files.getSavedFiles();
    expect(services.files.getMd5(uri)).toBe(services.files.getMd5(file.path));
  });

  test('reports its progress', async () => {
    const onProgress = jest.fn();
    await saveToDirectory(services.files, await createFile('a', 2.5 * MEBIBYTE), { onProgress });
    expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
  });

  test('returns null when the picker is cancelled', async () => {
    services.files.setNextDirectory(null);
    expect(await saveToDirectory(services.files, await createFile('a'))).toBeNull();
  });

  test('deletes a cancelled copy', async () => {
    const file = await createFile('a', 2.5 * MEBIBYTE);
    const controller = new AbortController();
    const taskOptions = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(saveToDirectory(services.files, file, taskOptions)).rejects.toMatchObject({
      code: 'CANCELLED',
    });
    expect(services.files.getSavedFiles()).toEqual([]);
  });

  test('deletes a copy that does not fit', async () => {
    const file = await createFile('a', 2.5 * MEBIBYTE);
    services.files.setAvailableSpace(MEBIBYTE);
    await expect(saveToDirectory(services.files, file)).rejects.toMatchObject({
      code: 'STORAGE_FULL',
    });
    expect(services.files.getSavedFiles()).toEqual([]);
  });
});
