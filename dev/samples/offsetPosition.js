const METRES_PER_DEGREE = 111_320;

const roundDegrees = (degrees) => Number(degrees.toFixed(7));

export function offsetPosition({ lat, lon }, { eastM, northM }) {
  return {
    lat: roundDegrees(lat + northM / METRES_PER_DEGREE),
    lon: roundDegrees(lon + eastM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180))),
  };
}
