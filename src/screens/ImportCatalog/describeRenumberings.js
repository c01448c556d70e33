import { formatInteger } from '../../models/formatQuantities.js';

const LISTED_COUNT = 3;

/** Returns "No. 5 → 215, No. 6 → 216 and 12 more" for a map from old to new numbers. */
export function describeRenumberings(renumberings) {
  const listedText = [...renumberings]
    .slice(0, LISTED_COUNT)
    .map(([from, to]) => `No.\u00A0${from}\u00A0→\u00A0${to}`)
    .join(', ');
  const remainingCount = renumberings.size - LISTED_COUNT;
  return remainingCount > 0
    ? `${listedText} and ${formatInteger(remainingCount)} more`
    : listedText;
}
