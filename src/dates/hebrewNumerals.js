export const GERESH = '׳';
const GERSHAYIM = '״';

// prettier-ignore
export const LETTER_VALUES = {
  א: 1, ב: 2, ג: 3, ד: 4, ה: 5, ו: 6, ז: 7, ח: 8, ט: 9,
  י: 10, כ: 20, ל: 30, מ: 40, נ: 50, ס: 60, ע: 70, פ: 80, צ: 90,
  ק: 100, ר: 200, ש: 300, ת: 400,
};

const LETTERS_BY_DESCENDING_VALUE = Object.keys(LETTER_VALUES).reverse();
const ORDINARY_FORMS = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };
const STANDARD_NUMERAL = /^(?:ת{0,2}[קרש]?)(?:ט[וז]|[יכלמנסעפצ]?[א-ט]?)$/;

/** In dates, final letters keep the values of their ordinary forms. */
export function foldFinalLetters(text) {
  return text.replace(/[ךםןףץ]/g, (letter) => ORDINARY_FORMS[letter]);
}

/** Adds up the Hebrew letters of `text` and ignores every other character. */
export function sumLetters(text) {
  return [...foldFinalLetters(text)].reduce((sum, letter) => sum + (LETTER_VALUES[letter] ?? 0), 0);
}

/** Tests for hundreds, tens and units in that order. `letters` has no marks or final forms. */
export function isStandardNumeral(letters) {
  return letters !== '' && STANDARD_NUMERAL.test(letters);
}

export function sortLettersByValue(letters) {
  return [...letters].sort((first, second) => sumLetters(second) - sumLetters(first)).join('');
}

/** Adds a geresh after a single letter, or gershayim before the last of several. */
function addNumeralMark(letters) {
  if (letters.length <= 1) return letters && letters + GERESH;
  return letters.slice(0, -1) + GERSHAYIM + letters.slice(-1);
}

/** Writes an integer from 1 to 999: 652 is תרנ״ב. */
export function formatHebrewNumeral(value) {
  let letters = '';
  let remainder = value;
  for (const letter of LETTERS_BY_DESCENDING_VALUE) {
    const count = Math.floor(remainder / LETTER_VALUES[letter]);
    letters += letter.repeat(count);
    remainder -= count * LETTER_VALUES[letter];
  }
  // 15 and 16 are written 9+6 and 9+7.
  return addNumeralMark(letters.replace(/יה$/, 'טו').replace(/יו$/, 'טז'));
}
