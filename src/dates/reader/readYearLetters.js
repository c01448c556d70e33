import { isStandardNumeral, sortLettersByValue, sumLetters } from '../hebrewNumerals.js';

const THOUSANDS = { ד: 4000, ה: 5000, דא: 4000, הא: 5000 };
// Without marks, בת is "daughter" and ות starts a verb: ותשב is "and she returned", not 702.
const ORDINARY_WORD = /^(?:בת$|ות)/;
const FULL_YEAR = /^[דה]?ת[י-ת]./;
const NON_NUMERAL_TYPES = new Set(['gap', 'era', 'closing', 'event', 'month']);
// "In", "and", or the word שנת, which may share its last letter with the year: שנתרנ״ב.
const YEAR_PREFIX = /^(?:[בו](?=[דה]?ת|[דה]?[שרק]?[י-צ][א-ט]?$)|[בל]?שנ(?=ת[שרק])|[בל]?שנת(?=ה?ת))/;
// A last letter may be spelled by its name: תקנו״ן is 550.
const LETTER_NAME = /(?<=^ת.*)(?:יוד|למד|ממ|נונ|סמכ|עינ|צדיק?|אלפ|בית|גימל|דלת|ויו|זינ|חית|טית)$/;

/**
 * Reads a year written as a numeral and returns `{ value, length }` or null. `isExpected` tells
 * whether a month or the word "year" precedes it.
 */
export function readYearLetters(tokens, index, isExpected) {
  const thousands = THOUSANDS[tokens[index].word.key];
  const next = tokens[index + 1];
  if (thousands && next && !next.followsYearWord && !tokens[index].followsDayWord) {
    const shortYear = readNumeralSequence(tokens, index + 1, isExpected);
    if (shortYear?.value >= 100 && shortYear.value < 1000) {
      return { value: thousands + shortYear.value, length: shortYear.length + 1 };
    }
  }
  return readNumeralSequence(tokens, index, isExpected);
}

/** Reads a numeral that may be split by spaces or a line end, such as תר נ״ב or ת׳ ר׳ נ׳ ב׳. */
function readNumeralSequence(tokens, index, isExpected) {
  const { type, word, followsYearWord } = tokens[index];
  if (NON_NUMERAL_TYPES.has(type) || (ORDINARY_WORD.test(word.key) && !word.isMarked)) return null;

  let letters = word.key.replace(YEAR_PREFIX, '');
  let length = 1;
  while (canContinueNumeral(letters, tokens[index + length - 1], tokens[index + length])) {
    letters += tokens[index + length].word.key;
    length += 1;
  }

  const { isMarked, isAcronym, hasGershayim } = tokens[index + length - 1].word;
  const nextType = tokens[index + length]?.type;
  const year = evaluateLetters(letters, isAcronym, word.hasThousandsPrefix);
  const mayBeCutOff = nextType === 'gap' && !hasGershayim && !/[א-ט]$/.test(letters);
  if (!year || mayBeCutOff) return null;

  // Many words and titles are valid numerals, so the less typical a year, the more context it needs.
  const hasEra = nextType === 'era' || (hasGershayim && tokens[index + length]?.word.key === 'ל');
  const isTypical = year.value >= 400 && !year.isChronogram;
  const isConfirmed = isTypical
    ? isExpected || hasEra || (FULL_YEAR.test(letters) && (isMarked || tokens.length === 1))
    : (hasEra && (isExpected || isMarked)) || (followsYearWord && isMarked && year.value >= 200);
  const isPlainAfterMonth = isExpected && year.value >= 200 && !year.isChronogram && hasGershayim;
  const isAccepted = isConfirmed || (isPlainAfterMonth && type === 'number');
  return isAccepted ? { ...year, length } : null;
}

function canContinueNumeral(letters, token, next) {
  if (!next || next.followsDayWord || next.word.isDamaged || next.type === 'closing') return false;
  if (!/^[דה]?ת/.test(letters)) return false;
  if (!isStandardNumeral(letters.replace(/^[דה]/, '') + next.word.key)) return false;

  // A space may follow the gershayim, before the last letter: תרנ״ ב.
  if (token.word.endsWithGershayim) return /^[א-ט]$/.test(next.word.key) && !next.word.isMarked;
  // Gershayim usually end a numeral, and a lone ל׳ after a year abbreviates לפ״ק.
  if (token.word.hasGershayim) return next.word.hasGershayim && /[תשרק]$/.test(letters);
  return next.word.key !== 'ל' || token.word.key.length === 1;
}

function evaluateLetters(letters, isAcronym, hasThousandsPrefix) {
  const hasThousands = (hasThousandsPrefix ? /^[דה]./ : /^[דה][תשרק]/).test(letters);
  const shortLetters = letters.slice(hasThousands ? 1 : 0).replace(LETTER_NAME, (name) => name[0]);
  const shortYear = sumLetters(shortLetters);
  const value = shortYear + (hasThousands ? THOUSANDS[letters[0]] : 0);

  if (isStandardNumeral(shortLetters)) return { value };
  if (!isAcronym || shortYear < 300 || shortYear >= 1000) return null;
  // Letters are reordered to avoid an ominous word, or to spell a hopeful one.
  if (shortYear >= 400 && isStandardNumeral(sortLettersByValue(shortLetters))) return { value };
  // A word may stand for its sum, but one that starts like a year is a misread numeral.
  return letters.startsWith('ת') ? null : { value: sumLetters(letters), isChronogram: true };
}
