import { parseExifTime } from '../../../src/services/parseExifTime.js';

test('applies the recorded offset', () => {
  const exif = { DateTimeOriginal: '2027:01:01 00:30:00', OffsetTimeOriginal: '+02:00' };
  expect(parseExifTime(exif)).toBe('2026-12-31T22:30:00.000Z');
});

test.each([undefined, '   :  '])("uses the device's time zone for offset %j", (offset) => {
  const exif = { DateTimeOriginal: '2027:05:20 14:30:00', OffsetTimeOriginal: offset };
  expect(new Date(parseExifTime(exif)).getHours()).toBe(14);
});

test.each([
  null,
  {},
  { DateTimeOriginal: '0000:00:00 00:00:00' },
  { DateTimeOriginal: '    :  :     :  :  ' },
])('returns null for %j', (exif) => {
  expect(parseExifTime(exif)).toBeNull();
});
