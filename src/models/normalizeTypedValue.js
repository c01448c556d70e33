// Arabic-Indic, Persian and full-width digits. Each block starts at a multiple of 16.
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const DASHES = /[\u2010-\u2015\u2212\u05BE]/g;
const SINGLE_QUOTES = /[′’‘´`׳]/g;
const DOUBLE_QUOTES = /''|[″”“״]/g;

/** Returns a typed or pasted value in lower case, with ASCII digits, dashes, quotes and spaces. */
export function normalizeTypedValue(text) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(NON_ASCII_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(DASHES, '-')
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Converts digits with a decimal point or a decimal comma to a number. */
export function parseDecimal(digits) {
  return Number(digits.replace(',', '.'));
}
