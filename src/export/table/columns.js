// A column is `{ header, width, getValue(row), getUrl?(row) }`. `width` counts characters, a value
// is a string, a number or null, and `row` is made by createTable.js.
import { getConditionLabel, SCRIPT_LABELS, SEX_LABELS } from '../../models/enums.js';
import { getMainPhoto, getPersonName } from '../../models/monumentRecord.js';
import {
  formatComputedMark,
  formatEpitaph,
  formatPerBlock,
  formatPerPerson,
  formatPersonNotes,
  formatPerPhoto,
} from './formatCells.js';

const defineColumn = (header, width, getValue) => ({ header, width, getValue });

const defineMonumentColumn = (header, width, field) =>
  defineColumn(header, width, (row) => row.monument[field]);

const definePersonColumn = (header, width, getText) =>
  defineColumn(header, width, (row) => formatPerPerson(row.persons, getText));

const defineBlockColumn = (header, width, getText) =>
  defineColumn(header, width, (row) => formatPerBlock(row.epitaphBlocks, getText));

const MONUMENT_COLUMNS = [
  defineColumn('Catalog', 18, (row) => row.catalog.name),
  defineMonumentColumn('No', 7, 'number'),
  defineMonumentColumn('Plot', 10, 'plotRef'),
  defineMonumentColumn('Lat', 12, 'lat'),
  defineMonumentColumn('Lon', 12, 'lon'),
  defineMonumentColumn('Accuracy', 8, 'accuracyM'),
  defineMonumentColumn('Height', 8, 'heightCm'),
  defineMonumentColumn('Width', 8, 'widthCm'),
  defineMonumentColumn('Thickness', 8, 'thicknessCm'),
  defineMonumentColumn('Material', 14, 'material'),
  defineMonumentColumn('Shape', 16, 'shape'),
  defineColumn('Condition', 14, (row) => getConditionLabel(row.monument.condition)),
];

const FULL_NAME_COLUMN = definePersonColumn(
  'Persons',
  30,
  (person) => getPersonName(person) || '(no name)',
);

const NAME_COLUMNS = [
  definePersonColumn('GivenName', 18, (person) => person.givenName),
  definePersonColumn('Surname', 18, (person) => person.surname),
  definePersonColumn('FatherName', 18, (person) => person.fatherName),
  definePersonColumn('Sex', 13, (person) => SEX_LABELS[person.sex]),
];

const DATE_AND_EPITAPH_COLUMNS = [
  definePersonColumn('BirthDate', 15, (person) => person.birthDate),
  definePersonColumn('DeathDate', 15, (person) => person.deathDate),
  defineColumn('Epitaph', 52, (row) => formatEpitaph(row.epitaphBlocks)),
];

const PHOTOS_COLUMN = defineColumn('Photos', 44, (row) =>
  formatPerPhoto(row.photos, (photo) => photo.fileName),
);

const REMARKS_COLUMN = defineMonumentColumn('Remarks', 36, 'remarks');

const PERSON_NUMBER_COLUMN = defineColumn('PersonNo', 8, (row) => row.personNumber);

const DETAIL_COLUMNS = [
  definePersonColumn('HebrewName', 26, (person) => person.hebrewName),
  definePersonColumn('BirthDateOriginal', 24, (person) => person.birthDateOriginal),
  definePersonColumn('DeathDateOriginal', 24, (person) => person.deathDateOriginal),
  definePersonColumn('BirthDateComputed', 8, (person) =>
    formatComputedMark(person.birthDate, person.isBirthDateComputed),
  ),
  definePersonColumn('DeathDateComputed', 8, (person) =>
    formatComputedMark(person.deathDate, person.isDeathDateComputed),
  ),
  defineColumn('PersonNotes', 30, (row) => formatPersonNotes(row.persons)),
  defineColumn('PersonCount', 8, (row) => row.personCount),
  defineBlockColumn('Translation', 52, (block) => block.translation),
  defineBlockColumn('Script', 16, (block) => SCRIPT_LABELS[block.script]),
  defineBlockColumn('TextPosition', 24, (block) => block.positionNote),
  defineMonumentColumn('Decoration', 28, 'decoration'),
  defineMonumentColumn('ConditionNotes', 28, 'conditionNotes'),
  defineMonumentColumn('LocationSource', 8, 'locationSource'),
  defineColumn('PhotoCount', 8, (row) => row.photos.length),
];

const PHOTO_DETAIL_COLUMNS = [
  {
    ...defineColumn('MainPhoto', 44, (row) => getMainPhoto(row.photos)?.fileName ?? ''),
    getUrl: (row) => getMainPhoto(row.photos)?.url,
  },
  defineColumn('PhotoTakenAt', 26, (row) => formatPerPhoto(row.photos, (photo) => photo.takenAt)),
];

const RECORD_COLUMNS = [
  defineMonumentColumn('RecordedBy', 14, 'recordedBy'),
  defineMonumentColumn('CreatedAt', 26, 'createdAt'),
  defineMonumentColumn('UpdatedAt', 26, 'updatedAt'),
];

/** `rowMode` is 'monument' or 'person'. */
export function getColumns({ rowMode, hasPhotoNames }) {
  const isPerPerson = rowMode === 'person';
  return [
    ...MONUMENT_COLUMNS,
    ...(isPerPerson ? NAME_COLUMNS : [FULL_NAME_COLUMN]),
    ...DATE_AND_EPITAPH_COLUMNS,
    ...(hasPhotoNames ? [PHOTOS_COLUMN] : []),
    REMARKS_COLUMN,
    ...(isPerPerson ? [PERSON_NUMBER_COLUMN] : NAME_COLUMNS),
    ...DETAIL_COLUMNS,
    ...(hasPhotoNames ? PHOTO_DETAIL_COLUMNS : []),
    ...RECORD_COLUMNS,
  ];
}
