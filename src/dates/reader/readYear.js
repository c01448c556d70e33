import { isSupportedYear } from '../hebrewCalendar.js';
import { readYearLetters } from './readYearLetters.js';

const MAX_AGE = 130;
const MAX_YEAR_TOKEN_COUNT = 12;
const VERSE_TERMINATORS = new Set(['era', 'closing', 'event']);

/**
 * Reads the year at `tokens[index]`. Returns `{ length, fields: { year } }` or null. `year.value` is
 * below 1000 when the thousands are not written. `context.followsDate` tells whether the previous
 * token ended a day or a month.
 */
export function readYear(tokens, index, context) {
  const token = tokens[index];
  const isExpected = context.followsDate || Boolean(token.followsYearWord);
  const reading =
    readDigits(token, context) ??
    readSpelledOutYear(tokens, index, isExpected) ??
    readChronogram(tokens, index, isExpected, context.words) ??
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

function readDigits({ isInDigits, value }, { followsDate }) {
  if (!isInDigits) return null;
  if (isSupportedYear(value)) return { value, length: 1 };
  if (!followsDate || value < 100 || value > 2100) return null;
  return { value, length: 1, isCivil: value >= 1000 };
}

/** Reads "five thousand and six hundred and fifty", in words or mixed with numerals. */
function readSpelledOutYear(tokens, index, isExpected) {
  const [first, second] = [tokens[index], tokens[index + 1]];
  if (first.type !== 'number' || !(first.isSpelledOut || second?.type === 'multiplier'))
    return null;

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
  if (length === 1 && first.word.hasGershayim) return null;
  return isComplete ? { value, length } : null;
}

/** Adds up the dotted letters of a verse. */
function readChronogram(tokens, index, isExpected, words) {
  if (!isExpected && tokens[index].word.dottedLetterSum === 0) return null;

  const following = tokens.slice(index, index + MAX_YEAR_TOKEN_COUNT);
  const terminatorIndex = following.findIndex((token) => VERSE_TERMINATORS.has(token.type));
  const verse = terminatorIndex < 0 ? following : following.slice(0, terminatorIndex);
  const endsWithEra = following[terminatorIndex]?.type === 'era';
  if (verse.length === 0 || !(isExpected || endsWithEra)) return null;
  if (verse.some((token, position) => isOutsideVerse(token, position))) return null;

  const endWordIndex = following[terminatorIndex]?.word
    ? words.indexOf(following[terminatorIndex].word, verse[0].firstWordIndex)
    : verse.at(-1).lastWordIndex + 1;
  const verseWords = words.slice(verse[0].firstWordIndex, endWordIndex);
  const value = verseWords.reduce((sum, word) => sum + word.dottedLetterSum, 0);
  if (value < 100 || isDottedNumeral(tokens, index, endsWithEra ? verse.length : 1)) return null;
  return { value, length: verse.length, isChronogram: true };
}

function isOutsideVerse(token, position) {
  return token.type === 'gap' || token.type === 'month' || (position > 0 && token.followsYearWord);
}

// Dots also stand for gershayim, on some or all letters of an ordinary numeral.
function isDottedNumeral(tokens, index, verseLength) {
  const numeral = readYearLetters(tokens, index, true);
  return numeral?.value >= 400 && !numeral.isChronogram && numeral.length >= verseLength;
}
