const EXIF_TIME = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const UTC_OFFSET = /^[+-]\d{2}:\d{2}$/;

/**
 * The capture time as an ISO string, or null. Without OffsetTimeOriginal, which Android never
 * reports, the time is read in the device's time zone.
 */
export function parseExifTime(exif) {
  const match = EXIF_TIME.exec(exif?.DateTimeOriginal ?? '');
  if (!match) return null;
  const [, year, month, day, time] = match;
  const offset = UTC_OFFSET.test(exif.OffsetTimeOriginal) ? exif.OffsetTimeOriginal : '';
  const date = new Date(`${year}-${month}-${day}T${time}${offset}`);
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
}
