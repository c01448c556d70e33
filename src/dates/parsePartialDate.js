import { normalizeTypedValue } from '../models/normalizeTypedValue.js';
import { findCivilMonth } from './findCivilMonth.js';
import { MONTH_NAMES, toIsoDate } from './formatPartialDate.js';

const MAX_INPUT_LENGTH = 60;
const MAX_YEAR = 2100;
const MIN_HEBREW_YEAR = 4000;

// Ordinal endings, articles, weekdays, and the words for "year", "day", "born" and "died".
// prettier-ignore
const FILLER_WORDS = new Set([
  'st', 'nd', 'rd', 'th', 'er', 'ten', 'te', 'º', 'го', 'е', 'the', 'of', 'on', 'in', 'am', 'im',
  'den', 'le', 'de', 'del', 'anno', 'r', 'rok', 'roku', 'dnia', 'm', 'd', 'г', 'год', 'года', 'году',
  'р', 'рік', 'року', 'дня', 'go', 'dn', 'born', 'died', 'geb', 'gest', 'ur', 'zm', 'род', 'ум',
  'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday',
  'montag', 'dienstag', 'mittwoch', 'donnerstag', 'freitag', 'samstag', 'sonntag',
]);

const DATE_CHARACTERS = /^[*†]?[\p{L}\p{M}\d .,/\\-]+$/u;
const APPROXIMATION =
  /[?~<>]|^(?:ca?|circa|about|abt|before|after|um|vor|nach|ok|przed|po|ок|около|до|после)[. \d]/;
// 1880s, 1880er, 1880-е and 1880-х. The last would otherwise be the Roman numeral for October.
const DECADE = /\d{3}0(?:'?s|er|-?[ех])(?!\p{L})\D*$/u;
const HEBREW_WITHOUT_DIGITS = /^\D*[א-ת]\D*$/;
const ORDINAL_DAY = /\d-?(?:st|nd|rd|th|ten|go|го)/;
const DOTTED_DAY_AND_MONTH = /\d ?\. ?\d/;
const HEBREW_PREPOSITION = /^[בל]/;
// Croatian has these Polish and Czech names for the month before. It puts a full stop after the day
// and the year, which Polish rarely does, and has no "r." or "roku".
const CROATIAN_HOMONYM = /^(?:lis|list|listopada?|lip|srp)$/;
const DOTTED_NUMBER = /\d\./;
const POLISH_YEAR_WORD = /[\d ](?:r|roku)\b/;

/** Returns `{ value }`, a partial ISO date ('' for empty text), or `{ error }`, the user's message. */
export function parsePartialDate(text) {
  const input = normalizeTypedValue(text);
  if (input === '') return { value: '' };
  if (input.length > MAX_INPUT_LENGTH) return { error: 'Too long for a date' };
  if (HEBREW_WITHOUT_DIGITS.test(input)) return { error: 'A Hebrew date goes in “as written”' };
  if (APPROXIMATION.test(input) || DECADE.test(input)) {
    return { error: 'Enter only the part you are sure of, and put doubts in the notes' };
  }
  if (!DATE_CHARACTERS.test(input) || input.startsWith('-')) {
    return { error: 'Enter a date such as 14.03.1887, March 1887 or 1887' };
  }

  const parts = readDateParts(input);
  const error = parts.error ?? findRangeError(parts);
  return error ? { error } : { value: toIsoDate(parts) };
}

function readDateParts(input) {
  const numbers = input.match(/\d+/g) ?? [];
  const words = (input.match(/[\p{L}\p{M}]+/gu) ?? []).filter((word) => !FILLER_WORDS.has(word));

  const years = numbers.filter((digits) => digits.length === 4);
  if (years.length === 0) return { error: 'Write the year with four digits, such as 1887' };
  if (years.length > 1) return { error: 'Enter one year, and put the other in the notes' };

  const year = Number(years[0]);
  if (year >= MIN_HEBREW_YEAR) {
    return { error: `${year} is not a civil year. A Hebrew date goes in “as written”.` };
  }

  const otherNumbers = numbers.filter((digits) => digits.length !== 4).map(Number);
  if (words.length + otherNumbers.length > 2) {
    return { error: 'Too many parts. Enter only the day, month and year.' };
  }
  if (words.length > 0) return readNamedMonth(year, words, otherNumbers, input);
  if (otherNumbers.length === 1 && ORDINAL_DAY.test(input)) return { error: 'Add the month' };
  if (numbers[0] === years[0]) return readYearFirst(year, otherNumbers, input);
  if (numbers.at(-1) === years[0]) return readYearLast(year, otherNumbers, input);
  return { error: 'Put the year first or last' };
}

function readNamedMonth(year, words, [day], input) {
  const months = words.map(
    (word) => findCivilMonth(word) ?? findCivilMonth(word.replace(HEBREW_PREPOSITION, '')),
  );
  if (months.includes(null)) {
    return { error: `“${words[months.indexOf(null)]}” is not a month the app knows` };
  }
  if (months.length > 1) return { error: 'Enter one month' };

  const [month] = months;
  const mayBeCroatian = DOTTED_NUMBER.test(input) && !POLISH_YEAR_WORD.test(input);
  if (mayBeCroatian && CROATIAN_HOMONYM.test(words[0])) {
    const readings = `${MONTH_NAMES[month - 1]} or, in Croatian, ${MONTH_NAMES[month - 2]}`;
    return { error: `“${words[0]}” could be ${readings}. Write the month’s number.` };
  }
  return { year, month, day };
}

function readYearFirst(year, [month, day], input) {
  // Editions write a Hebrew year as two civil years, such as 1901/02 or 1901/2.
  const [, digitsAfterSlash] = /\/ ?(\d+)/.exec(input) ?? [];
  if (day === undefined && digitsAfterSlash && String(year + 1).endsWith(digitsAfterSlash)) {
    return { error: `This could mean ${year} or ${year + 1}. Enter one year.` };
  }
  return { year, month, day };
}

function readYearLast(year, [first, second], input) {
  if (second === undefined) return { year, month: first };

  // Dots mean day first wherever they are used. Slashes and dashes are used in both orders.
  if (DOTTED_DAY_AND_MONTH.test(input) || first === second || !isMonth(first)) {
    return { year, month: second, day: first };
  }
  if (!isMonth(second)) return { year, month: first, day: second };

  const dayFirst = `${first} ${MONTH_NAMES[second - 1]}`;
  const monthFirst = `${second} ${MONTH_NAMES[first - 1]}`;
  return { error: `This could be ${dayFirst} or ${monthFirst}. Write the month’s name.` };
}

function isMonth(number) {
  return number >= 1 && number <= 12;
}

function findRangeError({ year, month, day }) {
  if (year === 0) return 'There is no year 0';
  if (year > MAX_YEAR) return `The year ${year} is in the future`;
  if (month !== undefined && !isMonth(month)) return `There is no month ${month}`;
  if (day === undefined) return null;
  if (day === 0) return 'There is no day 0';

  // The calendar repeats every 400 years; the offset stops Date.UTC from mapping 0–99 to 1900–1999.
  const dayCount = new Date(Date.UTC(year + 400, month, 0)).getUTCDate();
  return day > dayCount ? `${MONTH_NAMES[month - 1]} ${year} has only ${dayCount} days` : null;
}
