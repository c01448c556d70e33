import { isSupportedYear } from '../hebrewCalendar.js';
import { readChronogram } from './readChronogram.js';
import { readYearLetters } from './readYearLetters.js';

const MAX_AGE = 130;
const MAX_YEAR_TOKEN_COUNT = 12;
const UNMISTAKABLE_YEAR = /^ת[קרש][י-צ]/;

/**
 * Reads the year at `tokens[index]`. Returns `{ length, fields: { year } }` or null. `year.value` is
 * below 1000 when the thousands are not written. `context.followsDate` tells whether the previous
 * token ended a day or a month.
 */
export function readYear(tokens, index, context) {
  const token = tokens[index];
  const isExpected =
    context.followsDate ||
    Boolean(token.followsYearWord) ||
    (context.followsPart && UNMISTAKABLE_YEAR.test(token.word.key));
  const reading =
    readDigits(token, tokens[index + 1], context) ??
    readSpelledOutYear(tokens, index, isExpected) ??
    readChronogram(tokens, index, context) ??
    readYearLetters(tokens, index, isExpected);
  if (!reading) return null;

  const { length, ...year } = reading;
  const next = tokens[index + length];
  const era = next?.type === 'era' ? next : null;
  if (era?.thousands && year.value < 1000) year.value += era.thousands * 1000;

  if (next?.type === 'age' && year.value < MAX_AGE) return null;
  const isIntroduced = Boolean(era || token.followsYearWord);
  if (year.value >= 1000 && !year.isCivil && !isSupportedYear(year.value)) return null;
  return { length: length + (era ? 1 : 0), fields: { year: { ...year, isIntroduced } } };
}

function readDigits({ isInDigits, value }, next, { followsDate }) {
  if (!isInDigits) return null;
  if (isSupportedYear(value)) return { value, length: 1 };
  if (!followsDate || value < 100 || value > 2100) return null;
  // In "1901–1973", the year next to the Hebrew day is the birth, whatever event that day dates.
  if (next?.isInDigits && value >= 1000 && next.value > value && next.value <= 2100) return null;
  return { value, length: 1, isCivil: value >= 1000 };
}

/** Reads "five thousand and six hundred and fifty", in words or mixed with numerals. */
function readSpelledOutYear(tokens, index, isExpected) {
  const [first, second] = [tokens[index], tokens[index + 1]];
  if (!first.isSpelledOut && second?.type !== 'multiplier') return null;

  let value = 0;
  let length = 0;
  while (length < MAX_YEAR_TOKEN_COUNT && tokens[index + length]?.type === 'number') {
    const [token, next] = tokens.slice(index + length, index + length + 2);
    const isDay = token.followsDayWord || token.prefix === 'ב' || next?.type === 'month';
    if (length > 0 && isDay) break;

    const factor = next?.type === 'multiplier' ? next.factor : 1;
    value += token.value * factor;
    length += factor > 1 ? 2 : 1;
  }
  const nextType = tokens[index + length]?.type;
  const isComplete = value >= 1000 ? nextType !== 'gap' : nextType === 'era' && isExpected;
  // One letter name, such as תי״ו, is read as a numeral.
  if (length === 0 || (length === 1 && first.word.hasGershayim)) return null;
  return isComplete ? { value, length } : null;
}
