import * as fc from 'fast-check';
import { formatManualEntry, parseManualEntry } from '../../../src/location/parseManualEntry.js';

test('two empty fields clear the position', () => {
  expect(parseManualEntry({ lat: '', lon: ' ' }).position.locationSource).toBe('none');
});

test('zero is a coordinate', () => {
  expect(parseManualEntry({ lat: '0', lon: '0' }).position).toEqual({
    lat: 0,
    lon: 0,
    accuracyM: null,
    locationSource: 'manual',
  });
});

test('a pair with an invalid member is an error at its field', () => {
  expect(parseManualEntry({ lat: '49.8, 181.5', lon: '24' })).toEqual({
    position: null,
    errors: { lat: 'Longitude must be between −180 and 180' },
  });
});

test('a formatted position parses to itself', () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7);
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), ({ lat, lon }) => {
      expect(parseManualEntry(formatManualEntry({ lat, lon })).position).toMatchObject({
        lat,
        lon,
      });
    }),
    { seed: 1 },
  );
});
