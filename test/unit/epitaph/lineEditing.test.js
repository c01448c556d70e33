import {
  changeLineText,
  deleteBackward,
  deleteLine,
  insertLineAbove,
  insertLineBelow,
  insertText,
  joinWithPreviousLine,
  splitLine,
  startNextLine,
} from '../../../src/epitaph/lineEditing.js';
import { runOperation } from './bufferNotation.js';

test.each([
  ['inserts at the caret', 'a‸c', 'b', 'ab‸c'],
  ['replaces the selection', 'a«xx»c', 'b', 'ab‸c'],
  ['leaves the text unnormalized', 'e‸', '\u0301', 'e\u0301‸'],
])('insertText %s', (title, before, text, expected) => {
  expect(runOperation(insertText, before, text)).toBe(expected);
});

test.each([
  ['follows a letter typed in the middle', 'a‸a', 'aaa', 'aa‸a'],
  ['follows a backspace', 'ab‸c', 'ac', 'a‸c'],
  ['follows a forward delete', 'a‸bc', 'ac', 'a‸c'],
  ['follows a replaced selection', 'a«bc»d', 'axd', 'ax‸d'],
  ['splits pasted lines', 'a‸d\nz', 'ab\ncd', 'ab\nc‸d\nz'],
  ['splits at CR LF once', '‸', 'a\r\nb', 'a\nb‸'],
  ['splits at the separators of word processors', '‸', 'a\vb\u2028c\rd', 'a\nb\nc\nd‸'],
  ['drops pasted bidi controls', '‸', '\u202Bאב\u200F\u202C', 'אב‸'],
  ['keeps the order of typed points', '‸', 'ש\u05C1\u05B8', 'ש\u05C1\u05B8‸'],
])('changeLineText %s', (title, before, text, expected) => {
  expect(runOperation(changeLineText, before, text)).toBe(expected);
});

test.each([
  ['splitLine splits at the caret', splitLine, 'ab‸cd', 'ab\n‸cd'],
  ['splitLine keeps a typed space', splitLine, 'ab ‸', 'ab \n‸'],
  ['startNextLine leaves closing brackets on their line', startNextLine, '[a(b‸)]', '[a(b)]\n‸'],
  ['startNextLine splits before other text', startNextLine, '[a‸]b', '[a\n‸]b'],
  ['joinWithPreviousLine puts the caret at the joint', joinWithPreviousLine, 'ab\nc‸d', 'ab‸cd'],
  ['joinWithPreviousLine leaves the first line', joinWithPreviousLine, 'a‸b\nc', 'a‸b\nc'],
  ['insertLineAbove moves to the new line', insertLineAbove, 'a\nb‸', 'a\n‸\nb'],
  ['insertLineBelow moves to the new line', insertLineBelow, 'a‸\nb', 'a\n‸\nb'],
  ['deleteLine moves to the next line', deleteLine, 'a\n‸b\nc', 'a\nc‸'],
  ['deleteLine on the last line moves up', deleteLine, 'a\nb‸', 'a‸'],
  ['deleteLine empties the only line', deleteLine, 'a‸', '‸'],
])('%s', (title, operation, before, expected) => {
  expect(runOperation(operation, before)).toBe(expected);
});

test.each([
  ['a point before its letter', 'ב\u05BC\u05B8‸', 'ב\u05BC‸'],
  ['the point of a presentation form', '\uFB31‸', 'ב‸'],
  ['a ligature whole', 'א\uFB4F‸', 'א‸'],
  ['both halves of a surrogate pair', 'a\u{10900}‸', 'a‸'],
  ['the selection', 'a«bc»d', 'a‸d'],
  ['an empty bracket pair', 'a[‸]b', 'a‸b'],
  ['only the opening bracket of a filled pair', '[‸a]', '‸a]'],
  ['the line break at the start of a line', 'a\n‸b', 'a‸b'],
  ['nothing at the start of the block', '‸a', '‸a'],
])('deleteBackward removes %s', (title, before, expected) => {
  expect(runOperation(deleteBackward, before)).toBe(expected);
});
