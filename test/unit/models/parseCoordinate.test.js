import * as fc from 'fast-check';
import { parseCoordinate, parseCoordinatePair } from '../../../src/models/parseCoordinate.js';

describe('parseCoordinate', () => {
  test.each([
    ['', 'lat', null],
    ['49,8397', 'lat', 49.8397],
    ['49.8397° N', 'lat', 49.8397],
    ['S 33.9', 'lat', -33.9],
    ['\u200E\u221233,9\u00A0', 'lat', -33.9],
    ['49,8397 с. ш.', 'lat', 49.8397],
    ['49°50′24″ С', 'lat', 49.84],
    ['24,03 сх. д.', 'lon', 24.03],
    ['13,40° Ost', 'lon', 13.4],
    ['31.77 צפון', 'lat', 31.77],
    ['49.8397 -24.0297', 'lon', -24.0297],
    ['73.5 West', 'lon', -73.5],
    ['49°50′24″N', 'lat', 49.84],
    ["49º 50' 24''", 'lat', 49.84],
    ['49 50 24', 'lat', 49.84],
    ['N49 50.4', 'lat', 49.84],
    ["-0°30'", 'lon', -0.5],
    ['-0', 'lon', 0],
    ['-180', 'lon', -180],
    ['49.8397, 24.0297', 'lat', 49.8397],
    ['49.8397, 24.0297', 'lon', 24.0297],
  ])('reads %j as %s %j', (text, axis, value) => {
    expect(parseCoordinate(text, axis)).toEqual({ value });
  });

  test.each([
    ['91', 'lat', 'Latitude must be between −90 and 90'],
    ['180.1', 'lon', 'Longitude must be between −180 and 180'],
    ['49. 83', 'lat', 'This can be read in two ways. Use a decimal point, as in 49.8397.'],
    ['49 .8397', 'lat', 'This can be read in two ways. Use a decimal point, as in 49.8397.'],
    ['49, 83 N', 'lat', 'This can be read in two ways. Use a decimal point, as in 49.8397.'],
    [
      '49.8397 – 24.0297',
      'lon',
      'The dash could be a minus sign. Put a comma between the two numbers.',
    ],
    ['13,40° O', 'lon', '“O” is east in German and west in French. Use E or W.'],
    ['24.03 E', 'lat', 'Latitude takes N or S'],
    ['-33.9 N', 'lat', 'Use a minus sign or N or S, not both'],
    ["49°60'", 'lat', 'Minutes and seconds must be below 60'],
    ['1,2,3', 'lat', 'This can be read in two ways. Use a decimal point, as in 49.8397.'],
    ['49 50', 'lat', 'This can be read in two ways. Use a decimal point, as in 49.8397.'],
    ['49, 50', 'lat', 'This can be read in two ways. Use a decimal point, as in 49.8397.'],
    ['49.83.97', 'lat', 'Enter degrees, such as 49.8397 or 49°50′23″ N'],
    ['1'.repeat(101), 'lat', 'Too long for a coordinate'],
  ])('names the cause for %j as %s', (text, axis, error) => {
    expect(parseCoordinate(text, axis)).toEqual({ error });
  });
});

describe('parseCoordinatePair', () => {
  test.each([
    '49.84,24.03',
    '49,84 24,03',
    '49,84, 24,03',
    '49,84; 24,03',
    '(49.84, 24.03)',
    'geo:49.84,24.03',
    'Lat: 49.84, Lon: 24.03',
    '24.03° E, 49.84° N',
    '49°50\'24"N 24°01\'48"E',
    'N 49° 50.400 E 024° 01.800',
  ])('reads %j', (text) => {
    expect(parseCoordinatePair(text)).toEqual({ value: { lat: 49.84, lon: 24.03 } });
  });

  test('does not split one number at its decimal comma', () => {
    expect(parseCoordinatePair('49,84')).toEqual({ error: 'Enter both latitude and longitude' });
  });

  test('rejects a pair with one member out of range', () => {
    expect(parseCoordinatePair('91.5, 24.03')).toEqual({
      error: 'Latitude must be between −90 and 90',
    });
  });

  test('reads any position with any decimal and pair separator', () => {
    const createDegrees = (limit) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
    const property = fc.property(
      fc.record({ lat: createDegrees(90), lon: createDegrees(180) }),
      fc.constantFrom('.', ','),
      fc.constantFrom(', ', ',', ' ', '; ', '\t'),
      (position, decimalSeparator, pairSeparator) => {
        const text = [position.lat, position.lon]
          .map((degrees) => degrees.toFixed(6).replace('.', decimalSeparator))
          .join(pairSeparator);
        expect(parseCoordinatePair(text)).toEqual({ value: position });
      },
    );
    fc.assert(property, { seed: 4984, numRuns: 300 });
  });
});
