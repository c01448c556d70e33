import { findUnmatchedBracket, tokenizeSigla } from '../../../src/epitaph/sigla.js';

test('reads a lost passage as one sign', () => {
  expect(tokenizeSigla(['a[...]'])).toEqual([
    [
      { type: 'text', text: 'a' },
      { type: 'sign', siglum: 'lost', text: '[...]' },
    ],
  ]);
});

test.each([
  ['nested pairs', ['[a(b)]']],
  ['a pair across lines', ['a[b', 'c]d']],
  ['signs', ['[...] a(?) b(!) [\u2026]']],
])('finds no unmatched bracket in %s', (title, lines) => {
  expect(findUnmatchedBracket(lines)).toBeNull();
});

test.each([
  ['an unclosed bracket', ['a', '[b'], { lineIndex: 1, type: 'open', siglum: 'restored' }],
  ['an unopened bracket', ['a}'], { lineIndex: 0, type: 'close', siglum: 'superfluous' }],
  ['an overlapping pair', ['[a(b]c)'], { lineIndex: 0, type: 'open', siglum: 'expanded' }],
])('finds %s', (title, lines, expected) => {
  expect(findUnmatchedBracket(lines)).toMatchObject(expected);
});
