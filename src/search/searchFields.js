import { getPersonName } from '../models/monumentRecord.js';

const LEADING_ZEROS = /\b0+(?=\d)/g;

/** Returns each distinct name of `person`. */
export function listPersonNames(person) {
  const names = [getPersonName(person), person.hebrewName.trim(), person.fatherName.trim()];
  return [...new Set(names)].filter(Boolean);
}

/** Returns the texts under which a plot is found: "B / 03" also as "B / 3". */
export function listPlotSpellings(plotRef) {
  return [...new Set([plotRef, plotRef.replace(LEADING_ZEROS, '')])];
}
