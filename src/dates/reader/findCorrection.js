import { getWeekday, toGregorianDate } from '../dayNumbers.js';
import { toHebrewDate } from '../hebrewCalendar.js';

// A civil date that shares only its weekday with the Hebrew date may be this many days away.
const MAX_DAY_ERROR = 6;

/**
 * Finds the civil date on the stone that the Hebrew date `dayNumber` would equal if one of its
 * parts were miscarved or misread. Returns `{ civilDate, part, hebrewDate }` or undefined; `part`
 * is 'year', 'month' or 'day', and `hebrewDate` is the corrected date, which `weekday` must fit.
 */
export function findCorrection(dayNumber, weekday, civilDates) {
  if (civilDates.length === 0) return undefined;

  const reading = { dayNumber, weekday, hebrewDate: toHebrewDate(dayNumber) };
  return civilDates
    .map((civilDate) => ({ civilDate, ...findWrongPart(reading, civilDate) }))
    .find(({ part }) => part);
}

function findWrongPart({ dayNumber, weekday, hebrewDate: writtenDate }, civilDate) {
  const { hebrewDate, hebrewDateAfterSunset } = civilDate;
  const fitsWeekday = (day) => !weekday || weekday === getWeekday(day);
  const isFavoredByWeekday = !fitsWeekday(dayNumber) && fitsWeekday(civilDate.dayNumber);
  if (isFavoredByWeekday && Math.abs(dayNumber - civilDate.dayNumber) <= MAX_DAY_ERROR) {
    return { part: 'day', hebrewDate };
  }

  // With the same day of the civil month, the error may as well be in the civil month or year.
  const hasSameCivilDay =
    toGregorianDate(dayNumber).day === toGregorianDate(civilDate.dayNumber).day;
  if (hasSameCivilDay && !isFavoredByWeekday) return null;

  if (differsOnlyInYear(writtenDate, hebrewDate) && fitsWeekday(civilDate.dayNumber)) {
    return { part: 'year', hebrewDate };
  }
  if (
    differsOnlyInYear(writtenDate, hebrewDateAfterSunset) &&
    fitsWeekday(civilDate.dayNumber + 1)
  ) {
    return { part: 'year', hebrewDate: hebrewDateAfterSunset };
  }
  const differsOnlyInMonth =
    writtenDate.year === hebrewDate.year && writtenDate.day === hebrewDate.day;
  return differsOnlyInMonth && (!weekday || isFavoredByWeekday)
    ? { part: 'month', hebrewDate }
    : null;
}

/** The years must be adjacent, or differ in one decimal digit, which is one letter. */
function differsOnlyInYear(first, second) {
  if (first.day !== second.day || first.month !== second.month) return false;
  const differingDigits = [...String(first.year)].filter(
    (digit, index) => digit !== String(second.year)[index],
  );
  return differingDigits.length === 1 || Math.abs(first.year - second.year) === 1;
}
