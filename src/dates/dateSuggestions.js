import { foldSearchText } from '../search/foldSearchText.js';
import { comparePartialDates } from './comparePartialDates.js';
import { fromIsoDate } from './dayNumbers.js';
import { listDateChoices, listWarningMessages } from './describeCandidate.js';
import { findHebrewDates } from './findHebrewDates.js';
import { formatHebrewDate } from './formatHebrewDate.js';

/**
 * Returns one suggestion per date in `lines`, the likeliest death date first. A suggestion is its
 * first candidate with the `choices` and `julianDates` of all its alternative readings, its
 * `hebrewText`, and its warnings as `messages`.
 */
export function findSuggestions(lines, options) {
  const candidatesBySource = new Map();
  for (const candidate of findHebrewDates(lines, options)) {
    const alternatives = candidatesBySource.get(candidate.source) ?? [];
    candidatesBySource.set(candidate.source, [...alternatives, candidate]);
  }

  return [...candidatesBySource.values()].map((candidates) => ({
    ...candidates[0],
    choices: candidates.flatMap(listDateChoices),
    julianDates: candidates.map((candidate) => candidate.julianDate).filter(Boolean),
    hebrewText: formatHebrewDate(candidates[0].hebrewDate),
    messages: listWarningMessages(candidates[0]),
  }));
}

/**
 * Compares a person's stored date with `suggestion`:
 * 'same', 'compatible' (empty or less precise), 'eveningBefore' or 'different'.
 */
export function compareWithSuggestion(isoDate, { choices, julianDates }) {
  const dates = [...choices.map((choice) => choice.isoDate), ...julianDates];
  if (dates.some((date) => isoDate.startsWith(date))) return 'same';
  if (dates.length === 0 || dates.some((date) => comparePartialDates(isoDate, date) === 0)) {
    return 'compatible';
  }
  const isEveningBefore = dates.some((date) => fromIsoDate(date) - fromIsoDate(isoDate) === 1);
  return isEveningBefore ? 'eveningBefore' : 'different';
}

/**
 * Returns the `personIndex` of the suggestions that belong to the person at `order` in the editor:
 * the only one whose text has the person's Hebrew name, else the one at the same position.
 */
export function findPersonIndex(suggestions, { order, hebrewName }) {
  const name = foldSearchText(hebrewName);
  const namedIndexes = new Set(
    suggestions
      .filter(({ personText }) => name !== '' && foldSearchText(personText).includes(name))
      .map(({ personIndex }) => personIndex),
  );
  return namedIndexes.size === 1 ? [...namedIndexes][0] : order;
}
