import { readYearLetters } from './readYearLetters.js';

const MAX_VERSE_TOKEN_COUNT = 12;
const MIN_CHRONOGRAM_VALUE = 100;
const TERMINATOR_TYPES = new Set(['era', 'closing', 'event']);
const NON_VERSE_TYPES = new Set(['gap', 'month', 'sameMonth', 'newMoon', 'festival']);

/**
 * Adds up the dotted letters of a verse that follows a day and month or שנת, or that precedes לפ״ק. Returns
 * `{ value, length, isChronogram }` or null. Dots also stand for geresh and gershayim, so dotted
 * words that read as ordinary date words or as a year are not a verse.
 */
export function readChronogram(tokens, index, { words, followsDay }) {
  const { followsYearWord, word } = tokens[index];
  const isExpected = followsDay || followsYearWord;
  if (!isExpected && word.dottedLetterSum === 0) return null;

  const nextTokens = tokens.slice(index, index + MAX_VERSE_TOKEN_COUNT);
  const terminator = nextTokens.find((token) => TERMINATOR_TYPES.has(token.type));
  const verse = terminator ? nextTokens.slice(0, nextTokens.indexOf(terminator)) : nextTokens;
  const endsWithEra = terminator?.type === 'era';
  const isAnnounced = endsWithEra || followsYearWord;
  if (!isAnnounced && (!followsDay || terminator?.type === 'event')) return null;

  const dottedTokens = verse.filter(
    (token) => token.type === 'other' && token.word.dottedLetterSum,
  );
  if (dottedTokens.length < (isAnnounced ? 1 : 2) || verse.some(isOutsideVerse)) return null;
  if (containsYearNumeral(tokens, index, verse.length, endsWithEra)) return null;

  // Words that only qualify the terminator, such as טוב, are part of its range.
  const endWordIndex = terminator
    ? words.indexOf(terminator.word, terminator.firstWordIndex)
    : verse.at(-1).lastWordIndex + 1;
  const value = words
    .slice(verse[0].firstWordIndex, endWordIndex)
    .reduce((sum, verseWord) => sum + verseWord.dottedLetterSum, 0);
  return value < MIN_CHRONOGRAM_VALUE ? null : { value, length: verse.length, isChronogram: true };
}

function isOutsideVerse(token, position) {
  return NON_VERSE_TYPES.has(token.type) || (position > 0 && token.followsYearWord);
}

/** Before לפ״ק only the last word counts, because a verse may contain a word such as תם. */
function containsYearNumeral(tokens, index, verseLength, endsWithEra) {
  return Array.from({ length: verseLength }).some((_, position) => {
    const year = readYearLetters(tokens, index + position, true);
    const isNumeral = year?.value >= 400 && !year.isChronogram;
    return isNumeral && (!endsWithEra || position + year.length >= verseLength);
  });
}
