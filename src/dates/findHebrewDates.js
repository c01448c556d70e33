import { fromLocalDate } from './dayNumbers.js';
import { toHebrewDate } from './hebrewCalendar.js';
import { createCandidates } from './reader/createCandidates.js';
import { findCivilDates } from './reader/findCivilDates.js';
import { groupByPerson } from './reader/groupByPerson.js';
import { readMentions } from './reader/readMentions.js';
import { resolveEvents } from './reader/resolveEvents.js';
import { splitWords } from './reader/splitWords.js';
import { tokenize } from './reader/tokenize.js';

/**
 * Returns the Hebrew dates in `lines`, the likeliest death date first. Each candidate has:
 *
 * - `eventType`: 'death', 'burial' or 'birth'
 * - `hebrewDate`: `{ year, month, day }`, with null for a missing part
 * - `gregorianDate`, `julianDate` (ISO) and `weekday` (1 is Sunday), null when incomplete
 * - `partialDates`: the civil years or months that an incomplete date can mean
 * - `warnings`: `{ code, ...details }` for each doubt; see docs/hebrew-dates.md
 * - `source`: `{ text, firstLineIndex, lastLineIndex }`; alternative readings share one object
 * - `personIndex` and `personText`: whose date it is, and the words that lead up to it
 *
 * `today` selects the millennium of a year written without thousands.
 */
export function findHebrewDates(lines, { today = new Date() } = {}) {
  const words = splitWords(lines);
  const mentions = readMentions(tokenize(words), words);
  if (mentions.length === 0) return [];

  const civilDates = findCivilDates(lines);
  const currentYear = toHebrewDate(fromLocalDate(today)).year;
  const persons = groupByPerson(resolveEvents(mentions, { currentYear, civilDates }));

  const candidates = persons.flatMap((events, personIndex) => {
    const firstWordIndex = (persons[personIndex - 1]?.at(-1).mention.lastWordIndex ?? -1) + 1;
    const lastWordIndex = events.at(-1).mention.lastWordIndex;
    const personText = quoteWords(lines, words[firstWordIndex], words[lastWordIndex]).text;

    return events.flatMap((event) => {
      const source = quoteEvent(lines, words, event);
      return createCandidates(event, civilDates, words).map((candidate) => ({
        ...candidate,
        source,
        personIndex,
        personText,
      }));
    });
  });
  return candidates.sort(compareByLikelihood);
}

/** A death that takes its month or year from the burial is quoted together with it. */
function quoteEvent(lines, words, { mention, partner }) {
  const quotedMentions = partner && !mention.year ? [mention, partner] : [mention];
  const firstWordIndex = Math.min(
    ...quotedMentions.map((quoted) => quoted.firstDetailWordIndex ?? quoted.firstWordIndex),
  );
  const lastWordIndex = Math.max(...quotedMentions.map((quoted) => quoted.lastWordIndex));
  return quoteWords(lines, words[firstWordIndex], words[lastWordIndex]);
}

function quoteWords(lines, firstWord, lastWord) {
  const quotedLines = lines.slice(firstWord.lineIndex, lastWord.lineIndex + 1);
  quotedLines[quotedLines.length - 1] = quotedLines.at(-1).slice(0, lastWord.end);
  quotedLines[0] = quotedLines[0].slice(firstWord.start);
  return {
    text: quotedLines.join(' ').replace(/\s+/g, ' '),
    firstLineIndex: firstWord.lineIndex,
    lastLineIndex: lastWord.lineIndex,
  };
}

function compareByLikelihood(first, second) {
  const compareBy = (getRank) => getRank(first) - getRank(second);
  return (
    compareBy((candidate) => candidate.eventType === 'birth') ||
    compareBy((candidate) => candidate.personIndex) ||
    compareBy((candidate) => candidate.gregorianDate === null) ||
    compareBy((candidate) => candidate.eventType === 'burial')
  );
}
