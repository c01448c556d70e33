import * as fc from 'fast-check';
import { createPlan, findOrigin } from '../../../src/plan/createPlan.js';
import { findTappedPoints, layoutPlan } from '../../../src/plan/layoutPlan.js';
import { createMarkerPath } from '../../../src/plan/markerShapes.js';
import {
  fitViewport,
  getScaleBar,
  panViewport,
  toScreenPoint,
  zoomViewport,
} from '../../../src/plan/viewport.js';
import { CONDITION_VALUES } from '../../../src/search/monumentFilter.js';

const SIZE = { width: 360, height: 400 };
const CENTER = { x: 180, y: 200 };
// About 2.2 m of latitude.
const STEP = 0.00002;

function fitPlan(pairs) {
  const monuments = pairs.map(([lat, lon], index) => ({ number: index + 1, lat, lon }));
  const plan = createPlan(monuments, findOrigin(monuments));
  const viewport = fitViewport(plan.bounds, SIZE);
  return { ...plan, viewport, ...layoutPlan(plan.points, viewport, SIZE) };
}

function createRows(sideCount) {
  return Array.from({ length: sideCount ** 2 }, (_, index) => [
    50 + Math.floor(index / sideCount) * STEP,
    25 + (index % sideCount) * STEP,
  ]);
}

const getNumbers = (points) => points.map((point) => point.monument.number);

test.each([
  [50, 25],
  [-34, -58],
  [-16, 180 - STEP / 2],
])('north is up and east is right at %d, %d', (lat, lon) => {
  const eastLon = ((lon + STEP + 180) % 360) - 180;
  const [southWest, northEast] = fitPlan([
    [lat, lon],
    [lat + STEP, eastLon],
  ]).markers;
  expect(northEast.x).toBeGreaterThan(southWest.x);
  expect(northEast.y).toBeLessThan(southWest.y);
});

test('monuments around a pole form a square', () => {
  const { bounds } = fitPlan([0, 90, 180, -90].map((lon) => [89.9999, lon]));
  expect(bounds.eastM - bounds.westM).toBeCloseTo(22.3, 1);
  expect(bounds.northM - bounds.southM).toBeCloseTo(22.3, 1);
});

test('an outlier is reported', () => {
  expect(getNumbers(fitPlan([[0, 0], ...createRows(2)]).outliers)).toEqual([1]);
});

test('an outlier does not shrink the fitted plan', () => {
  const { viewport } = fitPlan([[0, 0], ...createRows(10)]);
  expect(viewport.scale).toBeCloseTo(13.6, 1);
});

test('a long narrow cemetery has no outliers', () => {
  const pairs = Array.from({ length: 500 }, (_, index) => [50 + index * STEP, 25]);
  expect(fitPlan(pairs).outliers).toEqual([]);
});

test('monuments at one spot share a centred marker that counts them', () => {
  const { markers, labels } = fitPlan(new Array(3).fill([50, 25]));
  expect(markers).toMatchObject([CENTER]);
  expect(labels).toMatchObject([{ text: '1 +2' }]);
});

test('a tap on overlapping monuments finds each of them, the nearest first', () => {
  const { points, viewport, markers } = fitPlan([
    [50, 25],
    [50 + STEP / 10, 25],
    [50 + STEP * 3, 25],
  ]);
  expect(getNumbers(findTappedPoints(points, markers[1], viewport, SIZE))).toEqual([2, 1]);
});

test('a tap on empty ground finds nothing', () => {
  const { points, viewport } = fitPlan(createRows(2));
  expect(findTappedPoints(points, { x: 5, y: 5 }, viewport, SIZE)).toEqual([]);
});

test('numbers appear when a crowded plan is zoomed in', () => {
  const { points, viewport, labels } = fitPlan(createRows(20));
  expect(labels).toEqual([]);
  expect(layoutPlan(points, zoomViewport(viewport, 8), SIZE).labels).not.toEqual([]);
});

test('a number that the edge would clip is left out', () => {
  const points = [{ eastM: -178, northM: 0, monument: { number: 2560 } }];
  const layout = layoutPlan(points, { eastM: 0, northM: 0, scale: 1 }, SIZE);
  expect(layout).toMatchObject({ markers: [{ x: 2 }], labels: [] });
});

describe('with 10,000 monuments', () => {
  const { points, viewport, markers } = fitPlan(createRows(100));

  test('the fitted markers account for every monument', () => {
    expect(markers.reduce((sum, marker) => sum + 1 + marker.hiddenCount, 0)).toBe(10_000);
  });

  test('markers and labels stay bounded at every zoom and size', () => {
    const length = fc.integer({ min: 100, max: 1400 });
    const size = fc.record({ width: length, height: length });
    fc.assert(
      fc.property(fc.integer({ min: -20, max: 20 }), size, (zoomLevel, planSize) => {
        const layout = layoutPlan(points, zoomViewport(viewport, 1.5 ** zoomLevel), planSize);
        expect(layout.markers.length).toBeLessThanOrEqual(1500);
        expect(layout.labels.length).toBeLessThanOrEqual(120);
      }),
      { seed: 6, numRuns: 60 },
    );
  });
});

describe('the viewport', () => {
  const viewport = { eastM: 0, northM: 0, scale: 10 };
  const point = { eastM: 5, northM: 3 };

  test('panning moves the content with the finger', () => {
    expect(toScreenPoint(point, panViewport(viewport, 10, 20), SIZE)).toEqual({ x: 240, y: 190 });
  });

  test('zooming keeps its anchor in place', () => {
    const zoomedViewport = zoomViewport(viewport, 4, point);
    expect(toScreenPoint(point, zoomedViewport, SIZE)).toEqual({ x: 230, y: 170 });
  });

  test.each([
    [10, 10, 100],
    [3, 20, 60],
    [0.02, 5000, 100],
  ])('at %d pixels a metre the scale bar is %d m', (scale, lengthM, width) => {
    expect(getScaleBar(scale)).toEqual({ lengthM, width });
  });
});

test('each condition has its own marker without regard to colour', () => {
  const shapes = CONDITION_VALUES.map((condition) => {
    const { pathData, isHollow } = createMarkerPath(condition, [CENTER], 6);
    return `${pathData.replace(/[^a-z]/g, '')} ${isHollow}`;
  });
  expect(new Set(shapes).size).toBe(6);
});
