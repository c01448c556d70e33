import { fromIsoDate } from '../dayNumbers.js';
import { toHebrewDate } from '../hebrewCalendar.js';
import { parsePartialDate } from '../parsePartialDate.js';

const DAY_MONTH_YEAR =
  /(?<!\d)\d{1,2}(?:(?:ten)?[.\s/]{1,3}\p{L}{1,12}|[./-]\s?\d{1,2})[.\s/,-]{1,3}\d{4}(?!\d)/gu;
const MONTH_DAY_YEAR = /(?<!\p{L})\p{L}{3,9}\.? \d{1,2}, \d{4}(?!\d)/gu;
// Each Hebrew date is compared with each civil date, so the count is bounded.
const MAX_DATE_COUNT = 20;

/**
 * Returns the full civil dates written in `lines`, each as
 * `{ isoDate, dayNumber, hebrewDate, hebrewDateAfterSunset }`.
 */
export function findCivilDates(lines) {
  // A colon may mark an abbreviation: 11. Sept: 1854.
  const text = lines.join(' ').replace(/[[\]]/g, '').replaceAll(':', '.');
  return [...(text.match(DAY_MONTH_YEAR) ?? []), ...(text.match(MONTH_DAY_YEAR) ?? [])]
    .slice(0, MAX_DATE_COUNT)
    .map((dateText) => parsePartialDate(dateText).value)
    .filter(Boolean)
    .map((isoDate) => {
      const dayNumber = fromIsoDate(isoDate);
      const [hebrewDate, hebrewDateAfterSunset] = [dayNumber, dayNumber + 1].map(toHebrewDate);
      return { isoDate, dayNumber, hebrewDate, hebrewDateAfterSunset };
    });
}
