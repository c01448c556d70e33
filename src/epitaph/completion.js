import { foldSearchText } from '../search/foldSearchText.js';
import { getSnippetRank } from './builtInSnippets.js';
import { replaceLine, splitAtSelection } from './lineEditing.js';
import { SNIPPET_CATEGORIES } from './snippetCategories.js';

const MAX_COMPLETION_COUNT = 6;
const MAX_PREFIX_WORD_COUNT = 4;
const CONTEXT_WORD_COUNT = 3;

// A snippet's weight is 1 / (rank + RANK_OFFSET), as word frequencies fall with their rank.
const RANK_OFFSET = 10;
const EXPECTED_CATEGORY_FACTOR = 5;
const USER_SNIPPET_FACTOR = 100;
const STARTED_PHRASE_FACTOR = 50;
const REPEAT_FACTOR = 0.3;

// A word starts after white space, and after the brackets that open there.
const WORD_STARTS = /(?:^|\s)[[({\u27E8]*(?=\S)/g;
const LETTERS_ONLY = /^[\p{L} ]+$/u;
const WORD_CHARACTER_AT_START = /^[\p{L}\p{M}\p{N}]/u;

function toLiteralKey(text) {
  return text.toLowerCase().replace(/['’]/g, '׳').replace(/["“”]/g, '״');
}

/** Prepares the `snippets` of `script` for `findCompletions`. */
export function createCompletionIndex(snippets, script) {
  const entries = snippets
    .filter((snippet) => snippet.script === script)
    .map((snippet) => ({
      snippet,
      literalKey: toLiteralKey(snippet.text),
      foldedKey: foldSearchText(snippet.text),
      weight: (snippet.builtIn ? 1 : USER_SNIPPET_FACTOR) / (getSnippetRank(snippet) + RANK_OFFSET),
    }));
  const categoriesByWord = new Map(
    entries.map(({ literalKey, snippet }) => [literalKey.split(' ').at(-1), snippet.category]),
  );
  return { entries, categoriesByWord };
}

/** Returns the categories that tend to follow the last snippet among the last words of `text`. */
function getExpectedCategories(text, { categoriesByWord }) {
  if (text.trim() === '') return ['opening'];
  const category = toLiteralKey(text.trim())
    .split(/\s+/)
    .slice(-CONTEXT_WORD_COUNT)
    .map((word) => categoriesByWord.get(word))
    .findLast(Boolean);
  return SNIPPET_CATEGORIES[category]?.next ?? [];
}

/** Returns the endings of `before` that start at a word, longest first; '' between words. */
function listPrefixes(before) {
  const prefixes = [...before.matchAll(WORD_STARTS)]
    .slice(-MAX_PREFIX_WORD_COUNT)
    .map((match) => before.slice(match.index + match[0].length));
  return before === '' || before.endsWith(' ') ? [...prefixes, ''] : prefixes;
}

function filterByPrefix(entries, prefix) {
  const literalPrefix = toLiteralKey(prefix);
  // Only a plain word is folded, because a completion would drop typed points and brackets.
  const foldedPrefix = LETTERS_ONLY.test(prefix) && !prefix.includes(' ') && foldSearchText(prefix);
  return entries.filter(
    ({ literalKey, foldedKey }) =>
      literalKey.startsWith(literalPrefix) || (foldedPrefix && foldedKey.startsWith(foldedPrefix)),
  );
}

/** Many stones are carved in capitals, so the typed case wins over the snippet's. */
function matchTypedCase(text, prefix) {
  if (/^\p{Lu}{2}/u.test(prefix)) return text.toUpperCase();
  return /^\p{Lu}/u.test(prefix) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

/** Returns the key that inserts `snippet` in place of `prefix`, the text before the selection. */
export function createSnippetKey(snippet, prefix = '') {
  return {
    type: 'completion',
    text: matchTypedCase(snippet.text, prefix),
    name: snippet.meaning || snippet.label,
    prefixLength: prefix.length,
    addsSpace: !SNIPPET_CATEGORIES[snippet.category]?.endsLine,
  };
}

/**
 * Returns the keys of the snippets that continue the text before the caret, best first: by the
 * chance that the snippet is meant, times the taps that it saves.
 */
export function findCompletions(buffer, index) {
  const { before, selected, after } = splitAtSelection(buffer);
  if (selected !== '' || WORD_CHARACTER_AT_START.test(after)) return [];
  const precedingText = [...buffer.lines.slice(0, buffer.selection.lineIndex), before].join(' ');
  const candidates = new Map();

  for (const prefix of listPrefixes(before)) {
    const context = precedingText.slice(0, precedingText.length - prefix.length);
    const expectedCategories = getExpectedCategories(context, index);
    for (const { snippet, weight } of filterByPrefix(index.entries, prefix)) {
      const key = createSnippetKey(snippet, prefix);
      const isExpected = expectedCategories.includes(snippet.category);
      if (key.text === prefix || candidates.has(key.text) || (prefix === '' && !isExpected)) {
        continue;
      }
      const savedTapCount = key.text.length - prefix.length + Number(key.addsSpace) - 1;
      const score =
        weight *
        Math.sqrt(Math.max(savedTapCount, 0.1)) *
        (isExpected ? EXPECTED_CATEGORY_FACTOR : 1) *
        (prefix.includes(' ') ? STARTED_PHRASE_FACTOR : 1) *
        (context.includes(`${snippet.text} `) ? REPEAT_FACTOR : 1);
      candidates.set(key.text, { key, score });
    }
  }

  return [...candidates.values()]
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_COMPLETION_COUNT)
    .map(({ key }) => key);
}

/** At the end of a line a space follows the snippet, unless its category ends lines. */
export function applyCompletion(buffer, { text, prefixLength, addsSpace }) {
  const { before, after } = splitAtSelection(buffer);
  const completedText = before.slice(0, before.length - prefixLength) + text;
  if (!addsSpace || after !== '') return replaceLine(buffer, completedText, after);
  const { lines, selection } = replaceLine(buffer, `${completedText} `, '');
  return { lines, selection: { ...selection, isAfterAddedSpace: true } };
}
