import { applyKey } from '../../../src/epitaph/applyKey.js';
import { BUILT_IN_SNIPPETS } from '../../../src/epitaph/builtInSnippets.js';
import { createCompletionIndex, findCompletions } from '../../../src/epitaph/completion.js';
import { changeLineText } from '../../../src/epitaph/lineEditing.js';
import { ENTER_KEY, SPACE_KEY } from '../../../src/epitaph/toolbarKeys.js';
import { SNIPPET_DEFAULTS } from '../../../src/models/entities.js';
import { formatBuffer, parseBuffer } from './bufferNotation.js';

function findKeys(notation, { script = 'hebrew', userSnippets = [] } = {}) {
  const index = createCompletionIndex([...BUILT_IN_SNIPPETS, ...userSnippets], script);
  return findCompletions(parseBuffer(notation), index);
}

const findTexts = (...args) => findKeys(...args).map((key) => key.text);

function acceptBestCompletion(notation, ...laterKeys) {
  const keys = [findKeys(notation)[0], ...laterKeys];
  return formatBuffer(keys.reduce((buffer, key) => applyKey(buffer, key), parseBuffer(notation)));
}

test('an empty first line offers the opening formulas', () => {
  expect(findTexts('‸').slice(0, 2)).toEqual(['פ״נ', 'פ״ט']);
});

test.each([
  ['the first letters', 'אבג\nתנ‸', 'תנצב״ה'],
  ['letters without the gershayim', 'אבג\nלפק‸', 'לפ״ק'],
  ['a typewriter quote for the gershayim', 'אבג\nלפ"‸', 'לפ״ק'],
  ['letters after an opening bracket', 'אבג\n[תנ‸]', 'תנצב״ה'],
  ['the first word of a phrase', 'אבג\nבשיבה ט‸', 'בשיבה טובה'],
  ['an empty line after the year', 'תרנ״ב לפ״ק\n‸', 'תנצב״ה'],
  ['the word after a death verb', 'נפטר ‸', 'ביום'],
])('ranks first the completion for %s', (title, notation, expected) => {
  expect(findTexts(notation)[0]).toBe(expected);
});

test.each([
  ['inside a word', 'תנ‸א'],
  ['over a selection', '«תנ»'],
  ['over a typed point', 'ת\u05BCנ‸'],
  ['over a bracket inside the word', 'ת[נ‸]'],
  ['for a finished snippet', 'תנצב״ה‸'],
])('offers nothing %s', (title, notation) => {
  expect(findTexts(notation)).toEqual([]);
});

test("a user's snippet comes before the built-in ones", () => {
  const userSnippets = [{ ...SNIPPET_DEFAULTS, id: 'own', text: 'תושב בראד' }];
  expect(findTexts('לפ״ק\nת‸', { userSnippets })[0]).toBe('תושב בראד');
});

test('typed capitals give a completion in capitals', () => {
  expect(findTexts('HI‸', { script: 'latin' })[0]).toBe('HIER RUHT');
});

test('a completion replaces the typed letters and adds a space', () => {
  expect(acceptBestCompletion('אבג ונק‸')).toBe('אבג ונקבר ‸');
});

test('a closing formula gets no space', () => {
  expect(acceptBestCompletion('אבג תנ‸')).toBe('אבג תנצב״ה‸');
});

test('a completion inside brackets gets no space', () => {
  expect(acceptBestCompletion('אבג [ונק‸]')).toBe('אבג [ונקבר‸]');
});

test('a new line takes back the added space', () => {
  expect(acceptBestCompletion('אבג ונק‸', ENTER_KEY)).toBe('אבג ונקבר\n‸');
});

test('the space key does not double the added space', () => {
  expect(acceptBestCompletion('אבג ונק‸', SPACE_KEY)).toBe('אבג ונקבר ‸');
});

test('a space from the system keyboard does not double the added space', () => {
  const buffer = applyKey(parseBuffer('אבג ונק‸'), findKeys('אבג ונק‸')[0]);
  expect(formatBuffer(changeLineText(buffer, 'אבג ונקבר  '))).toBe('אבג ונקבר ‸');
});
