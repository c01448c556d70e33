import { getWeekday } from '../dayNumbers.js';
import { toHebrewDate } from '../hebrewCalendar.js';
import { isEveOfNewYear } from './listDays.js';
import { resolveMention } from './resolveMention.js';

export const MAX_DAYS_UNTIL_BURIAL = 7;
// A weekday further from the partner than this is more likely misread than right.
const MAX_COUNTED_DISTANCE = 3;

/**
 * Resolves a death and its burial together, because they share words: the year comes once, and one
 * of them may give only a day or a weekday. Returns the two results of `resolveMention`.
 */
export function resolveFuneral(death, burial, context) {
  const deathResult = resolveMention(shareParts(death, burial, -1), context);
  const burialResult = resolveMention(shareParts(burial, death, 1), context);
  return [
    deriveFromPartner(death, deathResult, burial, burialResult, -1),
    deriveFromPartner(burial, burialResult, death, deathResult, 1),
  ];
}

function getMonth({ month, newMoon, festival }) {
  return month ?? newMoon?.month ?? festival?.month;
}

/** `direction` is -1 when `mention` is the earlier event and 1 when it is the later one. */
function shareParts(mention, partner, direction) {
  const shared = { ...mention, year: mention.year ?? partner.year };
  const [earlier, later] = direction < 0 ? [mention, partner] : [partner, mention];

  const crossesNewYear = getMonth(earlier) === 'Elul' && getMonth(later) === 'Tishri';
  // The eve of the new year is in Elul, and `listDays` tries both of the years that may date it.
  if (!mention.year && partner.year && crossesNewYear && !isEveOfNewYear(mention)) {
    shared.year = { ...partner.year, offset: direction, isOfNewYearEve: isEveOfNewYear(partner) };
  }
  if (getMonth(mention)) return shared;

  if (mention.newMoon && !partner.day) {
    return { ...shared, newMoon: { ...mention.newMoon, month: getMonth(partner) } };
  }
  const isInSameMonth = mention.day
    ? (earlier.day ?? 0) <= (later.day ?? 0)
    : direction < 0 && partner.day > MAX_COUNTED_DISTANCE;
  return isInSameMonth ? { ...shared, month: getMonth(partner) } : shared;
}

/** Finds the day near the partner's day that fits what `mention` says. */
function deriveFromPartner(mention, result, partner, partnerResult, direction) {
  if (partnerResult.days.length !== 1 || result.days.length === 1) return result;
  const nearbyDays = Array.from(
    { length: MAX_DAYS_UNTIL_BURIAL },
    (_, distance) => partnerResult.days[0] + direction * distance,
  );

  if (result.days.length > 1) {
    const days = result.days.filter((dayNumber) => nearbyDays.includes(dayNumber));
    return days.length === 1 ? { ...result, days } : result;
  }

  const dayNumber = findNearbyDay(mention, partner, nearbyDays, direction);
  if (dayNumber === undefined) return result;
  const code = direction < 0 ? 'COUNTED_FROM_BURIAL' : 'COUNTED_FROM_DEATH';
  return { ...result, days: [dayNumber], warnings: mention.day ? [] : [{ code }] };
}

function findNearbyDay(mention, partner, nearbyDays, direction) {
  if (mention.festival || (mention.day && getMonth(mention))) return undefined;

  const day = mention.day ?? (mention.newMoon && (mention.newMoon.isEve ? 29 : 1));
  if (day) return nearbyDays.find((dayNumber) => toHebrewDate(dayNumber).day === day);

  // Counting from a date that contradicts its own weekday would pass its error on.
  const partnerWeekday = getWeekday(nearbyDays[0]);
  if (partner.weekday && partner.weekday !== partnerWeekday) return undefined;
  if (mention.weekday) {
    const distance = ((mention.weekday - partnerWeekday) * direction + 7) % 7;
    return distance <= MAX_COUNTED_DISTANCE ? nearbyDays[distance] : undefined;
  }
  const later = direction < 0 ? partner : mention;
  return later.isNextDay ? nearbyDays[1] : undefined;
}
