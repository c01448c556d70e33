import { normalizeTypedValue, parseDecimal } from './normalizeTypedValue.js';

const MAX_INPUT_LENGTH = 100;

const AXES = {
  lat: { name: 'Latitude', limit: 90, hemispheres: 'N or S' },
  lon: { name: 'Longitude', limit: 180, hemispheres: 'E or W' },
};

const HEMISPHERES = {
  n: { axis: 'lat', sign: 1, words: /north|nord|צפון|(с(?!х)|пн)(\.? ?ш)?\.?/g },
  s: { axis: 'lat', sign: -1, words: /south|süd|דרום|(ю|пд)(\.? ?ш)?\.?/g },
  e: { axis: 'lon', sign: 1, words: /east|ost|מזרח|(в|сх)(\.? ?д)?\.?/g },
  w: { axis: 'lon', sign: -1, words: /west|מערב|(зх|з)(\.? ?д)?\.?/g },
};

const DECIMAL = String.raw`\d+(?:[.,]\d*)?`;
// Only the last of degrees, minutes and seconds may have a fraction.
const ANGLE_FORMATS = [
  String.raw`(${DECIMAL}|\.\d+) ?°?`,
  String.raw`(\d+)(?: ?° ?|[ :])(${DECIMAL}) ?'?`,
  String.raw`(\d+)(?: ?° ?|[ :])(\d+)(?: ?' ?|[ :])(${DECIMAL}) ?"?`,
].map((pattern) => new RegExp(`^${pattern}$`));

const SIGNED_ANGLE = /^([nsew]?) ?([+-]?) ?([^a-z]+?) ?([nsew]?)$/;
const PAIR_LABELS = /^lat(?:itude)?[:= ]*(.+?)(?:long?(?:itude)?|lng)[:= ]*/;
// A comma without a space is usually a decimal comma, so it is the last separator tried.
const PAIR_SEPARATORS = [/ ?[;/] ?| ?, /g, / /g, /,/g];
// "49 50" is degrees and minutes or a pair.
const AMBIGUOUS_NUMBERS = /^[+-]?\d+ \d+(?:[.,]\d+)?$/;
// "49, 50" and "49. 50" are a decimal or a pair. Keyboards add such a space by themselves.
const SPACED_DECIMAL = /^[nsew+-]? ?\d+(?:[.,] | [.,] ?)\d+ ?°? ?[nsew]?$/;
// In "49.8 - 24.0" the dash is a separator or a sign.
const SPACED_DASH = /[^,;/] - /;
const LETTER_O = /(?<![a-z])o(?![a-z])/;

/**
 * Returns `{ value }` in decimal degrees (null for empty text) or `{ error }`, the user's message.
 * `axis` is 'lat' or 'lon'. For a pair, the value is the member on `axis`.
 */
export function parseCoordinate(text, axis) {
  const input = normalizeCoordinateText(text);
  if (input === '') return { value: null };

  const { angles, error } = readAngles(input);
  if (error) return { error };
  if (angles.length === 1) return toDegrees(angles[0], axis);

  const pair = toPair(angles);
  return pair.error ? pair : { value: pair.value[axis] };
}

/** Returns `{ value: { lat, lon } }` if `text` holds both coordinates, else `{ error }`. */
export function parseCoordinatePair(text) {
  const { angles, error } = readAngles(normalizeCoordinateText(text));
  if (error) return { error };
  if (angles.length === 1) return { error: 'Enter both latitude and longitude' };
  return toPair(angles);
}

function normalizeCoordinateText(text) {
  let input = normalizeTypedValue(text).replace(/[º˚]/g, '°');
  for (const [letter, { words }] of Object.entries(HEMISPHERES)) {
    input = input.replace(words, letter);
  }
  return input.replace(/^geo:|^[([] ?| ?[)\]]$/g, '').replace(PAIR_LABELS, '$1');
}

/** Returns `{ angles }` with one or two members, or `{ error }`. */
function readAngles(input) {
  if (input.length > MAX_INPUT_LENGTH) return { error: 'Too long for a coordinate' };

  const ambiguity = { error: 'This can be read in two ways. Use a decimal point, as in 49.8397.' };
  if (AMBIGUOUS_NUMBERS.test(input) || SPACED_DECIMAL.test(input)) return ambiguity;
  if (SPACED_DASH.test(input)) {
    return { error: 'The dash could be a minus sign. Put a comma between the two numbers.' };
  }
  if (LETTER_O.test(input))
    return { error: '“O” is east in German and west in French. Use E or W.' };

  const angle = readAngle(input);
  if (angle) return { angles: [angle] };

  for (const separator of PAIR_SEPARATORS) {
    const pairs = [...input.matchAll(separator)]
      .map((match) => [input.slice(0, match.index), input.slice(match.index + match[0].length)])
      .map((members) => members.map(readAngle))
      .filter(([first, second]) => first && second);
    if (pairs.length > 0) return pairs.length === 1 ? { angles: pairs[0] } : ambiguity;
  }
  return { error: 'Enter degrees, such as 49.8397 or 49°50′23″ N' };
}

function readAngle(input) {
  const [, prefix, sign, numbers, suffix] = SIGNED_ANGLE.exec(input) ?? [];
  if (!numbers || (prefix && suffix)) return null;

  const match = ANGLE_FORMATS.map((format) => format.exec(numbers)).find(Boolean);
  if (!match) return null;

  const [degrees, minutes = 0, seconds = 0] = match.slice(1).map(parseDecimal);
  return { degrees, minutes, seconds, sign, hemisphere: HEMISPHERES[prefix || suffix] };
}

function toPair([first, second]) {
  const isLongitudeFirst = first.hemisphere?.axis === 'lon' || second.hemisphere?.axis === 'lat';
  const lat = toDegrees(isLongitudeFirst ? second : first, 'lat');
  const lon = toDegrees(isLongitudeFirst ? first : second, 'lon');
  const error = lat.error ?? lon.error;
  return error ? { error } : { value: { lat: lat.value, lon: lon.value } };
}

function toDegrees({ degrees, minutes, seconds, sign, hemisphere }, axis) {
  const { name, limit, hemispheres } = AXES[axis];
  if (hemisphere && hemisphere.axis !== axis) return { error: `${name} takes ${hemispheres}` };
  if (hemisphere && sign === '-') return { error: `Use a minus sign or ${hemispheres}, not both` };
  if (minutes >= 60 || seconds >= 60) return { error: 'Minutes and seconds must be below 60' };

  // 8 decimal places resolve 1 mm.
  const fraction = minutes / 60 + seconds / 3600;
  const magnitude = fraction === 0 ? degrees : Number((degrees + fraction).toFixed(8));
  if (magnitude > limit) return { error: `${name} must be between −${limit} and ${limit}` };

  const isNegative = magnitude > 0 && (sign === '-' || hemisphere?.sign === -1);
  return { value: isNegative ? -magnitude : magnitude };
}
