import { normalizeTypedValue, parseDecimal } from './normalizeTypedValue.js';

export const MAX_DIMENSION_CM = 1000;
const MAX_INPUT_LENGTH = 40;

const UNITS = [
  { pattern: /^(|cms?|[cс][mм]|[cz]entimet(er|re)s?|сантиметр\p{L}*|ס"?מ)$/u, sizeCm: 1 },
  { pattern: /^(mm|мм|millimet(er|re)s?|м[иі]л+[иі]метр\p{L}*|מ"?מ)$/u, sizeCm: 0.1 },
  { pattern: /^(m|м|met(er|re)s?|метр\p{L}*|מ'?|מטר)$/u, sizeCm: 100 },
  { pattern: /^(in|inch|inches|")$/, sizeCm: 2.54 },
  { pattern: /^(ft|foot|feet|')$/, sizeCm: 30.48 },
];

const QUANTITY = /^([+-]?(?:\d+[.,]?\d*|[.,]\d+)) ?([\p{L}'"]*)\.?$/u;
const METRES_AND_CENTIMETRES = /^(\d+) ?[mм] ?(\d\d(?:[.,]\d+)?) ?(?:cm|см)?$/;
const SPACE_BETWEEN_THOUSANDS = /^(\d{1,2}) (?=\d{3}(?!\d))/;
const POSSIBLE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns `{ value }` in centimetres (null for empty text) or `{ error }`, the user's message. */
export function parseDimension(text) {
  const input = normalizeTypedValue(text).replace(SPACE_BETWEEN_THOUSANDS, '$1');
  if (input === '') return { value: null };
  if (input.length > MAX_INPUT_LENGTH) return { error: 'Too long for a measurement' };

  const compound = METRES_AND_CENTIMETRES.exec(input);
  if (compound) return checkRange(Number(compound[1]) * 100 + parseDecimal(compound[2]));

  const quantity = QUANTITY.exec(input);
  if (!quantity) return { error: 'Enter one number, such as 12.5' };

  const [, digits, unitName] = quantity;
  const unit = UNITS.find(({ pattern }) => pattern.test(unitName));
  if (!unit) return { error: `Unknown unit “${unitName}”. Use cm, mm or m.` };

  const amount = parseDecimal(digits);
  const ungroupedAmount = Number(digits.replace(/[.,]/, ''));
  if (POSSIBLE_THOUSANDS.test(digits) && ungroupedAmount * unit.sizeCm <= MAX_DIMENSION_CM) {
    return { error: `“${digits}” could mean ${amount} or ${ungroupedAmount}` };
  }
  return checkRange(amount * unit.sizeCm);
}

function checkRange(sizeCm) {
  // Removes the binary rounding error of the unit conversion: 1.1 * 100 is 110.00000000000001.
  const value = Number(sizeCm.toFixed(6));
  if (value <= 0) return { error: 'Must be more than 0 cm' };
  if (value > MAX_DIMENSION_CM) return { error: `Must be ${MAX_DIMENSION_CM} cm or less` };
  return { value };
}
