import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createBrowserFiles } from '../../dev/browser/createBrowserFiles.js';
import { files as deviceFiles } from '../../src/services/files.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { createMemoryVolume } from '../fakes/createMemoryVolume.js';
import { createNodeServices } from '../fakes/createNodeServices.js';
import { pickDirectoryAt, resetFileSystem, withCode } from './expoFileSystem.js';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'lapidarium-files-'));

const IMPLEMENTATIONS = {
  'the Expo adapter': () => {
    resetFileSystem();
    pickDirectoryAt('file:///mock/cache/Downloads');
    return deviceFiles;
  },
  'the fake': () => createFakeServices().files,
  'the Node store': () => createNodeServices(mkdtempSync(`${temporaryDirectory}/`)).files,
  'the browser stand-in': () => {
    let urlCount = 0;
    jest.spyOn(URL, 'createObjectURL').mockImplementation(() => `blob:${(urlCount += 1)}`);
    return createBrowserFiles(createMemoryVolume(), () => {});
  },
};

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe.each(Object.keys(IMPLEMENTATIONS))('%s', (name) => {
  let files;

  beforeEach(() => {
    files = IMPLEMENTATIONS[name]();
  });

  function writeText(filePath, ...chunks) {
    const writer = files.openWriter(filePath);
    chunks.forEach((chunk) => writer.write(new TextEncoder().encode(chunk)));
    writer.close();
  }

  test('joins written chunks, in directories that it creates', async () => {
    writeText('backups/2027/a.txt', 'פ״נ', ' ', 'Здѣсь');
    expect(await files.readText('backups/2027/a.txt')).toBe('פ״נ Здѣсь');
  });

  test('truncates an existing file', async () => {
    writeText('a.txt', 'a long text');
    writeText('a.txt', 'short');
    expect(await files.readText('a.txt')).toBe('short');
  });

  test('reads bytes', async () => {
    writeText('a.txt', 'AB');
    expect([...(await files.readBytes('a.txt'))]).toEqual([65, 66]);
  });

  test('describes an existing file', () => {
    writeText('a.txt', 'abc');
    expect([files.getSize('a.txt'), files.getModifiedTime('a.txt'), files.getMd5('a.txt')]).toEqual(
      [3, expect.any(Number), expect.stringMatching(/^[0-9a-f]{32}$/)],
    );
  });

  test.each(['getSize', 'getModifiedTime', 'getMd5'])('%s of a missing file is null', (method) => {
    expect(files[method]('missing.txt')).toBeNull();
  });

  test.each(['readBytes', 'readText'])('%s rejects a missing file', async (method) => {
    await expect(files[method]('missing.txt')).rejects.toEqual(withCode('FILE_UNREADABLE'));
  });

  test('accepts the URI of a file as its path', async () => {
    writeText('photos/a.txt', 'abc');
    expect(await files.readText(files.getUri('photos/a.txt'))).toBe('abc');
  });

  test('lists the files of a directory', () => {
    ['photos/a.jpg', 'photos/b.jpg', 'photos2/d.jpg'].forEach((filePath) => writeText(filePath));
    expect(files.list('photos').sort()).toEqual(['a.jpg', 'b.jpg']);
  });

  test('lists a missing directory as empty', () => {
    expect(files.list('photos')).toEqual([]);
  });

  test('keeps a name with URI syntax and non-Latin letters', () => {
    writeText('exports/Łódź [בית] #2 100%41?.xlsx');
    expect(files.list('exports')).toEqual(['Łódź [בית] #2 100%41?.xlsx']);
  });

  test('removes a file', () => {
    writeText('a.txt');
    files.remove('a.txt');
    expect(files.exists('a.txt')).toBe(false);
  });

  test('ignores the removal of a missing file', () => {
    expect(() => files.remove('missing.txt')).not.toThrow();
  });

  test('copy keeps the source', async () => {
    writeText('a.txt', 'abc');
    await files.copy('a.txt', 'photos/b.txt');
    expect([files.exists('a.txt'), await files.readText('photos/b.txt')]).toEqual([true, 'abc']);
  });

  test('move removes the source', async () => {
    writeText('a.txt', 'abc');
    await files.move('a.txt', 'photos/b.txt');
    expect([files.exists('a.txt'), await files.readText('photos/b.txt')]).toEqual([false, 'abc']);
  });

  test.each(['copy', 'move'])('%s never overwrites', async (method) => {
    writeText('a.txt', 'new');
    writeText('b.txt', 'old');
    await expect(files[method]('a.txt', 'b.txt')).rejects.toEqual(withCode('WRITE_FAILED'));
    expect(await files.readText('b.txt')).toBe('old');
  });

  test.each(['copy', 'move'])('%s rejects a missing source', async (method) => {
    await expect(files[method]('a.txt', 'b.txt')).rejects.toEqual(withCode('FILE_UNREADABLE'));
  });

  test('a reader reads ranges in any order', () => {
    writeText('a.txt', 'ABCDE');
    const reader = files.openReader('a.txt');
    expect([reader.size, ...reader.read(3, 2), ...reader.read(0, 1)]).toEqual([5, 68, 69, 65]);
  });

  test.each([
    [-1, 1],
    [NaN, 1],
    [0.5, 1],
    [0, -1],
    [4, 2],
    [2 ** 53, 0],
  ])('a reader refuses offset %d with length %d', (offset, length) => {
    writeText('a.txt', 'ABCDE');
    expect(() => files.openReader('a.txt').read(offset, length)).toThrow(
      withCode('FILE_UNREADABLE'),
    );
  });

  test('a closed reader refuses to read', () => {
    writeText('a.txt', 'ABCDE');
    const reader = files.openReader('a.txt');
    reader.close();
    expect(() => reader.read(0, 1)).toThrow(withCode('FILE_UNREADABLE'));
  });

  test('refuses a reader for a missing file', () => {
    expect(() => files.openReader('missing.txt')).toThrow(withCode('FILE_UNREADABLE'));
  });

  test('copies to a file of a picked directory', async () => {
    writeText('a.txt', 'abc');
    const uri = (await files.pickDirectory()).createFile('a.txt', 'text/plain');
    await files.copy('a.txt', uri);
    expect(await files.readText(uri)).toBe('abc');
  });

  test('numbers a used name in a picked directory', async () => {
    const directory = await files.pickDirectory();
    directory.createFile('a.txt', 'text/plain');
    expect(decodeURIComponent(directory.createFile('a.txt', 'text/plain'))).toMatch(
      /\/Downloads\/a \(1\)\.txt$/,
    );
  });
});
