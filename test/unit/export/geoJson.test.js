import { exportMonuments } from './exportHelpers.js';

const POSITION = { lat: 49.8397, lon: 24.0297 };

async function exportPoints(monuments, options) {
  const file = await exportMonuments(monuments, { format: 'geoJson', ...options });
  return { file, ...JSON.parse(new TextDecoder().decode(file.bytes)) };
}

test('a monument is a point with the longitude first', async () => {
  const { features } = await exportPoints([POSITION]);
  expect(features).toMatchObject([
    { type: 'Feature', id: 1, geometry: { type: 'Point', coordinates: [24.0297, 49.8397] } },
  ]);
});

test('the properties are the fields of the record', async () => {
  const { features } = await exportPoints([
    { ...POSITION, plotRef: '007', photos: [{}], epitaphBlocks: [{ lines: ['פ"נ'] }] },
  ]);
  expect(features[0].properties).toMatchObject({
    No: 1,
    Plot: '007',
    Material: null,
    Epitaph: '[front]\n1 פ"נ',
    MainPhoto: '0001_1.jpg',
  });
});

test('monuments without a position are left out and reported', async () => {
  const { file } = await exportPoints([{}, { lat: 0, lon: 0 }, {}]);
  expect(file).toMatchObject({ pointCount: 1, unlocatedNumbers: [1, 3] });
});

test('a monument with two persons is one point in either row mode', async () => {
  const { features } = await exportPoints([{ ...POSITION, persons: [{}, {}] }], {
    rowMode: 'person',
  });
  expect(features).toHaveLength(1);
});

test.each([0, 100, 201])('%i points make one feature collection', async (count) => {
  const { type, features } = await exportPoints(new Array(count).fill(POSITION));
  expect([type, features.length]).toEqual(['FeatureCollection', count]);
});
