import { getHebrewYear } from './hebrewCalendar.js';
import { createCandidates } from './reader/createCandidates.js';
import { findCivilDates } from './reader/findCivilDates.js';
import { groupByPerson } from './reader/groupByPerson.js';
import { quoteEvent, quoteWords } from './reader/quoteWords.js';
import { readMentions } from './reader/readMentions.js';
import { resolveEvents } from './reader/resolveEvents.js';
import { splitColumns } from './reader/splitColumns.js';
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
  const context = { currentYear: getHebrewYear(today), civilDates: findCivilDates(lines) };
  return splitColumns(lines)
    .flatMap((columnLines) => readPersons(columnLines, context))
    .flatMap((candidates, personIndex) =>
      candidates.map((candidate) => ({ ...candidate, personIndex })),
    )
    .sort(compareByLikelihood);
}

/** Returns one list of candidates per person. */
function readPersons(lines, context) {
  const words = splitWords(lines);
  const mentions = readMentions(tokenize(words), words);
  const persons = groupByPerson(resolveEvents(mentions, context));

  return persons.map((events, index) => {
    const firstWordIndex = (persons[index - 1]?.at(-1).mention.lastWordIndex ?? -1) + 1;
    const lastWordIndex = events.at(-1).mention.lastWordIndex;
    const personText = quoteWords(lines, words[firstWordIndex], words[lastWordIndex]).text;

    return events.flatMap((event) => {
      const source = quoteEvent(lines, words, event);
      const candidates = createCandidates(event, context.civilDates, words);
      return candidates.map((candidate) => ({ ...candidate, source, personText }));
    });
  });
}

function compareByLikelihood(first, second) {
  const compareBy = (getRank) => getRank(first) - getRank(second);
  return (
    compareBy((candidate) => candidate.eventType === 'birth') ||
    compareBy((candidate) => candidate.personIndex) ||
    compareBy((candidate) => candidate.eventType === 'burial') ||
    compareBy((candidate) => candidate.gregorianDate === null)
  );
}
