import { formatInteger } from './formatQuantities.js';
import { MAX_MONUMENT_NUMBER } from './limits.js';
import { normalizeTypedValue } from './normalizeTypedValue.js';

const NUMBER_SIGN = /^(?:#|№|n[or°º]\.?) ?/;
const WHOLE_NUMBER = /^-?(?:\d+|[1-9]\d{0,2}(?:[ ,]\d{3})+)\.?$/;

/** Returns `{ value }`, a positive integer, or `{ error }`, the user's message. */
export function parseMonumentNumber(text) {
  const input = normalizeTypedValue(text).replace(NUMBER_SIGN, '');
  if (input === '') return { error: 'Enter a number' };
  if (!WHOLE_NUMBER.test(input)) {
    return { error: 'Use a whole number. Letters go in “Section, row, plot”.' };
  }

  const value = Number(input.replace(/[ ,.]/g, ''));
  if (value < 1) return { error: 'Numbers start at 1' };
  if (value > MAX_MONUMENT_NUMBER) {
    return { error: `The highest number is ${formatInteger(MAX_MONUMENT_NUMBER)}` };
  }
  return { value };
}
