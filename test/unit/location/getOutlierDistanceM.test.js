import { openDatabase } from '../../../src/database/openDatabase.js';
import { getOutlierDistanceM } from '../../../src/location/getOutlierDistanceM.js';
import { buildCatalog, buildRecord, createSeededServices } from '../../support/builders.js';

/** Returns the outlier distance of the first of `monuments`, in whole kilometres. */
async function getDistanceKm(monuments) {
  const records = monuments.map((fields, index) => buildRecord({ number: index + 1, ...fields }));
  const catalogs = [buildCatalog(), buildCatalog({ id: 'catalog-2' })];
  const database = await openDatabase((await createSeededServices({ catalogs, records })).sqlite);
  const distanceM = await database.read((connection) =>
    getOutlierDistanceM(connection, records[0].monument),
  );
  return distanceM && Math.round(distanceM / 1000);
}

const STONE = { lat: 50.1, lon: 25.1 };
const DESK = { lat: 50.2, lon: 25.1 };

test.each([
  ['the only located monument', [DESK, {}]],
  ['a monument 300 m from the next', [STONE, { lat: 50.1027, lon: 25.1 }]],
  ['a monument beside one stone, with one outlier', [STONE, STONE, DESK]],
  ['a distance within the accuracy', [{ ...DESK, accuracyM: 12_000 }, STONE]],
  ['a distance to another catalog', [DESK, { ...STONE, catalogId: 'catalog-2' }]],
  [
    'a monument whose neighbour is across 180°',
    [
      { lat: -16.8, lon: 179.9999 },
      { lat: -16.8, lon: -179.9999 },
      { lat: -16.8, lon: 179 },
    ],
  ],
  [
    'a monument 0.02° of longitude away in the Arctic',
    [
      { lat: 80, lon: 15.02 },
      { lat: 80, lon: 15 },
      { lat: 80.01, lon: 15.02 },
    ],
  ],
])('%s is no outlier', async (_, monuments) => {
  expect(await getDistanceKm(monuments)).toBeNull();
});

test('two earlier records from the same desk do not hide the third', async () => {
  expect(await getDistanceKm([DESK, DESK, DESK, STONE, STONE, STONE])).toBe(11);
});

test('a missing minus in the southern hemisphere is an outlier', async () => {
  expect(
    await getDistanceKm([
      { lat: 1, lon: -58.4 },
      { lat: -1, lon: -58.4 },
    ]),
  ).toBe(221);
});
