import { crc32 } from 'node:zlib';
import { unzipSync } from 'fflate';
import { readZipDirectory } from '../../../src/archive/readZipDirectory.js';
import { readWorkbook } from '../../support/exportReaders.js';
import { describeBytes } from '../../support/randomDataset.js';
import { createDevice, runExport } from './exportHelpers.js';

const WORKBOOK_NAME = 'Old Hill 2027-05-20.xlsx';
const MONUMENTS = [
  { number: 7 },
  {
    number: 42,
    photos: [
      { isMain: false, fileName: 'a_9.jpg' },
      { isMain: true, fileName: 'a_3.jpg' },
    ],
  },
  { number: 12345, photos: [{}] },
];

async function exportArchive(services, options) {
  const file = await runExport(services, { format: 'excelWithPhotos', ...options });
  const entries = unzipSync(file.bytes);
  return { file, entries, ...readWorkbook(entries[WORKBOOK_NAME]) };
}

const getLinkTargets = (sheet) => Object.values(sheet).flatMap((cell) => cell.l?.Target ?? []);

test('photos are named by monument number and order', async () => {
  const { entries } = await exportArchive(await createDevice(MONUMENTS));
  expect(Object.keys(entries)).toEqual([
    'photos/0042_1.jpg',
    'photos/0042_2.jpg',
    'photos/12345_1.jpg',
    WORKBOOK_NAME,
  ]);
});

test('a photo keeps its bytes', async () => {
  const services = await createDevice(MONUMENTS);
  const { entries } = await exportArchive(services);
  expect(entries['photos/0042_1.jpg']).toEqual(services.files.getBytes('photos/a_9.jpg'));
});

test('a photo that changed without changing its size gets a right checksum', async () => {
  const services = await createDevice([{ photos: [describeBytes(Uint8Array.of(1, 2, 3))] }]);
  services.sqlite.query('UPDATE photos SET insertedAt = 0');
  const changedBytes = Uint8Array.of(1, 2, 4);
  services.files.addFile('photos/monument-1_1.jpg', changedBytes);
  const { file } = await exportArchive(services);
  const [entry] = await readZipDirectory(services.files.openReader(file.path), async () => {});
  expect(entry.crc32).toBe(crc32(changedBytes));
});

test('the workbook uses the exported names, also when photo names are switched off', async () => {
  const { rows } = await exportArchive(await createDevice(MONUMENTS), { hasPhotoNames: false });
  expect(rows[1]).toMatchObject({ Photos: '0042_1.jpg\n0042_2.jpg', MainPhoto: '0042_2.jpg' });
});

test('each main photo is linked relative to the workbook', async () => {
  const { sheet } = await exportArchive(await createDevice(MONUMENTS));
  expect(getLinkTargets(sheet)).toEqual(['photos/0042_2.jpg', 'photos/12345_1.jpg']);
});

test('a link sits on the cell that names its photo', async () => {
  const { sheet } = await exportArchive(await createDevice([{}, { photos: [{}] }]));
  expect(sheet.AK3).toMatchObject({ v: '0002_1.jpg', l: { Target: 'photos/0002_1.jpg' } });
});

describe('a missing photo file', () => {
  async function exportWithMissingPhoto() {
    const services = await createDevice(MONUMENTS);
    services.files.remove('photos/a_3.jpg');
    return exportArchive(services);
  }

  test('is reported', async () => {
    const { file } = await exportWithMissingPhoto();
    expect(file).toMatchObject({ photoCount: 2, missingPhotoNames: ['0042_2.jpg'] });
  });

  test('is marked in the workbook', async () => {
    const { rows } = await exportWithMissingPhoto();
    expect(rows[1].Photos).toBe('0042_1.jpg\n0042_2.jpg (missing)');
  });

  test('needs no space', async () => {
    const services = await createDevice([{ photos: [{ sizeBytes: 2e9 }] }]);
    services.files.remove('photos/monument-1_1.jpg');
    services.files.setAvailableSpace(1e9);
    expect((await exportArchive(services)).rows).toHaveLength(1);
  });

  test('is not linked', async () => {
    const { sheet } = await exportWithMissingPhoto();
    expect(getLinkTargets(sheet)).toEqual(['photos/12345_1.jpg']);
  });
});

test('photos that cannot fit are refused before anything is written', async () => {
  const services = await createDevice([{ photos: [{}] }]);
  services.files.addFile('photos/monument-1_1.jpg', new Uint8Array(3e6));
  services.files.setAvailableSpace(2e6);
  await expect(exportArchive(services)).rejects.toMatchObject({
    code: 'STORAGE_FULL',
    details: { requiredBytes: 3e6 },
  });
});
