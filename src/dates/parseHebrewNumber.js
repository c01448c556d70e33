import { normalizeTypedValue } from '../models/normalizeTypedValue.js';
import {
  addThousands,
  isSupportedYear,
  MAX_HEBREW_YEAR,
  MIN_HEBREW_YEAR,
} from './hebrewCalendar.js';
import { sumLetters } from './hebrewNumerals.js';

const MAX_INPUT_LENGTH = 60;
const IGNORED_CHARACTERS = /[\p{M}\p{P}\s]/gu;
const THOUSANDS_LETTER = /^[דה](?:' ?[א-ת]|[^א-ת]*[קרשת])/;
// "In the year" and "by the short count" surround a year and are no part of its sum.
const WORDS_AROUND_YEAR = /^ב?שנת | ל["'.]?פ["'.]?ק['.]?$/g;
const ABBREVIATED_THOUSANDS = /^([דה])"א /;

/**
 * Reads digits or Hebrew letters. Returns `{ value, terms }` or `{ error }`, the user's message.
 * `terms` lists `{ letter, value }` for each letter; `value` is null for empty text.
 */
export function parseHebrewNumber(text) {
  const input = normalizeTypedValue(text).normalize('NFKD');
  if (input.length > MAX_INPUT_LENGTH) return { error: 'Too long for a number' };
  if (/^\d+$/.test(input)) return { value: Number(input), terms: [] };

  const letters = input.replace(IGNORED_CHARACTERS, '');
  if (letters === '') return { value: null, terms: [] };
  if (!/^[א-ת]+$/.test(letters)) return { error: 'Use either digits or Hebrew letters' };

  const terms = [...letters].map((letter) => ({ letter, value: sumLetters(letter) }));
  if (THOUSANDS_LETTER.test(input)) terms[0].value *= 1000;
  return { value: terms.reduce((sum, term) => sum + term.value, 0), terms };
}

/** Returns `{ value }`, a year with its thousands (null for empty text), or `{ error }`. */
export function parseHebrewYear(text, currentYear) {
  const numeral = normalizeTypedValue(text)
    .replace(WORDS_AROUND_YEAR, '')
    .replace(ABBREVIATED_THOUSANDS, "$1'");
  const { value, error } = parseHebrewNumber(numeral);
  if (error) return { error };
  if (value === null) return { value };

  const year = value > 0 && value < 1000 ? addThousands(value, currentYear) : value;
  return isSupportedYear(year)
    ? { value: year }
    : { error: `Enter a Hebrew year from ${MIN_HEBREW_YEAR} to ${MAX_HEBREW_YEAR}` };
}
