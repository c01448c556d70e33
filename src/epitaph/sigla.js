// The editorial marks of the Leiden conventions. Brackets are stored in logical order, opening
// first, also in right-to-left text.

/** Pairs that enclose text. A pair may span lines. */
export const BRACKETS = {
  restored: { open: '[', close: ']' },
  expanded: { open: '(', close: ')' },
  omitted: { open: '\u27E8', close: '\u27E9' },
  superfluous: { open: '{', close: '}' },
};

/** Marks that stand alone. */
export const SIGNS = { lost: '[...]', doubtful: '(?)', error: '(!)', lineBreak: '|' };

// NFC composes DAMAGED_MARK into many Latin letters, so search for it in NFD text.
export const DAMAGED_MARK = '\u0323';
export const LIGATURE_TIE = '\u0361';

const TOKENS_BY_TEXT = new Map([
  ...Object.entries(SIGNS).map(([siglum, text]) => [text, { type: 'sign', siglum }]),
  // System keyboards turn three dots into U+2026.
  ['[\u2026]', { type: 'sign', siglum: 'lost' }],
  ...Object.entries(BRACKETS).flatMap(([siglum, { open, close }]) => [
    [open, { type: 'open', siglum, isMatched: false }],
    [close, { type: 'close', siglum, isMatched: false }],
  ]),
]);

// The signs come first in the alternation, so "[...]" is not read as a bracket pair.
const SIGLUM_PATTERN = new RegExp(
  `(${[...TOKENS_BY_TEXT.keys()].map((text) => text.replace(/[[\](){}.?|]/g, '\\$&')).join('|')})`,
);

function tokenizeLine(line) {
  return line
    .split(SIGLUM_PATTERN)
    .filter((text) => text !== '')
    .map((text) => ({ text, ...(TOKENS_BY_TEXT.get(text) ?? { type: 'text' }) }));
}

function markMatchedBrackets(tokens) {
  const openTokens = [];
  for (const token of tokens) {
    if (token.type === 'open') openTokens.push(token);
    if (token.type !== 'close') continue;
    const openIndex = openTokens.findLastIndex(({ siglum }) => siglum === token.siglum);
    if (openIndex === -1) continue;
    // Brackets opened after the partner would overlap this pair, so they stay unmatched.
    const [partner] = openTokens.splice(openIndex);
    partner.isMatched = true;
    token.isMatched = true;
  }
}

/**
 * Returns one token list for each of a block's `lines`; the `text` of its tokens adds up to the
 * line. `type` is 'text', 'sign' (`siglum` is a key of SIGNS), 'open' or 'close' (`siglum` is a key
 * of BRACKETS). Brackets with `isMatched` nest properly across the block.
 */
export function tokenizeSigla(lines) {
  const tokenLists = lines.map(tokenizeLine);
  markMatchedBrackets(tokenLists.flat());
  return tokenLists;
}

/** Returns the first bracket token without a partner, with its `lineIndex`, or null. */
export function findUnmatchedBracket(lines) {
  for (const [lineIndex, tokens] of tokenizeSigla(lines).entries()) {
    const token = tokens.find(({ isMatched }) => isMatched === false);
    if (token) return { ...token, lineIndex };
  }
  return null;
}
