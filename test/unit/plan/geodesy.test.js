import { describeRelativePosition, formatDistance } from '../../../src/plan/describePlan.js';
import { createProjection, getCompassDirection, getDistanceM } from '../../../src/plan/geodesy.js';

const toPosition = ([lat, lon]) => ({ lat, lon });

// Each end lies 1,000 m from its start along a WGS 84 geodesic, as computed by GeographicLib.
describe.each([
  ['at the equator', [0, 0], [0.0090437, 0], 'north'],
  ['in Ukraine', [50.0985, 25.1412], [50.1048567, 25.1510841], 'north-east'],
  ['in Argentina', [-34.6, -58.45], [-34.6084707, -58.4537289], 'south'],
  ['in Australia', [-33.87, 151.05], [-33.8745074, 151.0593604], 'south-east'],
  ['in New York', [40.7, -73.88], [40.7030794, -73.8911191], 'west'],
  ['across the antimeridian', [-16.8, 179.998], [-16.7984307, -179.9927616], 'east'],
  ['across the north pole', [89.996, 10], [89.9949383, 172.1126691], 'north'],
  ['from the south pole', [-90, 0], [-89.991047, 30], 'north-east'],
])('a geodesic of 1 km %s', (_, startPair, endPair, direction) => {
  const [start, end] = [startPair, endPair].map(toPosition);

  test('has its length within 5 cm', () => {
    expect(getDistanceM(start, end)).toBeCloseTo(1000, 1);
  });

  test('keeps its length on a plan centred elsewhere', () => {
    const project = createProjection({ lat: start.lat * 0.9999, lon: start.lon - 0.005 });
    const [from, to] = [start, end].map(project);
    expect(Math.hypot(to.eastM - from.eastM, to.northM - from.northM)).toBeCloseTo(1000, 1);
  });

  test(`heads ${direction}`, () => {
    expect(getCompassDirection(start, end)).toBe(direction);
  });
});

test('a geodesic of 2,200 km has its length', () => {
  const distanceM = getDistanceM({ lat: 50.0985, lon: 25.1412 }, { lat: 31.778, lon: 35.235 });
  expect(Math.round(distanceM / 1000)).toBe(2200);
});

test('the antipode is projected far away, not onto the origin', () => {
  const { eastM, northM } = createProjection({ lat: 0, lon: 0 })({ lat: 0, lon: 180 });
  expect(Math.hypot(eastM, northM)).toBeGreaterThan(19_000_000);
});

test.each([
  [19.4, '19 m'],
  [999.6, '1 km'],
  [1440, '1.4 km'],
  [2_200_229, '2,200 km'],
])('formats %d m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [4, '11 m north of you'],
  [null, '11 m north of you'],
  [15, 'Within 15 m of you'],
])('with an accuracy of %s a monument is "%s"', (accuracyM, expected) => {
  const fix = { lat: 0, lon: 0, accuracyM };
  expect(describeRelativePosition({ lat: 0.0001, lon: 0 }, fix)).toBe(expected);
});
