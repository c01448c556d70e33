import * as fc from 'fast-check';
import { fromIsoDate, toJulianIsoDate } from '../../../src/dates/dayNumbers.js';
import { describeDay } from '../../../src/dates/describeDay.js';
import { findHebrewDates } from '../../../src/dates/findHebrewDates.js';
import {
  formatHebrewDate,
  formatHebrewDateInLetters,
} from '../../../src/dates/formatHebrewDate.js';
import { formatHebrewNumeral, sumLetters } from '../../../src/dates/hebrewNumerals.js';

const PROPERTY_OPTIONS = { seed: 5652, numRuns: 500 };

const isoDates = fc
  .integer({ min: fromIsoDate('1000-01-01'), max: fromIsoDate('2100-12-31') })
  .map((dayNumber) => new Date(dayNumber * 86_400_000).toISOString().slice(0, 10));

function createIntlFormatter(locale) {
  const format = new Intl.DateTimeFormat(`${locale}-u-ca-hebrew`, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  return (isoDate) => format.format(new Date(isoDate));
}

function createAppFormatter(formatDate) {
  return (isoDate) => formatDate(describeDay(fromIsoDate(isoDate)).hebrewDate);
}

test.each([
  ['Intl in English', createIntlFormatter('en')],
  ['formatHebrewDate', createAppFormatter(formatHebrewDate)],
  ['formatHebrewDateInLetters', createAppFormatter(formatHebrewDateInLetters)],
])('reads back any date from 1000 to 2100 written by %s', (_, formatDate) => {
  const property = fc.property(isoDates, (isoDate) => {
    const candidates = findHebrewDates([formatDate(isoDate)]);
    expect(candidates.map((candidate) => candidate.gregorianDate)).toEqual([isoDate]);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, examples: [['1240-01-10'], ['1241-01-10']] });
});

test('converts to the day and year that Intl gives', () => {
  const formatWithIntl = createIntlFormatter('en');
  const property = fc.property(isoDates, (isoDate) => {
    const { day, year } = describeDay(fromIsoDate(isoDate)).hebrewDate;
    expect(formatWithIntl(isoDate).match(/\d+/g).map(Number)).toEqual([day, year]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['1582-10-15', '1582-10-05'],
  ['1700-03-11', '1700-02-29'],
  ['1918-02-14', '1918-02-01'],
  ['1000-01-06', '1000-01-01'],
])('Gregorian %s is Julian %s', (gregorianDate, julianDate) => {
  expect(toJulianIsoDate(fromIsoDate(gregorianDate))).toBe(julianDate);
});

test.each([
  [5, 'ה׳'],
  [15, 'ט״ו'],
  [616, 'תרט״ז'],
  [932, 'תתקל״ב'],
])('writes %d as %s', (value, numeral) => {
  expect(formatHebrewNumeral(value)).toBe(numeral);
});

test('the letters of every numeral add up to its value', () => {
  const values = Array.from({ length: 999 }, (_, index) => index + 1);
  expect(values.map((value) => sumLetters(formatHebrewNumeral(value)))).toEqual(values);
});

describe('arbitrary text', () => {
  const dateWords = fc.constantFrom(
    ...`נפטר ונקבר נולד יום ליל ערב מוצאי א׳ ב׳ ה׳ ל׳ ל״א כ״ג בו אדר ואדר אלול תשרי ר״ח דר״ח ער״ח פסח פורים
    חוה״מ בעומר ש״ק למחרתו שנת תרנ״ב תרנ״א תשצ״ט ד׳תק״א לפ״ק אלפים מאות חמשת [...] [ ] ת\u05C4ם 0 23 1000 1892
    2100 5652 9999 20.5.1892 1.1.0001 Iyar constructor`.split(/\s+/),
  );
  const lines = fc.oneof(
    fc.array(fc.string({ unit: 'binary' })),
    fc.array(fc.array(dateWords, { maxLength: 12 }).map((words) => words.join(' '))),
  );

  test.each([
    ['one word', 'ת'],
    ['unclosed sigla', '{['],
    ['combining marks', '\u05B0\u05BC'],
  ])('of 200,000 characters of %s yields no candidate', (_, unit) => {
    expect(findHebrewDates([unit.repeat(200_000 / unit.length)])).toEqual([]);
  });

  test('yields only well-formed candidates', () => {
    const property = fc.property(lines, (textLines) => {
      for (const { gregorianDate, warnings, source } of findHebrewDates(textLines)) {
        expect(gregorianDate ?? warnings[0].code).toMatch(/^(\d{4}-\d\d-\d\d|[A-Z_]+)$/);
        expect(source.text).not.toBe('');
      }
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
  });
});
