import { getWeekday, toGregorianIsoDate } from '../dayNumbers.js';
import { describeDay } from '../describeDay.js';
import { countDaysInMonth, fromHebrewDate, toHebrewDate } from '../hebrewCalendar.js';
import { findCorrection } from './findCorrection.js';
import { listMatchingMonths } from './listDays.js';

// A civil date further away than this is taken to belong to another event.
const MAX_CIVIL_DATE_DISTANCE = 400;

/** Returns one candidate per possible day of `event`, or one without civil dates. */
export function createCandidates(event, civilDates, words) {
  const { eventType, mention, hebrewDate } = event;
  const warnings = [...event.warnings, ...listReadingWarnings(mention, words)];
  if (event.days.length === 0) {
    const partialDates = listPartialDates(hebrewDate, warnings);
    const missingDates = { gregorianDate: null, julianDate: null, weekday: null };
    return [{ eventType, hebrewDate, ...missingDates, partialDates, warnings }];
  }

  const { days, code } = selectCivilDays(event, civilDates);
  if (code) warnings.push({ code });

  const weekdays = [...days.map((day) => day.weekday), ...event.days.map(getWeekday)];
  if (mention.weekday && !weekdays.includes(mention.weekday)) {
    warnings.unshift({ code: 'WEEKDAY_MISMATCH', writtenWeekday: mention.weekday });
  }
  const isConfirmed = days.some((day) => isCarved(day, civilDates));
  const mayBeMisread = !isConfirmed && eventType === 'death' && days.length === 1;
  const correction = mayBeMisread && findCorrection(event.days[0], mention.weekday, civilDates);
  if (correction) {
    days.unshift({
      ...describeDay(correction.civilDate.dayNumber),
      hebrewDate: correction.hebrewDate,
    });
    warnings.push({ code: 'PART_MISREAD', part: correction.part });
  }
  const civilDate =
    !isConfirmed && (correction?.civilDate ?? findNearestDate(civilDates, event.days[0]));
  if (civilDate) warnings.unshift({ code: 'CIVIL_DATE_DIFFERS', civilDate: civilDate.isoDate });

  return days.map((day) => ({ eventType, ...day, partialDates: [], warnings }));
}

/** Returns the civil days to offer and, if there are two, the warning code that says why. */
function selectCivilDays({ days: dayNumbers, mention }, civilDates) {
  const isNight = Boolean(mention.timeOfDay) && dayNumbers.length === 1;
  const days = isNight ? describeNight(dayNumbers[0], mention) : dayNumbers.map(describeDay);

  const carvedDays = days.filter((day) => isCarved(day, civilDates));
  if (carvedDays.length > 0) return { days: carvedDays };
  if (isNight) return { days, code: 'AT_NIGHT' };
  if (days.length > 1) return { days, code: explainAlternatives(dayNumbers) };

  const night = describeNight(dayNumbers[0], { timeOfDay: 'evening' });
  return isCarved(night[0], civilDates) ? { days: night, code: 'AFTER_SUNSET' } : { days };
}

/**
 * A Hebrew day starts at sunset, so its night has two civil dates. Some stones date the night by
 * the day that has just ended; the weekday shows this.
 */
function describeNight(dayNumber, { weekday, timeOfDay }) {
  const morning = getWeekday(dayNumber + 1) === weekday ? dayNumber + 1 : dayNumber;
  const civilDays = timeOfDay === 'evening' ? [morning - 1, morning] : [morning, morning - 1];
  const hebrewDate = toHebrewDate(dayNumber);
  return civilDays.map((civilDay) => ({ ...describeDay(civilDay), hebrewDate }));
}

function isCarved({ gregorianDate, julianDate }, civilDates) {
  return civilDates.some(({ isoDate }) => isoDate === gregorianDate || isoDate === julianDate);
}

function findNearestDate(civilDates, dayNumber) {
  const getDistance = (date) => Math.abs(date.dayNumber - dayNumber);
  return civilDates
    .filter((date) => getDistance(date) <= MAX_CIVIL_DATE_DISTANCE)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function explainAlternatives(days) {
  const isMonthApart = Math.abs(days[0] - days[1]) >= 29;
  const isInAdar = days.some((dayNumber) => toHebrewDate(dayNumber).month.startsWith('Adar'));
  return isMonthApart && isInAdar ? 'AMBIGUOUS_ADAR' : 'AMBIGUOUS_DAY';
}

function listReadingWarnings(mention, words) {
  const firstWordIndex = mention.firstDetailWordIndex ?? mention.firstWordIndex;
  const dateWords = words.slice(firstWordIndex, mention.lastWordIndex + 1);
  const warnings = [];
  if (mention.year?.isChronogram) warnings.push({ code: 'CHRONOGRAM' });
  if (dateWords.some((word) => word.isRestored || word.isDoubtful)) {
    warnings.push({ code: 'UNCERTAIN_LETTERS' });
  }
  return warnings;
}

/** Returns the civil years that a year overlaps, or the civil months that a month overlaps. */
function listPartialDates({ year, month }, [{ code }]) {
  if (code === 'MONTH_MISSING') {
    const firstYear = toGregorianIsoDate(fromHebrewDate({ year, month: 'Tishri', day: 1 }));
    const lastYear = toGregorianIsoDate(fromHebrewDate({ year, month: 'Elul', day: 29 }));
    return [firstYear.slice(0, 4), lastYear.slice(0, 4)];
  }
  if (code !== 'DAY_MISSING') return [];

  const civilMonths = listMatchingMonths(year, month).flatMap((name) =>
    [1, 15, countDaysInMonth({ year, month: name })].map((day) =>
      toGregorianIsoDate(fromHebrewDate({ year, month: name, day })).slice(0, 7),
    ),
  );
  return [...new Set(civilMonths)];
}
