import {
  calcDaysInMonth,
  getJewishMonthsInOrder,
  toGregorianDate as toLocalDate,
  toJewishDate,
} from 'jewish-date';
import { fromLocalDate, toGregorianDate } from './dayNumbers.js';

// A Hebrew date is `{ year, month, day }`. `month` is a month name of jewish-date: a common year
// has 'Adar', and a leap year has 'AdarI' and 'AdarII' in its place.

/** The Hebrew years that overlap the civil years 1000 to 2100. */
export const MIN_HEBREW_YEAR = 4760;
export const MAX_HEBREW_YEAR = 5861;

export function isSupportedYear(year) {
  return year >= MIN_HEBREW_YEAR && year <= MAX_HEBREW_YEAR;
}

/** Returns the latest year up to `currentYear` that ends in `shortYear`, a year without thousands. */
export function addThousands(shortYear, currentYear) {
  return currentYear - ((currentYear - shortYear) % 1000);
}

export function getHebrewYear(localDate) {
  return toHebrewDate(fromLocalDate(localDate)).year;
}

/** Returns the months of `year`, from Tishri to Elul. */
export function listMonths(year) {
  return getJewishMonthsInOrder(year).slice(1);
}

export function countDaysInMonth({ year, month }) {
  return calcDaysInMonth(year, month);
}

/** jewish-date validates nothing: `month` must be in `listMonths(year)`, and `day` may overflow. */
export function fromHebrewDate({ year, month, day }) {
  return fromLocalDate(toLocalDate({ year, monthName: month, day }));
}

export function toHebrewDate(dayNumber) {
  const civilDate = toGregorianDate(dayNumber);
  const noon = new Date(civilDate.year, civilDate.month - 1, civilDate.day, 12);
  const { year, monthName, day } = toJewishDate(noon);
  return { year, month: monthName, day };
}
