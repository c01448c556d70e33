import { getWeekday, toGregorianDate } from '../dayNumbers.js';
import {
  addThousands,
  countDaysInMonth,
  fromHebrewDate,
  listMonths,
  MIN_HEBREW_YEAR,
  toHebrewDate,
} from '../hebrewCalendar.js';

const SATURDAY = 7;
// The Hebrew year minus the civil year, from January until the Hebrew new year.
const CIVIL_YEAR_OFFSET = 3760;

/** Returns the Hebrew years that a written year can mean, the likeliest first. */
export function listYears({ value, isCivil, offset = 0 }, currentYear) {
  if (isCivil) return [value + CIVIL_YEAR_OFFSET, value + CIVIL_YEAR_OFFSET + 1];
  if (value >= 1000) return [value + offset];

  const latestYear = addThousands(value, currentYear);
  return [latestYear, latestYear - 1000]
    .filter((year) => year >= MIN_HEBREW_YEAR)
    .map((year) => year + offset);
}

/** Returns the months of `year` that a written month can mean: none for Adar II in a common year. */
export function listMatchingMonths(year, month) {
  const months = listMonths(year);
  if (month === 'LastAdar') return months.filter((name) => name === 'Adar' || name === 'AdarII');
  if (month === 'Adar') return months.filter((name) => name.startsWith('Adar'));
  return months.filter((name) => name === month);
}

/** Returns the day numbers that `mention` can mean in `year`, the likeliest first. */
export function listDays(mention, year) {
  const days = listDaysInYear(mention, year);
  // The eve of the new year is dated by the year that it opens or by the one that it closes.
  if (isEveOfNewYear(mention) || mention.year?.isOfNewYearEve) {
    days.push(...listDaysInYear(mention, year + 1));
  }
  if (!mention.year?.isCivil) return days;
  return days.filter((dayNumber) => toGregorianDate(dayNumber).year === mention.year.value);
}

export function isEveOfNewYear({ day, festival }) {
  return !day && festival?.isEve && festival.month === 'Tishri' && festival.day === 1;
}

function listDaysInYear({ day, month, newMoon, festival, weekday }, year) {
  if (day && month) {
    return listMatchingMonths(year, month)
      .filter((name) => day <= countDaysInMonth({ year, month: name }))
      .map((name) => fromHebrewDate({ year, month: name, day }));
  }

  const occasion = festival ?? newMoon;
  if (!occasion?.month) return [];
  const listOccasionDays = festival ? listFestivalDays : listNewMoonDays;
  return listMatchingMonths(year, occasion.month).flatMap((name) => {
    const firstOfMonth = fromHebrewDate({ year, month: name, day: 1 });
    const days = listOccasionDays(occasion, firstOfMonth);
    if (!occasion.mayBeWeekday || weekday) return days;

    // יום ב׳ ר״ח is Monday if the new moon falls on one, and else its second day.
    // Without יום, ב׳ ר״ח can be either.
    const daysOnWeekday = listOccasionDays(
      { ...occasion, ordinal: undefined },
      firstOfMonth,
    ).filter((dayNumber) => getWeekday(dayNumber) === occasion.ordinal);
    if (festival) return [...new Set([...days, ...daysOnWeekday])];
    if (!occasion.followsDayWord) return [...new Set([...daysOnWeekday, ...days])];
    return daysOnWeekday.length > 0 ? daysOnWeekday : days;
  });
}

function listNewMoonDays({ ordinal, isEve }, firstOfMonth) {
  const hasTwoDays = toHebrewDate(firstOfMonth - 1).day === 30;
  const firstDay = hasTwoDays ? firstOfMonth - 1 : firstOfMonth;
  if (isEve) return [firstDay - 1];
  if (ordinal === 1 || !hasTwoDays) return [firstDay];
  return ordinal === 2 ? [firstOfMonth] : [firstOfMonth, firstDay];
}

function listFestivalDays(festival, firstOfMonth) {
  const { day, dayCount = 1 } = (festival.isIntermediate && festival.intermediateDays) || festival;
  let firstDay = firstOfMonth + day - 1;
  if (getWeekday(firstDay) === SATURDAY) firstDay += festival.sabbathShift ?? 0;

  if (festival.isEve) return [firstDay - 1];
  if (festival.isEnd || festival.isDayAfter) return [firstDay + dayCount];
  if (festival.isLastDay) return [firstDay + dayCount - 1];
  if (festival.ordinal) return [firstDay + festival.ordinal - 1];
  return Array.from({ length: dayCount }, (_, offset) => firstDay + offset);
}
