import { parseHebrewNumber, parseHebrewYear } from '../../../src/dates/parseHebrewNumber.js';

test.each([
  ['', null],
  ['652', 652],
  ['תרנ״ב', 652],
  ['\u200Fת.ר.נ.ב.', 652],
  ['תק"ן', 550],
  ['ה׳', 5],
  ['ה׳תרנ״ב', 5652],
  ['התרנב', 5652],
  ['שָׁלוֹם', 376],
])('parseHebrewNumber reads %j as %j', (text, expectedValue) => {
  expect(parseHebrewNumber(text).value).toBe(expectedValue);
});

test('parseHebrewNumber rejects digits mixed with letters', () => {
  expect(parseHebrewNumber('5תרנב')).toEqual({ error: 'Use either digits or Hebrew letters' });
});

test.each([
  ['תרנב', { value: 5652 }],
  ['תתקלב', { value: 4932 }],
  ['5652', { value: 5652 }],
  ['1892', { error: 'Enter a Hebrew year from 4760 to 5861' }],
  ['0', { error: 'Enter a Hebrew year from 4760 to 5861' }],
])('parseHebrewYear reads %j as %j', (text, expectedResult) => {
  expect(parseHebrewYear(text, 5786)).toEqual(expectedResult);
});

test.each(['תרנ״ב לפ״ק', 'שנת תרנ"ב', 'ה\' תרנ"ב', 'ה תרנב', 'ה״א תרנ״ב'])(
  'the words and marks around the year %s are not added to it',
  (text) => {
    expect(parseHebrewYear(text, 5786)).toEqual({ value: 5652 });
  },
);
