import * as fc from 'fast-check';
import { isDeathBeforeBirth } from '../../../src/dates/comparePartialDates.js';
import { formatPartialDate } from '../../../src/dates/formatPartialDate.js';
import { parsePartialDate } from '../../../src/dates/parsePartialDate.js';

const PROPERTY_OPTIONS = { seed: 1887, numRuns: 200 };
const dates = fc.date({
  min: new Date('1000-01-01T00:00Z'),
  max: new Date('2100-12-31T00:00Z'),
  noInvalidDate: true,
});

describe('parsePartialDate', () => {
  test.each([
    '1887-03-14',
    '14.03.1887',
    '14. 3. 1887.',
    '1887/3/14',
    '14/03/1887',
    '3/14/1887',
    '1887\u201303\u201314',
    '14 March 1887',
    'March 14th, 1887',
    'the 14th of March 1887',
    '14-MAR-1887',
    '14. März 1887',
    '14 marca 1887 r.',
    '14-го марта 1887 г.',
    '14 березня 1887 року',
    '1887. március 14.',
    '1887 m. kovo 14 d.',
    '14 de marzo de 1887',
    '14 במרץ 1887',
    '14.III.1887',
    '14/ІІІ 1887',
    '† 14.3.1887',
    '\u200F14\u00A0March\u00A01887\u200E ',
    '١٤.٣.١٨٨٧',
  ])('reads %j as 14 March 1887', (text) => {
    expect(parsePartialDate(text)).toEqual({ value: '1887-03-14' });
  });

  test.each([
    [' ', ''],
    ['1887', '1887'],
    ['3.1887', '1887-03'],
    ['1901-02', '1901-02'],
    ['Sept. 1887', '1887-09'],
    ['апрѣля 1887', '1887-04'],
    ['03.04.1887', '1887-04-03'],
    ['04/04/1887', '1887-04-04'],
    ['29.02.1888', '1888-02-29'],
    ['0980', '0980'],
  ])('reads %j as %j', (text, value) => {
    expect(parsePartialDate(text)).toEqual({ value });
  });

  test.each([
    ['03/04/1887', 'This could be 3 April or 4 March. Write the month’s name.'],
    ['03-04-1887', 'This could be 3 April or 4 March. Write the month’s name.'],
    ['31.02.1887', 'February 1887 has only 28 days'],
    ['29.02.1900', 'February 1900 has only 28 days'],
    ['14.13.1887', 'There is no month 13'],
    ['1887-03-00', 'There is no day 0'],
    ['0000', 'There is no year 0'],
    ['2887', 'The year 2887 is in the future'],
    ['14.03.87', 'Write the year with four digits, such as 1887'],
    ['1,2,3', 'Write the year with four digits, such as 1887'],
    ['1821-1892', 'Enter one year, and put the other in the notes'],
    ['1901/02', 'This could mean 1901 or 1902. Enter one year.'],
    ['23 Iyar 5652', '5652 is not a civil year. A Hebrew date goes in “as written”.'],
    ['14 jui 1887', '“jui” is not a month the app knows'],
    ['May June 1887', 'Enter one month'],
    ['1.2.3.1887', 'Too many parts. Enter only the day, month and year.'],
    ['3.1887.4', 'Put the year first or last'],
    ['c. 1887', 'Enter only the part you are sure of, and put doubts in the notes'],
    ['-1887', 'Enter a date such as 14.03.1887, March 1887 or 1887'],
    ['1'.repeat(61), 'Too long for a date'],
  ])('names the cause for %j', (text, error) => {
    expect(parsePartialDate(text)).toEqual({ error });
  });

  test.each('en-US en-GB de nl fr it es pt ro hu pl cs lt ru uk be he'.split(' '))(
    'reads the long dates that Intl writes for %s',
    (locale) => {
      const format = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
      const property = fc.property(dates, (date) => {
        expect(parsePartialDate(format.format(date))).toEqual({
          value: date.toISOString().slice(0, 10),
        });
      });
      fc.assert(property, PROPERTY_OPTIONS);
    },
  );

  test('reads back what formatPartialDate writes', () => {
    const property = fc.property(dates, fc.constantFrom(4, 7, 10), (date, length) => {
      const value = date.toISOString().slice(0, length);
      expect(parsePartialDate(formatPartialDate(value))).toEqual({ value });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('returns a partial ISO date or a message for any text', () => {
    const fragments = fc.constantFrom('1887', '3', '31', '0', '.', '/', ' ', 'may', 'x', '\uD800');
    const property = fc.property(fc.string({ unit: fragments }), (text) => {
      const { value, error } = parsePartialDate(text);
      expect(error ?? value).toMatch(error ? /[a-z]/ : /^(\d{4}(-\d\d){0,2})?$/);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  ['1892-05-20', '20 May 1892'],
  ['1874-03', 'Mar 1874'],
  ['1868', '1868'],
  ['', ''],
])('formatPartialDate writes %j as %j', (isoDate, expectedText) => {
  expect(formatPartialDate(isoDate)).toBe(expectedText);
});

test.each([
  ['1892-05-20', '1892-05-19', true],
  ['1892-05', '1892-04-30', true],
  ['1893', '1892-12-31', true],
  ['1892-05-20', '1892-05-20', false],
  ['1892-05-20', '1892', false],
  ['1892-05-20', '', false],
  ['', '1892', false],
])('isDeathBeforeBirth for birth %j and death %j is %s', (birthDate, deathDate, expected) => {
  expect(isDeathBeforeBirth({ birthDate, deathDate })).toBe(expected);
});

describe('a date in a local style', () => {
  const APPROXIMATE_DATE = 'Enter only the part you are sure of, and put doubts in the notes';

  test.each([
    ['14 listopada 1887', '1887-11-14'],
    ['14. listopada 1887 r.', '1887-11-14'],
    ['14. listopadu 1887', '1887-11-14'],
    ['dn. 14-go marca 1887r.', '1887-03-14'],
    ['gest. 14.3.1887', '1887-03-14'],
    ['ум. 14.III.1887 г.', '1887-03-14'],
    ['Monday, March 14, 1887', '1887-03-14'],
    ['1880-Х-14', '1880-10-14'],
    ['1887/8/14', '1887-08-14'],
  ])('%j is %s', (text, value) => {
    expect(parsePartialDate(text)).toEqual({ value });
  });

  test.each([
    [
      '14. listopada 1887.',
      '“listopada” could be November or, in Croatian, October. Write the month’s number.',
    ],
    ['5. lip 1901', '“lip” could be July or, in Croatian, June. Write the month’s number.'],
    ['1880-е', APPROXIMATE_DATE],
    ['1880-х', APPROXIMATE_DATE],
    ['1880er', APPROXIMATE_DATE],
    ['vor 1887', APPROXIMATE_DATE],
    ['1901/2', 'This could mean 1901 or 1902. Enter one year.'],
    ['3rd 1887', 'Add the month'],
    ['כ"ג אייר תרנ"ב', 'A Hebrew date goes in “as written”'],
  ])('%j is refused with its cause', (text, error) => {
    expect(parsePartialDate(text)).toEqual({ error });
  });
});
