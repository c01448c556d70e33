import { BUILT_IN_SNIPPETS } from '../../../src/epitaph/builtInSnippets.js';
import {
  findAlteredBuiltIns,
  groupSnippets,
  listScriptSnippets,
  parseSnippetText,
  searchSnippets,
} from '../../../src/epitaph/snippetLists.js';

const getTexts = (snippets) => snippets.map((snippet) => snippet.text);

test('no two built-in snippets share an id', () => {
  const ids = BUILT_IN_SNIPPETS.map((snippet) => snippet.id);
  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

test('the common group is by frequency, whatever the stored order', () => {
  const [common] = groupSnippets(listScriptSnippets([...BUILT_IN_SNIPPETS].reverse(), 'hebrew'));
  expect(getTexts(common.snippets).slice(0, 5)).toEqual(['תנצב״ה', 'לפ״ק', 'פ״נ', 'כ׳', 'פ״ט']);
});

test.each([
  ['meaning', 'WIDOWED', ['verw.']],
  ['text without its marks', 'זצל', ['זצ״ל']],
  ['sign', '†', ['†']],
])('searches by %s', (title, query, expected) => {
  expect(getTexts(searchSnippets(BUILT_IN_SNIPPETS, query))).toEqual(expected);
});

test.each([
  [' Hier\n schläft ', { value: 'Hier schläft' }],
  [' \u200F', { error: 'Enter the text to insert' }],
  ['geb. ', { error: 'This snippet already exists' }],
  ['a'.repeat(201), { error: 'Use at most 200 characters' }],
])('parses snippet text %#', (text, expected) => {
  expect(parseSnippetText({ id: '', text, script: 'latin' }, BUILT_IN_SNIPPETS)).toEqual(expected);
});

test('tells deleted built-in snippets from edited ones', () => {
  const [, second, ...others] = BUILT_IN_SNIPPETS;
  const { deleted, edited } = findAlteredBuiltIns([{ ...second, meaning: 'changed' }, ...others]);
  expect([getTexts(deleted), getTexts(edited)]).toEqual([['תנצב״ה'], ['לפ״ק']]);
});
