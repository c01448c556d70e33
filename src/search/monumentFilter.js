import { CONDITIONS, getConditionLabel } from '../models/enums.js';
import { parseSearchQuery } from './parseSearchQuery.js';

// A filter is `{ category, searchText }`. A category is a key of CATEGORY_LABELS or, for the
// monuments with a death in one decade, the decade's first year.
export const EMPTY_FILTER = { category: 'all', searchText: '' };

export function getConditionCategory(condition) {
  return condition ?? 'notAssessed';
}

export const CONDITION_VALUES = [...CONDITIONS, null];

export const CATEGORY_LABELS = {
  all: 'All',
  noEpitaph: 'No epitaph',
  noPhoto: 'No photo',
  noLocation: 'No location',
  ...Object.fromEntries(
    CONDITION_VALUES.map((value) => [getConditionCategory(value), getConditionLabel(value)]),
  ),
};

export function isDecadeCategory(category) {
  return typeof category === 'number';
}

export function getCategoryLabel(category) {
  return isDecadeCategory(category) ? `Died in the ${category}s` : CATEGORY_LABELS[category];
}

export function isFilterActive({ category, searchText }) {
  return category !== 'all' || parseSearchQuery(searchText) !== null;
}
