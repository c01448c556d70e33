import zlib from 'node:zlib';
import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { computeCrc32 } from '../../../src/archive/computeCrc32.js';
import { createZipWriter } from '../../../src/archive/createZipWriter.js';
import { extractZipEntry } from '../../../src/archive/extractZipEntry.js';
import { readZipDirectory } from '../../../src/archive/readZipDirectory.js';
import { toBytes } from '../../support/dataFiles.js';

const yieldIfDue = async () => {};

const createReader = (bytes) => ({
  size: bytes.length,
  read: (offset, length) => bytes.slice(offset, offset + length),
  close: () => {},
});

async function collectBytes(writeContent) {
  const chunks = [];
  await writeContent({ write: (bytes) => chunks.push(bytes) });
  return new Uint8Array(Buffer.concat(chunks));
}

function writeArchive(addEntries, modifiedAt = Date.UTC(2027, 4, 20)) {
  return collectBytes(async (writer) => {
    const zip = createZipWriter(writer, { modifiedAt, yieldIfDue });
    await addEntries(zip);
    zip.finish();
  });
}

const listEntries = (archive) => readZipDirectory(createReader(archive), yieldIfDue);

const extractEntry = (archive, entry) =>
  collectBytes((writer) => extractZipEntry(createReader(archive), entry, writer, { yieldIfDue }));

describe('computeCrc32', () => {
  test('gives the standard check value', () => {
    expect(computeCrc32(toBytes('123456789'))).toBe(0xcbf43926);
  });

  test('agrees with zlib when the bytes come in two chunks', () => {
    const property = fc.property(fc.uint8Array(), fc.uint8Array(), (first, second) => {
      const expectedCrc = zlib.crc32(Buffer.concat([first, second]));
      expect(computeCrc32(second, computeCrc32(first))).toBe(expectedCrc);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('createZipWriter', () => {
  test('writes entries that the reader and fflate both get back', async () => {
    const property = fc.asyncProperty(fc.array(fc.uint8Array()), async (contents) => {
      const archive = await writeArchive(async (zip) => {
        for (const [index, bytes] of contents.entries()) await zip.addBytes(`n${index}`, bytes);
      });
      const entries = await listEntries(archive);
      const extracted = await Promise.all(entries.map((entry) => extractEntry(archive, entry)));
      expect(extracted).toEqual(contents);
      expect(Object.values(unzipSync(archive))).toEqual(contents);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('ignores a stored CRC when the size of the file differs', async () => {
    const archive = await writeArchive((zip) =>
      zip.addFile('a', createReader(toBytes('123456789')), { sizeBytes: 8, crc32: 1 }),
    );
    expect((await listEntries(archive))[0].crc32).toBe(0xcbf43926);
  });

  test('accepts a clock that was reset to 1970', async () => {
    const archive = await writeArchive((zip) => zip.addBytes('a', toBytes('x')), 0);
    expect(await listEntries(archive)).toHaveLength(1);
  });

  test.each([65_535, 70_000])('round-trips %i entries', async (entryCount) => {
    const archive = await writeArchive(async (zip) => {
      for (let index = 0; index < entryCount; index += 1) await zip.addChunks(`${index}`, []);
    });
    expect((await listEntries(archive)).length).toBe(entryCount);
  });
});

describe('reading', () => {
  test('extracts an entry that is itself an archive', async () => {
    const innerArchive = zipSync({ inner: toBytes('text') });
    const archive = await writeArchive((zip) => zip.addBytes('outer', innerArchive));
    expect(await extractEntry(archive, (await listEntries(archive))[0])).toEqual(innerArchive);
  });

  test('refuses an archive that was cut off just after an archive inside it', async () => {
    const innerArchive = zipSync({ inner: toBytes('text') });
    const archive = await writeArchive((zip) => zip.addBytes('outer', innerArchive));
    const truncatedArchive = archive.slice(0, 30 + 'outer'.length + innerArchive.length);
    await expect(listEntries(truncatedArchive)).rejects.toMatchObject({ code: 'ARCHIVE_DAMAGED' });
  });

  test('inflates an entry of many chunks', async () => {
    const text = Array.from({ length: 100_000 }, (_, index) => index * index).join();
    const archive = zipSync({ text: toBytes(text) });
    const bytes = await extractEntry(archive, (await listEntries(archive))[0]);
    expect(new TextDecoder().decode(bytes)).toBe(text);
  });

  test('writes nothing past the declared size of a deflated entry', async () => {
    const archive = zipSync({ bomb: new Uint8Array(5_000_000) });
    const entry = { ...(await listEntries(archive))[0], size: 100 };
    const writer = { write: jest.fn() };
    await expect(
      extractZipEntry(createReader(archive), entry, writer, { yieldIfDue }),
    ).rejects.toMatchObject({ code: 'ARCHIVE_DAMAGED' });
    expect(writer.write).not.toHaveBeenCalled();
  });

  test('gives up on padding that follows the end of a deflate stream', async () => {
    const padded = Buffer.concat([zlib.deflateRawSync('text'), Buffer.alloc(2_000_000)]);
    const archive = await writeArchive((zip) => zip.addBytes('a', padded));
    const entry = { ...(await listEntries(archive))[0], method: 8 };
    await expect(extractEntry(archive, entry)).rejects.toThrow('deflate stream stalled');
  });

  test.each([
    [{ isEncrypted: true }, 'ARCHIVE_ENCRYPTED'],
    [{ method: 9 }, 'ARCHIVE_UNSUPPORTED'],
    [{ headerOffset: 2 ** 40 }, 'ARCHIVE_DAMAGED'],
  ])('refuses an entry with %j as %s', async (fields, code) => {
    const archive = zipSync({ a: toBytes('text') });
    const entry = { ...(await listEntries(archive))[0], ...fields };
    await expect(extractEntry(archive, entry)).rejects.toMatchObject({ code });
  });
});
