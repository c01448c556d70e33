// Each object lists every stored field of an entity with its default value. The keys are the
// column names in SQLite and the property names in data.json.

export const SCHEMA_VERSION = 1;

export const CATALOG_DEFAULTS = {
  id: '',
  name: '',
  locationText: '',
  defaultScript: 'hebrew',
  notes: '',
  createdAt: '',
  updatedAt: '',
};

export const MONUMENT_DEFAULTS = {
  id: '',
  catalogId: '',
  number: 1,
  plotRef: '',
  lat: null,
  lon: null,
  accuracyM: null,
  locationSource: 'none',
  heightCm: null,
  widthCm: null,
  thicknessCm: null,
  material: '',
  shape: '',
  decoration: '',
  condition: null,
  conditionNotes: '',
  remarks: '',
  recordedBy: '',
  lastPhotoNumber: 0,
  createdAt: '',
  updatedAt: '',
};

export const PERSON_DEFAULTS = {
  id: '',
  monumentId: '',
  order: 0,
  givenName: '',
  surname: '',
  fatherName: '',
  hebrewName: '',
  sex: 'unknown',
  birthDate: '',
  deathDate: '',
  birthDateOriginal: '',
  deathDateOriginal: '',
  isBirthDateComputed: false,
  isDeathDateComputed: false,
  notes: '',
};

export const PHOTO_DEFAULTS = {
  id: '',
  monumentId: '',
  fileName: '',
  order: 0,
  isMain: false,
  takenAt: '',
  width: 0,
  height: 0,
  sizeBytes: null,
  crc32: null,
  md5: null,
};

export const EPITAPH_BLOCK_DEFAULTS = {
  id: '',
  monumentId: '',
  order: 0,
  placement: 'front',
  script: 'hebrew',
  lines: [],
  positionNote: '',
  translation: '',
};

export const SNIPPET_DEFAULTS = {
  id: '',
  label: '',
  text: '',
  script: 'hebrew',
  meaning: '',
  category: '',
  builtIn: false,
};
