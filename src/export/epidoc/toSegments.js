// A segment is `{ text, wrappers }` or, for an empty element, `{ xml, wrappers }`. `wrappers` lists
// the elements around it, outermost first, as `{ name, attributes }`. Neighbouring segments that
// share a wrapper object share its element.
import { DAMAGED_MARK, LIGATURE_TIE, tokenizeSigla } from '../../epitaph/sigla.js';

const BRACKET_WRAPPERS = {
  restored: { name: 'supplied', attributes: ' reason="lost"' },
  omitted: { name: 'supplied', attributes: ' reason="omitted"' },
  superfluous: { name: 'surplus' },
  expanded: { name: 'ex' },
};

const UNCLEAR_WRAPPER = { name: 'unclear' };

const SIGN_XML = {
  lost: '<gap reason="lost" extent="unknown" unit="character"/>',
  doubtful: '<note>?</note>',
  error: '<note>!</note>',
  lineBreak: '<lb/>',
};

const GAP_IN_RESTORATION = /(\s*(?:\.{3,}|…|-{3,})\s*)/;
const LOST_LETTERS = /^\.{1,2}$/;
// A letter with its marks, or several that ties join.
const LETTER_OR_LIGATURE = new RegExp(
  `(?:\\p{L}\\p{M}*?${LIGATURE_TIE}\\p{M}*(?=\\p{L}))*\\P{M}\\p{M}*|\\p{M}+`,
  'gu',
);
const LETTER_WITH_MARKS = /\P{M}\p{M}*|\p{M}+/gu;

export const isExpansion = (wrapper) => wrapper.name === 'ex';

// EpiDoc allows no element in <ex>, and no gap in <supplied>.
function createElementSegment(xml, wrappers) {
  const isGap = xml.startsWith('<gap');
  return {
    xml,
    wrappers: wrappers.filter(({ name }) => name !== 'ex' && !(isGap && name === 'supplied')),
  };
}

function toLetterSegment(letter, wrappers) {
  const isDamaged = letter.indexOf(DAMAGED_MARK) > 0;
  return {
    text: (isDamaged ? letter.replace(DAMAGED_MARK, '') : letter).normalize('NFC'),
    wrappers: isDamaged ? [...wrappers, UNCLEAR_WRAPPER] : wrappers,
  };
}

function splitMarkedLetters(text, wrappers) {
  const decomposedText = text.normalize('NFD');
  const hasMarks = decomposedText.includes(DAMAGED_MARK) || decomposedText.includes(LIGATURE_TIE);
  if (!hasMarks || wrappers.some(isExpansion)) return [{ text, wrappers }];
  return decomposedText.match(LETTER_OR_LIGATURE).flatMap((unit) => {
    const letters = unit.match(LETTER_WITH_MARKS);
    if (letters.length === 1) return toLetterSegment(unit, wrappers);
    const ligatureWrappers = [...wrappers, { name: 'hi', attributes: ' rend="ligature"' }];
    return letters.map((letter, index) => {
      const isLast = index === letters.length - 1;
      return toLetterSegment(isLast ? letter : letter.replace(LIGATURE_TIE, ''), ligatureWrappers);
    });
  });
}

// Editions write "[son of ...]" for a restoration that runs into a gap.
function splitRestoredText(text, wrappers) {
  return text.split(GAP_IN_RESTORATION).flatMap((part, index) => {
    if (index % 2 === 0) return part === '' ? [] : splitMarkedLetters(part, wrappers);
    const gap = createElementSegment(SIGN_XML.lost, wrappers);
    const [spaceBefore, spaceAfter] = part.split(/\S+/);
    const toSpace = (space) => (space === '' ? [] : [{ text: space, wrappers: gap.wrappers }]);
    return [...toSpace(spaceBefore), gap, ...toSpace(spaceAfter)];
  });
}

function convertText(tokens, index, wrappers) {
  const { text } = tokens[index];
  if (wrappers.at(-1)?.siglum !== 'restored') return splitMarkedLetters(text, wrappers);
  const fillsBrackets = tokens[index - 1]?.type === 'open' && tokens[index + 1]?.type === 'close';
  if (fillsBrackets && LOST_LETTERS.test(text)) {
    const xml = `<gap reason="lost" quantity="${text.length}" unit="character"/>`;
    return [createElementSegment(xml, wrappers)];
  }
  return splitRestoredText(text, wrappers);
}

const isEmptyPair = (openToken, closeToken) =>
  openToken?.type === 'open' &&
  closeToken?.type === 'close' &&
  openToken.siglum === closeToken.siglum;

/**
 * Returns `{ segments, unmatchedBrackets }` for each of a block's `lines`. A bracket without a
 * partner and an empty pair stay as text.
 */
export function toSegments(lines) {
  let wrappers = [];

  function convertToken(token, index, tokens) {
    if (token.type === 'text') return convertText(tokens, index, wrappers);
    if (token.type === 'sign') return createElementSegment(SIGN_XML[token.siglum], wrappers);
    const isEmpty = isEmptyPair(token, tokens[index + 1]) || isEmptyPair(tokens[index - 1], token);
    if (!token.isMatched || isEmpty) return { text: token.text, wrappers };
    wrappers =
      token.type === 'open'
        ? [...wrappers, { ...BRACKET_WRAPPERS[token.siglum], siglum: token.siglum }]
        : wrappers.slice(0, -1);
    return [];
  }

  return tokenizeSigla(lines).map((tokens) => ({
    segments: tokens.flatMap(convertToken),
    unmatchedBrackets: tokens.filter((token) => token.isMatched === false).map(({ text }) => text),
  }));
}
