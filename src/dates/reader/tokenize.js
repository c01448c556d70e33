import { isStandardNumeral, sumLetters } from '../hebrewNumerals.js';
import { lookUpPhrase, splitPrefixes } from './lookUpPhrase.js';

const DAY_PREFIX = /^ו?[בל]?$/;
const ERA_KEYS = ['לפק', 'לפרט'];
const NAME_MARKER_KEYS = ['ר', 'רב', 'רבי', 'מר', 'כמר', 'הרר', 'בנ', 'בת', 'בר', 'אשת'];
const DAY_WORD = { type: 'prefix', flags: { followsDayWord: true } };
const EVE_WORD = { type: 'prefix', flags: { isEve: true } };
// The hundreds of a year, and the words that introduce an age.
const PRECEDES_SEVENTY = /^(?:ה?ת?ת?[תקרש]|בנ|בת)$/;
const UNITS_BEFORE_TENS = /^(ב?)([א-ט][יכ])$/;

/**
 * Turns words into tokens. A token has a `type`, the fields of its vocabulary entry, its first
 * `word`, and the range `firstWordIndex` to `lastWordIndex`. Words such as "day" and "eve" only
 * qualify what follows, so they become flags of the next token.
 */
export function tokenize(words) {
  const tokens = [];
  let flags = {};
  let firstWordIndex = 0;

  for (let index = 0; index < words.length;) {
    const { token, prefix = '', wordCount = 1 } = classifyWords(words, index);
    const word = words[index];
    index += wordCount;

    if (prefix.includes('ד')) flags.isGenitive = true;
    if (token.type === 'prefix') {
      Object.assign(flags, token.flags);
    } else {
      tokens.push({ ...flags, ...token, prefix, word, firstWordIndex, lastWordIndex: index - 1 });
      flags = {};
      firstWordIndex = index;
    }
  }
  return tokens;
}

function classifyWords(words, index) {
  const word = words[index];
  if (word.isDamaged) return { token: { type: 'gap' } };

  if (isYearWithThousands(word)) return { token: { type: 'other' } };
  if (isAbbreviatedDayWord(words, index)) return { token: DAY_WORD };
  if (isAbbreviatedEveWord(words, index)) return { token: EVE_WORD };

  const phrase = lookUpPhrase(words, index);
  if (isName(phrase, words[index - 1])) return { token: { type: 'other' } };

  const numeral = readNumeral(word);
  if (isSixthOfMonth(words, index)) return numeral;
  // Many abbreviations are numerals too: ל״ח is 38 before it is "of the month", and ת״ב לפ״ק is 402.
  const isNumeralLikelier =
    numeral?.prefix === '' &&
    ((phrase?.prefix && word.key.length <= 2) || ERA_KEYS.includes(words[index + 1]?.key));
  return (
    findWordAcrossLines(words, index) ??
    (isNumeralLikelier ? numeral : phrase) ??
    numeral ?? { token: { type: 'other' } }
  );
}

/** מנחם, ניסן and פסח are names after a title or a word of kinship. */
function isName(phrase, previousWord) {
  const isNameLike = ['month', 'festival'].includes(phrase?.token.type) && phrase.prefix === '';
  return isNameLike && NAME_MARKER_KEYS.includes(previousWord?.key);
}

/** Such a year may share its letters with an abbreviation: ה׳ר״ח is 5208. */
function isYearWithThousands({ key, hasThousandsPrefix }) {
  return hasThousandsPrefix && key.startsWith('ה') && isStandardNumeral(key.slice(1));
}

/** י׳ before a weekday abbreviates יום; elsewhere it is 10. */
function isAbbreviatedDayWord(words, index) {
  if (!/^[בל]?י$/.test(words[index].key) || !words[index + 1]) return false;
  const precedesMonth = getPhraseType(words, index + 2) === 'month';
  const isWeekdayLetter =
    /^[א-ו]$/.test(words[index + 1].key) && words[index].isMarked && !precedesMonth;
  return isWeekdayLetter || getPhraseType(words, index + 1) === 'weekday';
}

/** ע׳ before a festival, a new moon or the Sabbath abbreviates ערב; elsewhere it is 70. */
function isAbbreviatedEveWord(words, index) {
  if (!/^ב?ע$/.test(words[index].key) || PRECEDES_SEVENTY.test(words[index - 1]?.key)) return false;
  const skipsDayWord = ['יו', 'יומ'].includes(words[index + 1]?.key);
  const nextType = getPhraseType(words, index + (skipsDayWord ? 2 : 1));
  return ['festival', 'newMoon', 'weekday'].includes(nextType);
}

/** בו׳ before a month is "on the 6th", not בו, "in it". */
function isSixthOfMonth(words, index) {
  const { key, isMarked } = words[index];
  if (key !== 'בו' || !isMarked || !words[index + 1]) return false;
  const nextToken = lookUpPhrase(words, index + 1)?.token;
  return nextToken?.type === 'month' || Boolean(nextToken?.flags?.followsMonthWord);
}

function getPhraseType(words, index) {
  return words[index] && lookUpPhrase(words, index)?.token.type;
}

/** Masons break words at the end of a line without a hyphen. */
function findWordAcrossLines(words, index) {
  const [word, nextWord] = [words[index], words[index + 1]];
  if (!nextWord || nextWord.lineIndex === word.lineIndex || word.isMarked) return null;

  const key = word.key + nextWord.key;
  const phrase = key.length >= 4 && lookUpPhrase([{ ...nextWord, key }], 0);
  const isBroken = phrase && !lookUpPhrase([word], 0) && !lookUpPhrase([nextWord], 0);
  return isBroken ? { ...phrase, wordCount: 2 } : null;
}

function readNumeral({ key, isAcronym }) {
  const [, prefix, reversedLetters] = (isAcronym && UNITS_BEFORE_TENS.exec(key)) || [];
  if (reversedLetters) {
    return { token: { type: 'number', value: sumLetters(reversedLetters) }, prefix };
  }
  if (/^\d{1,4}$/.test(key)) {
    return { token: { type: 'number', value: Number(key), isInDigits: true } };
  }
  const reading = splitPrefixes(key).find(
    (parts) => DAY_PREFIX.test(parts.prefix) && isStandardNumeral(parts.stem),
  );
  if (!reading) return null;
  return { token: { type: 'number', value: sumLetters(reading.stem) }, prefix: reading.prefix };
}
