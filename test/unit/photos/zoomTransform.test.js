import {
  constrainTransform,
  IDENTITY_TRANSFORM,
  zoomAtPoint,
} from '../../../src/photos/zoomTransform.js';

const PHOTO_SIZE = { width: 3000, height: 4000 };
const VIEWPORT_SIZE = { width: 300, height: 1000 };

test('zooming keeps the point under the fingers', () => {
  expect(zoomAtPoint(IDENTITY_TRANSFORM, 3, { x: 50, y: -20 })).toEqual({
    scale: 3,
    x: -100,
    y: 40,
  });
});

test.each([
  [0.2, 1],
  [50, 10],
])('a factor of %d gives the scale %d', (factor, expectedScale) => {
  expect(zoomAtPoint(IDENTITY_TRANSFORM, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

test('panning stops at the edge, and an axis that fits stays centred', () => {
  expect(constrainTransform({ scale: 2, x: 900, y: 900 }, PHOTO_SIZE, VIEWPORT_SIZE)).toEqual({
    scale: 2,
    x: 150,
    y: 0,
  });
});
