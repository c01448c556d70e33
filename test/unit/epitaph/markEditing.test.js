import { applyBrackets, attachMark } from '../../../src/epitaph/markEditing.js';
import { DAMAGED_MARK, LIGATURE_TIE } from '../../../src/epitaph/sigla.js';
import { runOperation } from './bufferNotation.js';

const QAMATS = '\u05B8';

test.each([
  ['inserts a pair around the caret', 'a‸', 'restored', 'a[‸]'],
  ['wraps the selection', 'a«bc»d', 'expanded', 'a(bc)‸d'],
  ['stores the opening bracket first in Hebrew', '«אב»', 'omitted', '\u27E8אב\u27E9‸'],
  ['leaves its own pair', '[a‸]', 'restored', '[a]‸'],
  ['nests inside another pair', '[a‸]', 'expanded', '[a(‸)]'],
])('applyBrackets %s', (title, before, siglum, expected) => {
  expect(runOperation(applyBrackets, before, siglum)).toBe(expected);
});

test.each([
  ['marks the letter before the caret', 'אב‸ג', QAMATS, 'אב\u05B8‸ג'],
  ['adds to the marks of a letter', 'ב\u05BC‸', QAMATS, 'ב\u05BC\u05B8‸'],
  ['does not repeat a mark', 'ב\u05B8‸', QAMATS, 'ב\u05B8‸'],
  ['does not repeat a precomposed mark', '\u1E0D‸', DAMAGED_MARK, '\u1E0D‸'],
  ['marks each selected letter', 'x«a b»y', DAMAGED_MARK, 'xa\u0323 b\u0323‸y'],
  ['marks a digit as damaged', '188‸', DAMAGED_MARK, '188\u0323‸'],
  ['ties two selected letters once', '«ae»', LIGATURE_TIE, 'a\u0361e‸'],
  ['ties the letters around the caret', 'a‸e', LIGATURE_TIE, 'a\u0361‸e'],
])('attachMark %s', (title, before, mark, expected) => {
  expect(runOperation(attachMark, before, mark)).toBe(expected);
});

test.each([
  ['the start of a line', 'א\n‸ב'],
  ['a space', 'א ‸'],
  ['a bracket', '[א]‸'],
  ['a geresh', 'ר׳‸'],
  ['a digit', '1‸'],
])('attachMark refuses a point after %s', (title, before) => {
  expect(runOperation(attachMark, before, QAMATS)).toBeNull();
});
