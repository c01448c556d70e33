/**
 * Compares two partial ISO dates at the precision of the less precise one. Returns -1 or 1 when the
 * order is certain, and 0 when the dates overlap or one is empty.
 */
export function comparePartialDates(first, second) {
  const sharedLength = Math.min(first.length, second.length);
  const firstPrefix = first.slice(0, sharedLength);
  const secondPrefix = second.slice(0, sharedLength);
  if (firstPrefix === secondPrefix) return 0;
  return firstPrefix < secondPrefix ? -1 : 1;
}

export function isDeathBeforeBirth({ birthDate, deathDate }) {
  return comparePartialDates(deathDate, birthDate) < 0;
}
