import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

// `timestamp` and `now` are ISO strings or epoch milliseconds.

/** Returns "today", "yesterday", "12 Aug" or "12 Aug 2025". */
export function formatDay(timestamp, now) {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "today at 14:32". */
export function formatDayAndTime(timestamp, now) {
  return `${formatDay(timestamp, now)} at ${format(timestamp, 'HH:mm')}`;
}

/** Returns "just now", "5 min ago", "today at 14:32", or the day. */
export function formatRelativeTime(timestamp, now) {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount === 0) return 'just now';
  if (minuteCount > 0 && minuteCount < 60) return `${minuteCount} min ago`;
  const isToday = differenceInCalendarDays(now, timestamp) === 0;
  return isToday ? formatDayAndTime(timestamp, now) : formatDay(timestamp, now);
}
