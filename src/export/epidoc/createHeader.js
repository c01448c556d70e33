import { getConditionLabel } from '../../models/enums.js';
import { getPersonName } from '../../models/monumentRecord.js';
import { formatMonumentName } from '../exportNames.js';
import {
  createElement,
  createEmptyElement,
  createParagraphs,
  createTextElement,
} from './xmlElements.js';

const SEX_CODES = { m: 'M', f: 'F', unknown: 'U' };

// String(0.0000001) is "1e-7", which is no coordinate in <geo>.
const formatDegrees = (degrees) => degrees.toFixed(8).replace(/\.?0+$/, '');

function createTitleStatement(catalog, { monument, persons }) {
  const names = persons.map(getPersonName).filter(Boolean).join(', ');
  const title = [`${catalog.name}, no. ${monument.number}`, names].filter(Boolean).join(': ');
  const recorder = createTextElement('name', monument.recordedBy);
  return createElement('titleStmt', [
    createTextElement('title', title),
    recorder.length > 0
      ? createElement('respStmt', [createTextElement('resp', 'Recorded by'), recorder])
      : [],
  ]);
}

function createPhysicalDescription(monument) {
  const dimensions = [
    createTextElement('height', monument.heightCm),
    createTextElement('width', monument.widthCm),
    createTextElement('depth', monument.thicknessCm),
  ];
  const supportDescription = createElement('supportDesc', [
    createElement('support', [
      createTextElement('objectType', monument.shape),
      createTextElement('material', monument.material),
      createElement('dimensions', dimensions, { unit: 'cm' }),
    ]),
    createElement('condition', [
      createTextElement('p', getConditionLabel(monument.condition)),
      createParagraphs(monument.conditionNotes),
    ]),
  ]);
  return createElement('physDesc', [
    createElement('objectDesc', [supportDescription]),
    createElement('decoDesc', [createTextElement('decoNote', monument.decoration)]),
  ]);
}

function createPosition({ lat, lon, accuracyM, locationSource }) {
  if (lat === null || lon === null) return [];
  return createElement(
    'location',
    [
      createTextElement('geo', `${formatDegrees(lat)} ${formatDegrees(lon)}`),
      createTextElement('measure', accuracyM, { type: 'accuracy', unit: 'm' }),
    ],
    { type: locationSource },
  );
}

function createManuscriptDescription(catalog, monument) {
  return createElement('msDesc', [
    createElement('msIdentifier', [
      createTextElement('settlement', catalog.locationText),
      createTextElement('repository', catalog.name),
      createTextElement('idno', monument.number),
      createElement('altIdentifier', [createTextElement('idno', monument.plotRef)], {
        type: 'plot',
      }),
    ]),
    createPhysicalDescription(monument),
    createElement('history', [
      createElement('provenance', [createPosition(monument)], { type: 'observed' }),
    ]),
  ]);
}

function createEvent(name, date, originalText, isComputed) {
  if (date === '' && originalText === '') return [];
  const attributes = { when: date, type: isComputed && date !== '' ? 'computed' : null };
  return originalText === ''
    ? createEmptyElement(name, attributes)
    : createTextElement(name, originalText, attributes);
}

function createPerson(person, index) {
  const attributes = { n: index + 1, sex: SEX_CODES[person.sex] };
  const children = [
    createElement('persName', [
      createTextElement('forename', person.givenName),
      createTextElement('surname', person.surname),
      createTextElement('name', person.fatherName, { type: 'patronymic' }),
    ]),
    createTextElement('persName', person.hebrewName, { type: 'hebrew' }),
    createEvent('birth', person.birthDate, person.birthDateOriginal, person.isBirthDateComputed),
    createEvent('death', person.deathDate, person.deathDateOriginal, person.isDeathDateComputed),
    createTextElement('note', person.notes),
  ];
  const element = createElement('person', children, attributes);
  return element.length > 0 ? element : createEmptyElement('person', attributes);
}

export function createHeader(catalog, record) {
  const { monument, persons } = record;
  return createElement('teiHeader', [
    createElement('fileDesc', [
      createTitleStatement(catalog, record),
      createElement('publicationStmt', [
        createEmptyElement('authority'),
        createTextElement('idno', formatMonumentName(monument), { type: 'filename' }),
      ]),
      createElement('notesStmt', [createTextElement('note', catalog.notes, { type: 'catalog' })]),
      createElement('sourceDesc', [createManuscriptDescription(catalog, monument)]),
    ]),
    createElement('profileDesc', [
      createElement('particDesc', [createElement('listPerson', persons.map(createPerson))]),
    ]),
    createElement('revisionDesc', [
      createEmptyElement('change', { type: 'updated', when: monument.updatedAt }),
      createEmptyElement('change', { type: 'created', when: monument.createdAt }),
    ]),
  ]);
}
