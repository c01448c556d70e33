import { getWeekday } from '../dayNumbers.js';
import { countDaysInMonth } from '../hebrewCalendar.js';
import { listDays, listMatchingMonths, listYears } from './listDays.js';

// More possible days than this are reported as a month, not as alternatives.
const MAX_ALTERNATIVE_COUNT = 2;
// A civil date lends its year to a Hebrew date at most this many days away.
const MAX_CIVIL_DATE_DISTANCE = 1;

/**
 * Returns `{ days, hebrewDate, warnings }`. `days` holds the possible day numbers; it is empty when
 * the date is incomplete or impossible, and `hebrewDate` then holds the parts that were read.
 * `context` is `{ currentYear, civilDates }`.
 */
export function resolveMention(mention, { currentYear, civilDates }) {
  const occasion = mention.festival ?? mention.newMoon;
  const month = (mention.month ?? occasion?.month)?.replace('LastAdar', 'Adar') ?? null;
  const years = mention.year ? listYears(mention.year, currentYear) : [];
  const year = mention.year?.isCivil ? null : (years[0] ?? null);
  const hebrewDate = { year, month, day: (mention.month && mention.day) ?? null };

  const { days, warnings } =
    years.length > 0 ? selectDays(mention, years) : selectDaysNearCivilDate(mention, civilDates);
  if (days.length === 0 || days.length > MAX_ALTERNATIVE_COUNT) {
    return { days: [], hebrewDate, warnings: [explainMissingDay(hebrewDate)] };
  }
  return { days, hebrewDate, warnings };
}

/** The weekday selects among the two Adars, the two days of a new moon and the millennia. */
function selectDays(mention, years) {
  const daysByYear = years.map((year) => listDays(mention, year));
  const likeliestDays = mention.year.isCivil ? daysByYear.flat() : daysByYear[0];
  const daysOnWeekday = daysByYear
    .map((days) => days.filter((dayNumber) => getWeekday(dayNumber) === mention.weekday))
    .find((days) => days.length > 0);

  const days = daysOnWeekday ?? likeliestDays;
  const isEarlierMillennium = days.length > 0 && !likeliestDays.includes(days[0]);
  return { days, warnings: isEarlierMillennium ? [{ code: 'EARLIER_MILLENNIUM' }] : [] };
}

function selectDaysNearCivilDate(mention, civilDates) {
  const days = civilDates.flatMap(({ dayNumber: civilDay, hebrewDate }) =>
    listDays(mention, hebrewDate.year).filter(
      (dayNumber) => Math.abs(dayNumber - civilDay) <= MAX_CIVIL_DATE_DISTANCE,
    ),
  );
  return { days: [...new Set(days)], warnings: [{ code: 'YEAR_FROM_CIVIL_DATE' }] };
}

function explainMissingDay({ year, month, day }) {
  if (!year) return { code: 'YEAR_MISSING' };
  if (!month) return { code: 'MONTH_MISSING' };

  const months = listMatchingMonths(year, month);
  if (months.length === 0) return { code: 'IMPOSSIBLE_MONTH' };
  if (!day) return { code: 'DAY_MISSING' };
  return { code: 'IMPOSSIBLE_DAY', dayCount: countDaysInMonth({ year, month: months[0] }) };
}
