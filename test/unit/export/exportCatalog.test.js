import { createDevice, runExport } from './exportHelpers.js';

const FORMATS = ['excel', 'excelWithPhotos', 'geoJson', 'epiDoc'];
const MONUMENTS = new Array(210).fill({ lat: 1, lon: 2, photos: [{}] });

const getLeftovers = ({ files }) => [...files.list('exports'), ...files.list('temporary')];

test.each([
  ['excel', 'Old Hill 2027-05-20.xlsx'],
  ['excelWithPhotos', 'Old Hill 2027-05-20 with photos.zip'],
  ['geoJson', 'Old Hill 2027-05-20.geojson'],
  ['epiDoc', 'Old Hill 2027-05-20 EpiDoc.zip'],
])('the %s file is called "%s"', async (format, expectedName) => {
  const file = await runExport(await createDevice([{}]), { format });
  expect(file.fileName).toBe(expectedName);
});

test('a catalog name cannot lead out of the export directory', async () => {
  const file = await runExport(await createDevice([], { name: '../photos/"a"' }));
  expect(file.path).toBe('exports/photos-a 2027-05-20.xlsx');
});

describe.each(FORMATS)('%s', (format) => {
  test('progress rises in steps to 1', async () => {
    const fractions = [];
    const onProgress = (fraction) => fractions.push(Number(fraction.toFixed(6)));
    await runExport(await createDevice(MONUMENTS), { format }, { onProgress });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(new Set(fractions).size).toBeGreaterThan(5);
    expect(fractions.at(-1)).toBe(1);
  });

  test('cancelling while the file is written leaves no file', async () => {
    const services = await createDevice(MONUMENTS);
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.65 && controller.abort();
    await expect(
      runExport(services, { format }, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: 'CANCELLED' });
    expect([getLeftovers(services), services.files.getOpenHandleCount()]).toEqual([[], 0]);
  });

  test('a disk that fills up leaves no file', async () => {
    const services = await createDevice(MONUMENTS);
    services.files.setAvailableSpace(50_000);
    await expect(runExport(services, { format })).rejects.toMatchObject({ code: 'STORAGE_FULL' });
    expect([getLeftovers(services), services.files.getOpenHandleCount()]).toEqual([[], 0]);
  });
});
