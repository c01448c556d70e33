const TIMESTAMPS = { createdAt: '2027-05-01T08:00:00.000Z', updatedAt: '2027-05-01T08:00:00.000Z' };

/** Returns a valid data.json document with one entity of each kind, and no optional field. */
export function buildDataFile() {
  const child = { monumentId: 'monument-1', order: 0 };
  return {
    schemaVersion: 1,
    catalogs: [
      {
        id: 'catalog-1',
        name: 'Riverside',
        locationText: 'Pinsk',
        defaultScript: 'hebrew',
        notes: '',
        ...TIMESTAMPS,
      },
    ],
    monuments: [
      {
        id: 'monument-1',
        catalogId: 'catalog-1',
        number: 7,
        plotRef: 'Row 2',
        lat: 52.1229,
        lon: 26.0951,
        accuracyM: 4,
        locationSource: 'gps',
        heightCm: 112.5,
        widthCm: null,
        thicknessCm: null,
        material: 'granite',
        shape: '',
        condition: 'good',
        conditionNotes: '',
        remarks: '',
        ...TIMESTAMPS,
      },
    ],
    persons: [
      {
        id: 'person-1',
        ...child,
        givenName: 'Сара',
        surname: 'Müller',
        fatherName: '',
        sex: 'f',
        birthDate: '',
        deathDate: '1911-03',
        birthDateOriginal: '',
        deathDateOriginal: '',
        notes: '',
      },
    ],
    photos: [
      {
        id: 'photo-1',
        ...child,
        fileName: 'monument-1_1.jpg',
        isMain: true,
        takenAt: TIMESTAMPS.createdAt,
        width: 3000,
        height: 4000,
      },
    ],
    epitaphBlocks: [
      { id: 'block-1', ...child, placement: 'front', script: 'hebrew', lines: ['פ״נ', 'שרה'] },
    ],
    snippets: [
      { id: 'snippet-1', label: 'here lies', text: 'פ״נ', script: 'hebrew', builtIn: false },
    ],
  };
}

/** Returns the bytes of `content`: bytes, a text, or a document to serialize. */
export function toBytes(content) {
  if (ArrayBuffer.isView(content)) return content;
  return new TextEncoder().encode(typeof content === 'string' ? content : JSON.stringify(content));
}
