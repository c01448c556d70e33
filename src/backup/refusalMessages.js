import { formatByteSize, formatInteger } from '../models/formatQuantities.js';
import {
  MAX_DATA_FILE_BYTES,
  MAX_MONUMENTS_PER_CATALOG,
  MAX_MONUMENTS_PER_DEVICE,
} from '../models/limits.js';

const ENTITY_NOUNS = {
  catalogs: 'catalog',
  monuments: 'monument',
  persons: 'person',
  photos: 'photo',
  epitaphBlocks: 'epitaph block',
  snippets: 'snippet',
};

const FIELD_NOUNS = {
  id: 'identity',
  catalogId: 'catalog',
  monumentId: 'monument',
  lat: 'latitude',
  lon: 'longitude',
  accuracyM: 'accuracy',
  heightCm: 'height',
  widthCm: 'width',
  thicknessCm: 'thickness',
  createdAt: 'time of creation',
  updatedAt: 'time of last change',
  takenAt: 'time',
  sizeBytes: 'size',
  crc32: 'check value',
  md5: 'check value',
};

const NEXT_STEP = 'Use another copy or an earlier backup.';

const describeEntry = ({ collection, index }) =>
  `${ENTITY_NOUNS[collection]} entry ${formatInteger(index + 1)}`;

const describeField = (field = 'content') =>
  FIELD_NOUNS[field] ?? field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

function describeShortage({ missingBytes }) {
  const amount = missingBytes === undefined ? 'some space' : formatByteSize(missingBytes);
  return `Not enough space on this device. Free ${amount} and try again.`;
}

/** The `messages` of `getErrorMessage` for a file that restore or import refuses. */
export const REFUSAL_MESSAGES = {
  UNSUPPORTED_VERSION: 'Backup made by a newer version. Update Lapidarium and try again.',
  NOT_A_BACKUP:
    'This file is not a Lapidarium backup. Choose a file made with “Create backup now” or “Send catalog”.',
  NESTED_ARCHIVE: 'This file holds another ZIP file. Unpack it once, and choose the file inside.',
  FILE_EMPTY: 'This file is empty. Copy it to this device again.',
  FILE_UNREADABLE: 'This file could not be read. Copy it to this device and choose it again.',
  NEEDS_COPY:
    'This file cannot be read where it is. Choose it once more, and it will be copied to this device first.',
  ARCHIVE_DAMAGED: `This file is incomplete or damaged, perhaps from an interrupted copy. ${NEXT_STEP}`,
  ARCHIVE_ENCRYPTED: 'This file is protected by a password. Zip it again without one.',
  ARCHIVE_UNSUPPORTED:
    'This file is compressed in a way that Lapidarium cannot read. Zip it again with standard compression or none.',
  SEVERAL_BACKUPS: 'This file holds more than one backup. Zip each of them on its own.',
  WRONG_ENCODING:
    'The text in this file was saved in a way that garbles its letters. Use the original backup, or save the edited file again as UTF-8.',
  MALFORMED_JSON: `The records in this file are cut off or garbled. ${NEXT_STEP}`,
  MISSING_LIST: ({ collection }) =>
    `This file has no list of ${ENTITY_NOUNS[collection]}s. ${NEXT_STEP}`,
  INVALID_VALUE: (details) =>
    `In this file, ${describeEntry(details)} has a missing or invalid ${describeField(details.field)}. ${NEXT_STEP}`,
  DANGLING_REFERENCE: (details) =>
    `In this file, ${describeEntry(details)} belongs to a ${details.collection === 'monuments' ? 'catalog' : 'monument'} that is missing. ${NEXT_STEP}`,
  DUPLICATE_ID: (details) =>
    `In this file, ${describeEntry(details)} repeats an earlier one. ${NEXT_STEP}`,
  DUPLICATE_NUMBER: ({ number, catalogName }) =>
    `In this file, two monuments of “${catalogName}” have the number ${number}. ${NEXT_STEP}`,
  DUPLICATE_FILE_NAME: `In this file, two photos have the same name. ${NEXT_STEP}`,
  UNSAFE_FILE_NAME: `This file names something that is not a photo in its photos folder. ${NEXT_STEP}`,
  DATA_FILE_TOO_LARGE: `The records in this file take more than ${MAX_DATA_FILE_BYTES / 2 ** 20} MB, which is the limit. Send its catalogs one by one instead.`,
  TOO_MANY_MONUMENTS: ({ monumentCount }) =>
    `This file has ${formatInteger(monumentCount)} monuments. A device holds up to ${formatInteger(MAX_MONUMENTS_PER_DEVICE)}.`,
  CATALOG_TOO_LARGE: ({ catalogName }) =>
    `The catalog “${catalogName}” has more than ${formatInteger(MAX_MONUMENTS_PER_CATALOG)} monuments, which is the limit.`,
  STORAGE_FULL: describeShortage,
};
