import { foldFinalLetters, sumLetters } from '../hebrewNumerals.js';

const WORD = /[^\s,;:׃־–—\-/\\·•=]+/g;
// A space may be replaced by a dot, as in כ.ג.אייר.תרנב, or left out after a numeral, as in כ״גאייר.
const HIDDEN_WORD_BOUNDARY = /(?<=[\p{L}\d]\.)(?=\p{L}{2}|\d{4})|(?<=[״"][א-ת])(?=[א-ת]{3}|לפ)/u;

// Bounds the work per word, so that reading time is linear in the length of the text.
const MAX_WORD_LENGTH = 80;

const SURPLUS_LETTERS = /\{[^{}]*\}/g;
// A question mark after a letter is a doubt; beside the gershayim alone, it stands for a letter.
const LOST_LETTERS = /…|\.\.|[[״"]\.|^\.\p{L}|^\.[״"]|_|\[\]|[״"]\?$|^\?[״"]/u;
// [---] and [ ] mark a gap as [...] does, but their characters would end the word.
const BLANK_GAP = /(?<=\[)[\s\-–—]{1,20}(?=\])/g;
const DOUBT_MARKS = /[?\u0323]/;
const DOTTED_LETTERS = /[א-ת](?=\p{M}{0,4}[\u05C4\u0597\u0307])/gu;
const NUMERAL_MARKS = /[׳״'"`´‘’“”„′″\u05C4\u0597\u0307]|[א-ת]\.[א-ת]|^[א-ת]\./;
const GERSHAYIM_MARKS = /[״"“”„″]|''|׳׳/;
const THOUSANDS_PREFIX = /^[בו]?([דה])[׳'’`´′]\p{L}/u;
const ORDINAL_ENDING = /^(\d+)(?:st|nd|rd|th|ten|טנ)$/;

/** Returns the letters and digits of `text` in the form that vocabulary keys have. */
export function toWordKey(text) {
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{Ll}\p{Lo}\d]/gu, '');
  return foldFinalLetters(letters).replace(ORDINAL_ENDING, '$1');
}

/** Splits `lines` into words, each with its position and with what its marks and sigla say. */
export function splitWords(lines) {
  const words = [];
  let isInsideBrackets = false;

  lines.forEach((line, lineIndex) => {
    const lineWithDottedGaps = line.replace(BLANK_GAP, (gap) => '.'.repeat(gap.length));
    for (const match of lineWithDottedGaps.matchAll(WORD)) {
      let start = match.index;
      for (const text of match[0].split(HIDDEN_WORD_BOUNDARY)) {
        const isRestored = isInsideBrackets || text.includes('[');
        if (/[[\]]/.test(text)) isInsideBrackets = text.lastIndexOf('[') > text.lastIndexOf(']');

        const word = describeWord(text.slice(0, MAX_WORD_LENGTH));
        const end = start + text.length;
        if (word.key !== '' || word.isDamaged) {
          words.push(Object.assign(word, { isRestored, lineIndex, start, end }));
        }
        start = end;
      }
    }
  });
  return words;
}

function describeWord(text) {
  const carvedText = text.normalize('NFKD').replace(SURPLUS_LETTERS, '');
  const plainText = carvedText.replace(/[[\]()⟨⟩<>|\p{Cf}]/gu, '');
  const dottedLetters = (plainText.match(DOTTED_LETTERS) ?? []).join('');
  const hasGershayim = GERSHAYIM_MARKS.test(plainText);
  return {
    key: toWordKey(plainText),
    isMarked: NUMERAL_MARKS.test(text) || NUMERAL_MARKS.test(plainText),
    hasGershayim,
    endsWithGershayim: /[״"”“]$/.test(plainText),
    isAcronym: hasGershayim || dottedLetters !== '',
    hasThousandsPrefix: THOUSANDS_PREFIX.test(plainText),
    isDamaged: LOST_LETTERS.test(carvedText),
    isDoubtful: DOUBT_MARKS.test(carvedText),
    dottedLetterSum: sumLetters(dottedLetters),
  };
}
