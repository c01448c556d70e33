// prettier-ignore
export const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];

/** Formats a partial ISO date as "20 May 1892", "Mar 1874" or "1868"; '' stays ''. */
export function formatPartialDate(isoDate) {
  return joinDateParts(isoDate, (month) => MONTH_NAMES[month - 1].slice(0, 3));
}

/** As `formatPartialDate`, with the full name of the month. */
export function formatLongDate(isoDate) {
  return joinDateParts(isoDate, (month) => MONTH_NAMES[month - 1]);
}

function joinDateParts(isoDate, formatMonth) {
  if (isoDate === '') return '';
  const [year, month, day] = isoDate.split('-').map(Number);
  return [day, month && formatMonth(month), year].filter(Boolean).join(' ');
}

/** Returns the partial ISO form; `month` and `day` are optional. */
export function toIsoDate({ year, month, day }) {
  const monthAndDay = [month, day].filter(Boolean).map((part) => String(part).padStart(2, '0'));
  return [String(year).padStart(4, '0'), ...monthAndDay].join('-');
}
