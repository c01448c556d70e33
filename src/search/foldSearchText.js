// Letters that NFKD leaves distinct from the letters people type in their place.
// prettier-ignore
const LETTER_EQUIVALENTS = {
  ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ', װ: 'וו', ױ: 'וי', ײ: 'יי',
  ѣ: 'е', і: 'и', ѳ: 'ф', ѵ: 'и', ъ: '', ґ: 'г', є: 'е',
  ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', þ: 'th', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ',
};

const LETTERS_WITH_EQUIVALENTS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join('')}]`, 'g');

// \p{Lm} is excluded because it contains apostrophes such as U+02BC.
const IGNORED_CHARACTERS = /[^\p{Ll}\p{Lo}\p{N}]+/gu;

/**
 * Returns the form that both the search index and the query use: lower-case base letters and
 * digits. White space is removed too, because words and acronyms are split by spaces and line ends.
 */
export function foldSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(LETTERS_WITH_EQUIVALENTS, (letter) => LETTER_EQUIVALENTS[letter]);
}
