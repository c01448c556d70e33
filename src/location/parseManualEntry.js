import { parseCoordinate, parseCoordinatePair } from '../models/parseCoordinate.js';
import { createManualPosition, NO_POSITION } from './positions.js';

function formatDegrees(degrees) {
  return degrees === null ? '' : degrees.toFixed(8).replace(/\.?0+$/, '');
}

/** Returns the texts of the two fields for `{ lat, lon }`. */
export function formatManualEntry({ lat, lon }) {
  return { lat: formatDegrees(lat), lon: formatDegrees(lon) };
}

/**
 * Reads the `{ lat, lon }` texts of the two fields. Returns `{ position, errors, pair }`: `position`
 * is null while a text is invalid or only one is filled, and `errors` has the user's message for
 * each field. `pair` is the `{ lat, lon }` of a field that holds both, which overrides the other.
 */
export function parseManualEntry(texts) {
  const pair = parseCoordinatePair(texts.lat).value ?? parseCoordinatePair(texts.lon).value;
  if (pair) return { position: createManualPosition(pair), errors: {}, pair };

  const lat = parseCoordinate(texts.lat, 'lat');
  const lon = parseCoordinate(texts.lon, 'lon');
  const errors = { lat: lat.error, lon: lon.error };
  if (lat.value === null && lon.value === null) return { position: NO_POSITION, errors };

  const isComplete = typeof lat.value === 'number' && typeof lon.value === 'number';
  const position = isComplete ? createManualPosition({ lat: lat.value, lon: lon.value }) : null;
  return { position, errors };
}
