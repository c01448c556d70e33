import { toIsoDate } from './formatPartialDate.js';

// A day number counts days from 1 January 1970. It is the common unit of all three calendars.

const MS_PER_DAY = 86_400_000;
const DAYS_PER_JULIAN_CYCLE = 1461;
const JULIAN_1_JANUARY_1968 = -718;

function fromGregorianDate({ year, month, day }) {
  return new Date(0).setUTCFullYear(year, month - 1, day) / MS_PER_DAY;
}

export function fromLocalDate(date) {
  return fromGregorianDate({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  });
}

export function fromIsoDate(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  return fromGregorianDate({ year, month, day });
}

export function toGregorianDate(dayNumber) {
  const date = new Date(dayNumber * MS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

export function toGregorianIsoDate(dayNumber) {
  return toIsoDate(toGregorianDate(dayNumber));
}

/** Every four Julian years have the months of the Gregorian years 1968 to 1971. */
export function toJulianIsoDate(dayNumber) {
  const elapsedDays = dayNumber - JULIAN_1_JANUARY_1968;
  const cycleCount = Math.floor(elapsedDays / DAYS_PER_JULIAN_CYCLE);
  const dayOfCycle = elapsedDays - cycleCount * DAYS_PER_JULIAN_CYCLE;
  const date = toGregorianDate(fromGregorianDate({ year: 1968, month: 1, day: 1 + dayOfCycle }));
  return toIsoDate({ ...date, year: date.year + cycleCount * 4 });
}

/** Returns 1 for Sunday to 7 for Saturday, as epitaphs count. */
export function getWeekday(dayNumber) {
  return new Date(dayNumber * MS_PER_DAY).getUTCDay() + 1;
}
