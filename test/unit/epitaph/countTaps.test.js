import { countTaps } from '../../../scripts/taps/countTaps.js';
import { BUILT_IN_SNIPPETS } from '../../../src/epitaph/builtInSnippets.js';
import { createCompletionIndex } from '../../../src/epitaph/completion.js';

const completionIndex = createCompletionIndex(BUILT_IN_SNIPPETS, 'hebrew');

test.each([
  ['letters and a line break', ['אב', 'ג'], 4],
  ['a bracket pair', ['א[ב]ג'], 5],
  ['a lost passage', ['[...]'], 1],
  ['a point with its tab', ['ב\u05BC'], 3],
  ['a character of the system keyboard', ['א7'], 4],
])('counts %s', (title, lines, expected) => {
  expect(countTaps(lines, { completionIndex, visibleCompletionCount: 0 })).toBe(expected);
});

test('counts one tap for a visible completion', () => {
  expect(countTaps(['פ״נ'], { completionIndex, visibleCompletionCount: 3 })).toBe(1);
});
