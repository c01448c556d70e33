import { MAX_DIMENSION_CM } from './limits.js';
import { normalizeTypedValue, parseDecimal } from './normalizeTypedValue.js';

const MAX_INPUT_LENGTH = 40;
const INCH_CM = 2.54;
const FOOT_CM = 30.48;

const UNITS = [
  { pattern: /^(|cms?|[cс][mм]|[cz]entimet(er|re)s?|сантиметр\p{L}*|ס"?מ)$/u, sizeCm: 1 },
  { pattern: /^(mm|мм|millimet(er|re)s?|м[иі]л+[иі]метр\p{L}*|מ"?מ)$/u, sizeCm: 0.1 },
  { pattern: /^(dm|дм)$/, sizeCm: 10 },
  { pattern: /^(m|м|met(er|re)s?|метр\p{L}*|מ'?|מטר)$/u, sizeCm: 100 },
  { pattern: /^(in|inch|inches|")$/, sizeCm: INCH_CM },
  { pattern: /^(ft|foot|feet|')$/, sizeCm: FOOT_CM },
];

const QUANTITY = /^([+-]?(?:\d+[.,]?\d*|[.,]\d+)) ?([\p{L}'"]*)\.?$/u;
// One digit needs its unit: "1 m 5" could be 105 or 150 cm.
const METRES_AND_CENTIMETRES = /^(\d+) ?[mм] ?(\d\d(?:[.,]\d+)?|\d(?= ?[cс])) ?(?:cm|см)?$/;
const FEET_AND_INCHES =
  /^(\d+) ?(?:'|ft\.?|foot|feet)[ -]?(\d+(?:\.\d+)?) ?(?:"|in\.?|inch(?:es)?)?$/;
// Halves, quarters and eighths after a whole number. Any other slash may separate two sizes.
const MIXED_FRACTION = /(?<![\d.,])(\d+)[ -](1\/2|[13]\/4|[1357]\/8)(?!\d)/;
const FRACTION_SIGNS = { '¼': ' 1/4', '½': ' 1/2', '¾': ' 3/4' };
const SPACE_BETWEEN_THOUSANDS = /^(\d{1,2}) (?=\d{3}(?!\d))/;
const POSSIBLE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns `{ value }` in centimetres (null for empty text) or `{ error }`, the user's message. */
export function parseDimension(text) {
  const input = replaceFraction(normalizeTypedValue(text)).replace(SPACE_BETWEEN_THOUSANDS, '$1');
  if (input === '') return { value: null };
  if (input.length > MAX_INPUT_LENGTH) return { error: 'Too long for a measurement' };

  const [, metres, centimetres] = METRES_AND_CENTIMETRES.exec(input) ?? [];
  if (metres) return checkRange(Number(metres) * 100 + parseDecimal(centimetres));

  const [, feet, inches] = FEET_AND_INCHES.exec(input) ?? [];
  if (feet) return checkRange(Number(feet) * FOOT_CM + Number(inches) * INCH_CM);

  const quantity = QUANTITY.exec(input);
  if (!quantity) return { error: 'Enter one number, such as 12.5' };

  const [, digits, unitName] = quantity;
  const unit = UNITS.find(({ pattern }) => pattern.test(unitName));
  if (!unit) return { error: `Unknown unit “${unitName}”. Use cm, mm or m.` };

  const amount = parseDecimal(digits);
  const ungroupedAmount = Number(digits.replace(/[.,]/, ''));
  // Without a unit, "1.200" is more likely metres or millimetres than 1.2 cm.
  const mayBeGrouped =
    ungroupedAmount * unit.sizeCm <= MAX_DIMENSION_CM || (unitName === '' && amount < 10);
  if (POSSIBLE_THOUSANDS.test(digits) && mayBeGrouped) {
    return { error: `“${digits}” could mean ${amount} or ${ungroupedAmount}` };
  }
  return checkRange(amount * unit.sizeCm);
}

/** Rewrites "12 1/2" and "12½" as "12.5". */
function replaceFraction(input) {
  return input
    .replace(/ ?([¼½¾])/, (_, sign) => FRACTION_SIGNS[sign])
    .replace(MIXED_FRACTION, (_, whole, fraction) => {
      const [numerator, denominator] = fraction.split('/');
      return String(Number(whole) + numerator / denominator);
    });
}

function checkRange(sizeCm) {
  // Removes the binary rounding error of the unit conversion: 1.1 * 100 is 110.00000000000001.
  const value = Number(sizeCm.toFixed(6));
  if (value <= 0) return { error: 'Must be more than 0 cm' };
  if (value > MAX_DIMENSION_CM) return { error: `Must be ${MAX_DIMENSION_CM} cm or less` };
  return { value };
}
