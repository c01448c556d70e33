import { formatPartialDate } from '../../dates/formatPartialDate.js';
import { formatAccuracy, formatCoordinates } from '../../location/positions.js';
import { getConditionLabel, PLACEMENT_LABELS, SEX_LABELS } from '../../models/enums.js';
import { getPersonName } from '../../models/monumentRecord.js';

const FIELD_LABELS = {
  locationText: 'Cemetery location',
  notes: 'Notes',
  number: 'Number',
  plotRef: 'Section, row, plot',
  position: 'Location',
  heightCm: 'Height',
  widthCm: 'Width',
  thicknessCm: 'Thickness',
  material: 'Material',
  shape: 'Shape',
  decoration: 'Decoration',
  condition: 'Condition',
  conditionNotes: 'Condition notes',
  remarks: 'Remarks',
  recordedBy: 'Recorded by',
  givenName: 'Given name',
  surname: 'Surname',
  fatherName: 'Father’s name',
  hebrewName: 'Hebrew name',
  sex: 'Sex',
  birthDate: 'Birth date',
  deathDate: 'Death date',
  birthDateOriginal: 'Birth date as written',
  deathDateOriginal: 'Death date as written',
  placement: 'Placement',
  lines: 'Epitaph',
  positionNote: 'Position note',
  translation: 'Translation',
};

const SOURCE_LABELS = { gps: 'GPS', manual: 'Entered manually' };

function formatPosition(position) {
  const accuracyText = position.accuracyM !== null && `±${formatAccuracy(position)}`;
  const origin = [SOURCE_LABELS[position.locationSource], accuracyText].filter(Boolean).join(', ');
  return `${formatCoordinates(position)}\n${origin}`.trim();
}

function formatDate(isoDate, isComputed) {
  return `${formatPartialDate(isoDate)}${isComputed ? ' (computed)' : ''}`;
}

const VALUE_FORMATTERS = {
  number: ({ number }) => `No. ${number}`,
  position: formatPosition,
  heightCm: ({ heightCm }) => `${heightCm} cm`,
  widthCm: ({ widthCm }) => `${widthCm} cm`,
  thicknessCm: ({ thicknessCm }) => `${thicknessCm} cm`,
  condition: ({ condition }) => getConditionLabel(condition),
  sex: ({ sex }) => SEX_LABELS[sex],
  birthDate: (person) => formatDate(person.birthDate, person.isBirthDateComputed),
  deathDate: (person) => formatDate(person.deathDate, person.isDeathDateComputed),
  placement: ({ placement }) => PLACEMENT_LABELS[placement],
  lines: ({ lines }) => lines.join('\n'),
};

export function formatFieldValue(field, entity) {
  return VALUE_FORMATTERS[field.name]?.(entity) ?? entity[field.name].trim();
}

function getSubject({ entityType, local, localRecord }) {
  if (entityType === 'catalog') return 'Whole catalog';
  const person = entityType === 'person' ? local : localRecord.persons[0];
  const parts = [`No. ${localRecord.monument.number}`];
  if (entityType === 'epitaphBlock') parts.push(PLACEMENT_LABELS[local.placement]);
  else if (person) parts.push(getPersonName(person));
  return parts.filter(Boolean).join(' · ');
}

/** Returns the `subject` ("No. 12 · Sara Levin") and the `fieldLabel` of a difference. */
export function describeDifference(difference) {
  return { subject: getSubject(difference), fieldLabel: FIELD_LABELS[difference.field.name] };
}
