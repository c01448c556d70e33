export const SCRIPTS = ['hebrew', 'latin', 'cyrillic'];
export const CONDITIONS = ['good', 'damaged', 'fragmentary', 'illegible', 'lost'];
export const PLACEMENTS = ['front', 'back', 'left', 'right', 'base', 'top'];
export const SEXES = ['m', 'f', 'unknown'];
export const LOCATION_SOURCES = ['gps', 'manual', 'none'];

export const SCRIPT_LABELS = { hebrew: 'Hebrew', latin: 'Latin', cyrillic: 'Cyrillic' };
export const SEX_LABELS = { m: 'Male', f: 'Female', unknown: 'Unknown' };

export const PLACEMENT_LABELS = {
  front: 'Front',
  back: 'Back',
  left: 'Left side',
  right: 'Right side',
  base: 'Base',
  top: 'Top',
};

const CONDITION_LABELS = {
  good: 'Good',
  damaged: 'Damaged',
  fragmentary: 'Fragmentary',
  illegible: 'Illegible',
  lost: 'Lost',
};

export function getConditionLabel(condition) {
  return condition === null ? 'Not assessed' : CONDITION_LABELS[condition];
}

/** Converts a `{ value: label }` table to the `[{ value, label }]` list that controls take. */
export function toOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
