import { formatHebrewDate, HEBREW_MONTH_NAMES } from './formatHebrewDate.js';
import { formatLongDate } from './formatPartialDate.js';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const NO_BREAK_SPACE = '\u00A0';
// The first Gregorian day in Russia.
const JULIAN_CALENDAR_END = '1918-02-14';

const WARNING_MESSAGES = {
  WEEKDAY_MISMATCH: ({ writtenWeekday }) =>
    `The stone says ${WEEKDAY_NAMES[writtenWeekday - 1]}. Check the day and the year.`,
  CIVIL_DATE_DIFFERS: ({ civilDate }) =>
    `The civil date on the stone, ${formatLongDate(civilDate)}, differs.`,
  PART_MISREAD: ({ part }) =>
    `The two dates agree if the Hebrew ${part} is miscarved or misread. Choose one.`,
  AFTER_SUNSET: () =>
    'The civil date on the stone is one day earlier. Both are right if it was after sunset.',
  AT_NIGHT: () => 'It was at night, so it may have been before or after midnight.',
  AMBIGUOUS_ADAR: () => 'This leap year has two months called Adar. Choose one.',
  AMBIGUOUS_DAY: () => 'These words fit two days. Choose one.',
  EARLIER_MILLENNIUM: () => 'The weekday fits only this year, not the one 1,000 years later.',
  COUNTED_FROM_BURIAL: () => 'Counted back from the day of the burial.',
  COUNTED_FROM_DEATH: () => 'Counted from the day of the death.',
  YEAR_FROM_CIVIL_DATE: () => 'The year is taken from the civil date on the stone.',
  CHRONOGRAM: () => 'The year is the sum of the letters of a word or a verse.',
  UNCERTAIN_LETTERS: () => 'Some letters of this date are restored or doubtful.',
  IMPOSSIBLE_DAY: ({ dayCount }, { month, year }) =>
    `${HEBREW_MONTH_NAMES[month].latin} ${year} has only ${dayCount} days. Check the day.`,
  IMPOSSIBLE_MONTH: (_, { year }) => `${year} has only one Adar. Check the month and the year.`,
  DAY_MISSING: () => 'Without a day, only the month can be given.',
  MONTH_MISSING: () => 'A Hebrew year starts in autumn, so it covers two civil years.',
  YEAR_MISSING: () => 'No year was found, so the date cannot be converted.',
};

export function listWarningMessages({ warnings, hebrewDate }) {
  return warnings.map((warning) => WARNING_MESSAGES[warning.code](warning, hebrewDate));
}

/** Returns `{ isoDate, title, details }` for each civil date that `candidate` offers. */
export function listDateChoices({ hebrewDate, gregorianDate, julianDate, weekday, partialDates }) {
  const hebrewText = formatHebrewDate(hebrewDate);
  if (gregorianDate === null) {
    return partialDates.map((isoDate) => ({
      isoDate,
      title: formatLongDate(isoDate),
      details: hebrewDate.month ? hebrewText : `Hebrew year ${hebrewText}`,
    }));
  }

  const title = `${WEEKDAY_NAMES[weekday - 1]}, ${formatLongDate(gregorianDate)}`;
  const julianText = formatLongDate(julianDate).replace(` ${gregorianDate.slice(0, 4)}`, '');
  const julianPhrase = `Julian ${julianText}`.replaceAll(' ', NO_BREAK_SPACE);
  const details =
    gregorianDate < JULIAN_CALENDAR_END ? `${hebrewText} · ${julianPhrase}` : hebrewText;
  return [{ isoDate: gregorianDate, title, details }];
}
