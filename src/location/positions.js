// A position is the `{ lat, lon, accuracyM, locationSource }` of a monument.

export const NO_POSITION = { lat: null, lon: null, accuracyM: null, locationSource: 'none' };

const MAX_GOOD_ACCURACY_M = 30;

export function getPosition({ lat, lon, accuracyM, locationSource }) {
  return { lat, lon, accuracyM, locationSource };
}

/** Drops the digits that carry no information: 7 decimal places resolve 1 cm. */
export function createGpsPosition({ lat, lon, accuracyM }) {
  return {
    lat: Number(lat.toFixed(7)),
    lon: Number(lon.toFixed(7)),
    accuracyM: accuracyM && Number(accuracyM.toFixed(1)),
    locationSource: 'gps',
  };
}

export function createManualPosition({ lat, lon }) {
  return { lat, lon, accuracyM: null, locationSource: 'manual' };
}

export function isLowAccuracy({ accuracyM }) {
  return accuracyM > MAX_GOOD_ACCURACY_M;
}

export function formatCoordinates({ lat, lon }) {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

/** Rounds up, so that a position never looks more accurate than it is. */
export function formatAccuracy({ accuracyM }) {
  return `${Math.ceil(accuracyM)} m`;
}
