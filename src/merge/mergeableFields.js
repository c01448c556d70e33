import { hasEpitaphText } from '../models/monumentRecord.js';
import { normalizeText } from '../models/normalizeText.js';

// A field is the unit of merging: its `columns` are taken from one side together.
// `getValue(entity)` returns a primitive to compare, or null when the field is empty.
// The two texts of an `isCombinable` field can both be kept.

export function toComparableText(text) {
  return normalizeText(text).trim();
}

export function toComparableLines(text) {
  return text.split('\n').map(toComparableText);
}

function defineField(name, getValue, columns = [name]) {
  return { name, columns, getValue, isCombinable: false };
}

function defineScalar(name) {
  return defineField(name, (entity) => entity[name]);
}

function defineText(name) {
  return defineField(name, (entity) => toComparableText(entity[name]) || null);
}

// Devices that each keep both texts get the same lines in different orders.
function getNotesValue(text) {
  return [...new Set(toComparableLines(text))].sort().join('\n').trim() || null;
}

function defineNotes(name) {
  return { ...defineField(name, (entity) => getNotesValue(entity[name])), isCombinable: true };
}

function defineDate(name, computedColumn) {
  const getValue = (person) => (person[name] ? `${person[name]} ${person[computedColumn]}` : null);
  return defineField(name, getValue, [name, computedColumn]);
}

function getPositionValue({ lat, lon, accuracyM, locationSource }) {
  return lat === null || lon === null ? null : `${lat} ${lon} ${accuracyM} ${locationSource}`;
}

// Blank lines before or between text count, because they shift the line numbers.
function getLinesValue(block) {
  const text = block.lines.map(toComparableText).join('\n').trimEnd();
  return text === '' ? null : `${block.script} ${text}`;
}

export function isBlankBlock(block) {
  return !hasEpitaphText([block]) && `${block.translation}${block.positionNote}`.trim() === '';
}

/** The fields of each entity type. Ids, timestamps, orders and counters are never compared. */
export const MERGEABLE_FIELDS = {
  catalog: [defineNotes('locationText'), defineNotes('notes')],
  monument: [
    defineScalar('number'),
    defineText('plotRef'),
    defineField('position', getPositionValue, ['lat', 'lon', 'accuracyM', 'locationSource']),
    ...['heightCm', 'widthCm', 'thicknessCm'].map(defineScalar),
    ...['material', 'shape'].map(defineText),
    defineNotes('decoration'),
    defineScalar('condition'),
    ...['conditionNotes', 'remarks'].map(defineNotes),
    defineText('recordedBy'),
  ],
  person: [
    ...['givenName', 'surname', 'fatherName', 'hebrewName'].map(defineText),
    defineField('sex', ({ sex }) => (sex === 'unknown' ? null : sex)),
    defineDate('birthDate', 'isBirthDateComputed'),
    defineDate('deathDate', 'isDeathDateComputed'),
    ...['birthDateOriginal', 'deathDateOriginal'].map(defineText),
    defineNotes('notes'),
  ],
  epitaphBlock: [
    defineField('placement', (block) => (isBlankBlock(block) ? null : block.placement)),
    defineField('lines', getLinesValue, ['lines', 'script']),
    ...['positionNote', 'translation'].map(defineText),
  ],
};
