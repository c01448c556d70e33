// The WGS 84 ellipsoid, which GPS coordinates refer to.
const EQUATORIAL_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const MEAN_RADIUS_M = 6_371_008.8;

const RADIANS_PER_DEGREE = Math.PI / 180;

// prettier-ignore
const COMPASS_DIRECTIONS = [
  'north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west',
];

/** Returns Earth-centred coordinates in metres. They are continuous at the poles and at 180°. */
export function toCartesian({ lat, lon }) {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  const normalRadiusM = EQUATORIAL_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat ** 2);
  return {
    x: normalRadiusM * cosLat * Math.cos(lon * RADIANS_PER_DEGREE),
    y: normalRadiusM * cosLat * Math.sin(lon * RADIANS_PER_DEGREE),
    z: normalRadiusM * (1 - ECCENTRICITY_SQUARED) * sinLat,
  };
}

function chordToArcM(chordM) {
  return 2 * MEAN_RADIUS_M * Math.asin(Math.min(1, chordM / (2 * MEAN_RADIUS_M)));
}

/** Returns the distance along the ground between two `{ lat, lon }` positions. */
export function getDistanceM(first, second) {
  const from = toCartesian(first);
  const to = toCartesian(second);
  return chordToArcM(Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z));
}

/**
 * Returns `project(position)`, which gives `{ eastM, northM }` from `origin`. The projection is
 * azimuthal equidistant, so a position on the far side of the Earth stays far away.
 */
export function createProjection(origin) {
  const center = toCartesian(origin);
  const sinLat = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const sinLon = Math.sin(origin.lon * RADIANS_PER_DEGREE);
  const cosLon = Math.cos(origin.lon * RADIANS_PER_DEGREE);

  return function project(position) {
    const point = toCartesian(position);
    const x = point.x - center.x;
    const y = point.y - center.y;
    const z = point.z - center.z;
    const bearing = Math.atan2(
      cosLon * y - sinLon * x,
      cosLat * z - sinLat * (cosLon * x + sinLon * y),
    );
    const distanceM = chordToArcM(Math.hypot(x, y, z));
    return { eastM: distanceM * Math.sin(bearing), northM: distanceM * Math.cos(bearing) };
  };
}

/** Returns the nearest of the eight compass directions in which `to` lies from `from`. */
export function getCompassDirection(from, to) {
  const { eastM, northM } = createProjection(from)(to);
  return COMPASS_DIRECTIONS.at(Math.round(Math.atan2(eastM, northM) / (Math.PI / 4)));
}
