// iOS truncates bound SQLite text at U+0000, and bidi controls belong to the display alone.
// Tab and line feed are kept.
const UNSTORABLE_CHARACTERS =
  /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF\uFFFE\uFFFF]/g;

export function removeControlCharacters(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Returns the stored form of `text`: well-formed NFC without control characters. */
export function normalizeText(text) {
  return removeControlCharacters(text).toWellFormed().normalize('NFC');
}
