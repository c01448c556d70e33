import { parseMonumentNumber } from '../../../src/models/parseMonumentNumber.js';

test.each([
  [' 42 ', 42],
  ['007', 7],
  ['№ 42', 42],
  ['No. 42', 42],
  ['\u200F42.', 42],
  ['1\u00A0204', 1204],
  ['1,204', 1204],
])('reads %j as %d', (text, value) => {
  expect(parseMonumentNumber(text)).toEqual({ value });
});

test.each([
  ['', 'Enter a number'],
  ['0', 'Numbers start at 1'],
  ['-3', 'Numbers start at 1'],
  ['12a', 'Use a whole number. Letters go in “Section, row, plot”.'],
  ['1.5', 'Use a whole number. Letters go in “Section, row, plot”.'],
  ['1000000000', 'The highest number is 999,999,999'],
])('names the cause for %j', (text, error) => {
  expect(parseMonumentNumber(text)).toEqual({ error });
});
