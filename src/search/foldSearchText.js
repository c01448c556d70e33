// Letters that NFKD leaves distinct from the letters people type in their place.
// prettier-ignore
const LETTER_EQUIVALENTS = {
  ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ', װ: 'וו', ױ: 'וי', ײ: 'יי',
  ѣ: 'е', і: 'и', ѳ: 'ф', ѵ: 'и', ъ: '', ґ: 'г', є: 'е', ѡ: 'о', ѧ: 'я', ѹ: 'у', ꙋ: 'у',
  ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', þ: 'th', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ',
};

const LETTERS_WITH_EQUIVALENTS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join('')}]`, 'g');

// \p{Lm} is excluded because it contains apostrophes such as U+02BC.
const IGNORED_CHARACTERS = /[^\p{Ll}\p{Lo}\p{N}]+/gu;

// Points, sigla and abbreviation marks stand inside a word, as does a hyphen at the end of a line.
const WORD_INTERNAL_CHARACTERS = /[\p{M}\p{Cf}\p{Lm}\p{Ps}\p{Pe}'"‘’“”׳״|]+|[-־=¬] *\n(?=\p{L})/gu;
const WORDS = /[\p{Ll}\p{Lo}]+|\p{N}+/gu;

function foldLetters(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LETTERS_WITH_EQUIVALENTS, (letter) => LETTER_EQUIVALENTS[letter]);
}

/**
 * Returns the form that both the search index and the query use: lower-case base letters and
 * digits. White space is removed too, because words and acronyms are split by spaces and line ends.
 */
export function foldSearchText(text) {
  return foldLetters(text).replace(IGNORED_CHARACTERS, '');
}

/** Returns `foldSearchText(text)` split into words, each a run of letters or a run of digits. */
export function foldSearchWords(text) {
  return foldLetters(text).replace(WORD_INTERNAL_CHARACTERS, '').match(WORDS) ?? [];
}
