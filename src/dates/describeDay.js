import { getWeekday, toGregorianIsoDate, toJulianIsoDate } from './dayNumbers.js';
import { toHebrewDate } from './hebrewCalendar.js';

/** Returns one day in the three calendars. */
export function describeDay(dayNumber) {
  return {
    hebrewDate: toHebrewDate(dayNumber),
    gregorianDate: toGregorianIsoDate(dayNumber),
    julianDate: toJulianIsoDate(dayNumber),
    weekday: getWeekday(dayNumber),
  };
}
