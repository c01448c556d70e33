import { PLACEMENT_LABELS } from '../models/enums.js';
import { foldSearchText, foldSearchWords } from './foldSearchText.js';
import { listPersonNames, listPlotSpellings } from './searchFields.js';
import { countEncodedCharacters, encodeWords } from './searchIndex.js';

// The words of a long line that come before these are left out, so that the match stays in view.
const LEADING_CONTEXT = /^.*\s((?:\S+\s+){3})$/;

/** Returns `{ start, end }` of the whole words of `text` in which a pattern occurs, or null. */
function findMatchRange(text, patterns) {
  const indexedText = encodeWords(foldSearchWords(text));
  const match = new RegExp(patterns.join('|').replaceAll('?', '.'), 'u').exec(indexedText);
  if (!match) return null;

  const foldedStart = countEncodedCharacters(indexedText.slice(0, match.index));
  const foldedEnd = countEncodedCharacters(indexedText.slice(0, match.index + match[0].length));
  let foldedLength = 0;
  let start = null;
  for (const { 0: word, index } of text.matchAll(/\S+/g)) {
    foldedLength += foldSearchText(word).length;
    if (foldedLength > foldedStart) start ??= index;
    if (foldedLength >= foldedEnd) return { start, end: index + word.length };
  }
  return null;
}

/** `formatSource(firstLine, lastLine)` names the text, given the numbers of the matching lines. */
function createExcerpt(text, patterns, formatSource) {
  const range = findMatchRange(text, patterns);
  if (!range) return null;
  const linesBefore = text.slice(0, range.start).split('\n');
  const matchedLines = text.slice(range.start, range.end).split('\n');
  return {
    source: formatSource(linesBefore.length, linesBefore.length + matchedLines.length - 1),
    before: linesBefore.at(-1).replace(LEADING_CONTEXT, '… $1'),
    match: matchedLines.join(' / '),
    after: text.slice(range.end).split('\n')[0],
  };
}

function formatLineNumbers(firstLine, lastLine) {
  return firstLine === lastLine ? `Line ${firstLine}` : `Lines ${firstLine}–${lastLine}`;
}

function findLineExcerpt(epitaphBlocks, patterns) {
  for (const { lines, placement } of epitaphBlocks) {
    const suffix = epitaphBlocks.length > 1 ? `, ${PLACEMENT_LABELS[placement].toLowerCase()}` : '';
    const formatSource = (firstLine, lastLine) => formatLineNumbers(firstLine, lastLine) + suffix;
    const excerpt = createExcerpt(lines.join('\n'), patterns, formatSource);
    if (excerpt) return excerpt;
  }
  return null;
}

function findTranslationExcerpt(epitaphBlocks, patterns) {
  for (const { translation } of epitaphBlocks) {
    const excerpt = createExcerpt(translation, patterns, () => 'Translation');
    if (excerpt) return excerpt;
  }
  return null;
}

function findPlotExcerpt(plotRef, patterns) {
  const isMatch = listPlotSpellings(plotRef).some((text) => findMatchRange(text, patterns));
  return isMatch ? { source: 'Plot', before: '', match: plotRef, after: '' } : null;
}

function findNameExcerpt({ persons, personName }, patterns) {
  const names = persons.flatMap(listPersonNames).filter((name) => findMatchRange(name, patterns));
  const match = names.join(', ');
  return match === personName ? null : { source: 'Name', before: '', match, after: '' };
}

/**
 * Tells where a parsed search `query` occurs in a `monument` that matches it. Returns `{ source,
 * before, match, after }`, `source` being the user's words such as "Line 3", or null when the match
 * is the number or `personName`, which the monument's row shows anyway.
 */
export function describeMatch(monument, { number, phrasePatterns, wordPatterns }) {
  if (monument.number === number) return null;
  return (
    findPlotExcerpt(monument.plotRef, phrasePatterns) ??
    findLineExcerpt(monument.epitaphBlocks, phrasePatterns) ??
    findTranslationExcerpt(monument.epitaphBlocks, phrasePatterns) ??
    findNameExcerpt(monument, [...phrasePatterns, ...wordPatterns.flat()])
  );
}
