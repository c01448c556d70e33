import { matchesCatalogName } from '../../../src/models/catalogName.js';
import {
  formatByteSize,
  formatCount,
  formatPercent,
} from '../../../src/models/formatQuantities.js';
import { formatRelativeTime } from '../../../src/models/formatTimestamps.js';
import { normalizeText } from '../../../src/models/normalizeText.js';

test.each([
  ['composes to NFC', 'Ju\u0308din', 'Jüdin'],
  ['keeps the alef-lamed ligature', '\uFB4F', '\uFB4F'],
  ['keeps line feeds and drops carriage returns', 'a\r\nb', 'a\nb'],
  ['drops bidi controls', '\u200F[א]\u202C', '[א]'],
  ['drops U+0000', 'a\u0000b', 'ab'],
  ['replaces a lone surrogate', 'a\uD83D', 'a\uFFFD'],
])('normalizeText %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  [' old  hill ', 'Old Hill', true],
  ['St John’s', "St John's", true],
  ['Old', 'Old Hill', false],
  ['', 'Old Hill', false],
])('matchesCatalogName(%j, %j) is %s', (typedText, name, expected) => {
  expect(matchesCatalogName(typedText, name)).toBe(expected);
});

test.each([
  [1, '1 photo'],
  [2800, '2,800 photos'],
])('formatCount(%d) is %j', (count, expected) => {
  expect(formatCount(count, 'photo')).toBe(expected);
});

test.each([
  [96_000, '96 KB'],
  [4_100_000_000, '4.1 GB'],
])('formatByteSize(%d) is %j', (sizeBytes, expected) => {
  expect(formatByteSize(sizeBytes)).toBe(expected);
});

test('formatPercent shows 100% only when nothing is left', () => {
  expect(formatPercent(999, 1000)).toBe('99%');
});

test.each([
  ['2027-05-20T14:59:40', 'just now'],
  ['2027-05-20T14:55:00', '5 min ago'],
  ['2027-05-20T09:05:00', 'today at 09:05'],
  ['2027-05-19T23:00:00', 'yesterday'],
  ['2026-08-12T10:00:00', '12 Aug 2026'],
])('formatRelativeTime(%j) is %j', (localTime, expected) => {
  expect(formatRelativeTime(localTime, '2027-05-20T15:00:00')).toBe(expected);
});
