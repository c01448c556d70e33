import { createProjection, toCartesian } from './geodesy.js';

// An outlier lies farther from the centre than both limits, such as a fix taken at a desk.
const MIN_OUTLIER_DISTANCE_M = 100;
const OUTLIER_QUARTILE_FACTOR = 5;

const ORIGIN_SAMPLE_SIZE = 200;

function getQuantile(values, fraction) {
  return Float64Array.from(values).sort()[Math.floor(fraction * (values.length - 1))];
}

/** Returns the one of `positions` nearest to their median, which no outlier can move. */
export function findOrigin(positions) {
  const stride = Math.ceil(positions.length / ORIGIN_SAMPLE_SIZE);
  const sample = positions.filter((_, index) => index % stride === 0);
  const points = sample.map(toCartesian);
  const getMedian = (axis) =>
    getQuantile(
      points.map((point) => point[axis]),
      0.5,
    );
  const [medianX, medianY, medianZ] = ['x', 'y', 'z'].map(getMedian);
  const distances = points.map(({ x, y, z }) => Math.hypot(x - medianX, y - medianY, z - medianZ));
  const { lat, lon } = sample[distances.indexOf(Math.min(...distances))];
  return { lat, lon };
}

function getBounds(points) {
  const bounds = { westM: Infinity, eastM: -Infinity, southM: Infinity, northM: -Infinity };
  for (const { eastM, northM } of points) {
    bounds.westM = Math.min(bounds.westM, eastM);
    bounds.eastM = Math.max(bounds.eastM, eastM);
    bounds.southM = Math.min(bounds.southM, northM);
    bounds.northM = Math.max(bounds.northM, northM);
  }
  return bounds;
}

/**
 * Projects `monuments`, at least one and each with a position, to metres from `origin`. Returns
 * `{ points, outliers, bounds, project }`: `bounds` encloses the points that are not `outliers`.
 */
export function createPlan(monuments, origin) {
  const project = createProjection(origin);
  const points = monuments.map((monument) => {
    const { eastM, northM } = project(monument);
    return { eastM, northM, monument };
  });

  const center = project(findOrigin(monuments));
  const distances = points.map(({ eastM, northM }) =>
    Math.hypot(eastM - center.eastM, northM - center.northM),
  );
  const maxDistanceM = Math.max(
    MIN_OUTLIER_DISTANCE_M,
    OUTLIER_QUARTILE_FACTOR * getQuantile(distances, 0.75),
  );
  return {
    points,
    outliers: points.filter((_, index) => distances[index] > maxDistanceM),
    bounds: getBounds(points.filter((_, index) => distances[index] <= maxDistanceM)),
    project,
  };
}
