import { SIGNATURE_COLUMNS } from './createMonumentSummary.js';

const createVersionTrigger = (event, row) => `
CREATE TRIGGER versionMonumentOn${event} AFTER ${event} ON monuments BEGIN
  INSERT INTO monumentVersions
    VALUES (${row}.id, coalesce((SELECT value FROM settings WHERE key = 'dataVersion'), 0))
    ON CONFLICT (id) DO UPDATE SET dataVersion = excluded.dataVersion;
END;`;

export const SCHEMA_V1 = `
CREATE TABLE catalogs (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  locationText TEXT NOT NULL,
  defaultScript TEXT NOT NULL,
  notes TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);

CREATE TABLE monuments (
  id TEXT PRIMARY KEY,
  catalogId TEXT NOT NULL REFERENCES catalogs ON DELETE CASCADE,
  number INTEGER NOT NULL,
  plotRef TEXT NOT NULL,
  lat REAL,
  lon REAL,
  accuracyM REAL,
  locationSource TEXT NOT NULL,
  heightCm REAL,
  widthCm REAL,
  thicknessCm REAL,
  material TEXT NOT NULL,
  shape TEXT NOT NULL,
  decoration TEXT NOT NULL,
  condition TEXT,
  conditionNotes TEXT NOT NULL,
  remarks TEXT NOT NULL,
  recordedBy TEXT NOT NULL,
  lastPhotoNumber INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  UNIQUE (catalogId, number)
);

CREATE TABLE persons (
  id TEXT PRIMARY KEY,
  monumentId TEXT NOT NULL REFERENCES monuments ON DELETE CASCADE,
  "order" INTEGER NOT NULL,
  givenName TEXT NOT NULL,
  surname TEXT NOT NULL,
  fatherName TEXT NOT NULL,
  hebrewName TEXT NOT NULL,
  sex TEXT NOT NULL,
  birthDate TEXT NOT NULL,
  deathDate TEXT NOT NULL,
  birthDateOriginal TEXT NOT NULL,
  deathDateOriginal TEXT NOT NULL,
  isBirthDateComputed INTEGER NOT NULL,
  isDeathDateComputed INTEGER NOT NULL,
  notes TEXT NOT NULL
);
CREATE INDEX personsByMonument ON persons (monumentId);

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  monumentId TEXT NOT NULL REFERENCES monuments ON DELETE CASCADE,
  fileName TEXT NOT NULL UNIQUE,
  "order" INTEGER NOT NULL,
  isMain INTEGER NOT NULL,
  takenAt TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  sizeBytes INTEGER,
  crc32 INTEGER,
  md5 TEXT,
  -- Epoch ms, for this device only. A file modified later may no longer match crc32.
  insertedAt INTEGER NOT NULL DEFAULT (CAST(unixepoch('subsec') * 1000 AS INTEGER))
);
CREATE INDEX photosByMonument ON photos (monumentId);

CREATE TABLE epitaphBlocks (
  id TEXT PRIMARY KEY,
  monumentId TEXT NOT NULL REFERENCES monuments ON DELETE CASCADE,
  "order" INTEGER NOT NULL,
  placement TEXT NOT NULL,
  script TEXT NOT NULL,
  lines TEXT NOT NULL,
  positionNote TEXT NOT NULL,
  translation TEXT NOT NULL
);
CREATE INDEX epitaphBlocksByMonument ON epitaphBlocks (monumentId);

CREATE TABLE snippets (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  text TEXT NOT NULL,
  script TEXT NOT NULL,
  meaning TEXT NOT NULL,
  category TEXT NOT NULL,
  builtIn INTEGER NOT NULL
);

-- Device settings and app metadata, as JSON values. A restore leaves them.
CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

-- Derived from a monument record, in the transaction that writes it. Lists, filters, search and
-- the plan read only this table.
CREATE TABLE monumentSummaries (
  id TEXT PRIMARY KEY REFERENCES monuments ON DELETE CASCADE,
  catalogId TEXT NOT NULL,
  number INTEGER NOT NULL,
  plotRef TEXT NOT NULL,
  lat REAL,
  lon REAL,
  condition TEXT,
  personName TEXT NOT NULL,
  deathDate TEXT NOT NULL,
  personCount INTEGER NOT NULL,
  photoCount INTEGER NOT NULL,
  mainPhotoFileName TEXT,
  hasEpitaph INTEGER NOT NULL,
  ${SIGNATURE_COLUMNS.map((column) => `${column} INTEGER NOT NULL`).join()},
  indexedNames TEXT NOT NULL,
  indexedText TEXT NOT NULL
);
-- Covers the filters, their counts, the plan and the first step of a search.
CREATE INDEX summariesByNumber ON monumentSummaries (
  catalogId, number, condition, hasEpitaph, photoCount, lat, lon, ${SIGNATURE_COLUMNS.join()}
);
CREATE INDEX summariesByProgress ON monumentSummaries (catalogId, hasEpitaph, photoCount);

-- The data version at which each monument was last written or deleted. It lets a snapshot read
-- pages between saves, and then read again only the monuments that changed meanwhile. It also
-- tells which monuments changed since a backup.
CREATE TABLE monumentVersions (id TEXT PRIMARY KEY, dataVersion INTEGER NOT NULL) WITHOUT ROWID;
CREATE INDEX monumentsByVersion ON monumentVersions (dataVersion);
${createVersionTrigger('INSERT', 'new')}
${createVersionTrigger('UPDATE', 'new')}
${createVersionTrigger('DELETE', 'old')}

-- The states from before a restore, an import or an undo, and the photo files that they refer to.
CREATE TABLE keptStates (
  id INTEGER PRIMARY KEY,
  fileName TEXT NOT NULL,
  replacedBy TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  monumentCount INTEGER NOT NULL
);
CREATE TABLE keptPhotoFiles (
  fileName TEXT NOT NULL,
  keptStateId INTEGER NOT NULL REFERENCES keptStates ON DELETE CASCADE,
  PRIMARY KEY (fileName, keptStateId)
) WITHOUT ROWID;

-- Files whose row was deleted. The entry commits with the deletion, so an interrupted cleanup
-- resumes at the next start, and a file that was never listed here is never deleted.
CREATE TABLE releasedPhotoFiles (fileName TEXT PRIMARY KEY);
CREATE TRIGGER releasePhotoFile AFTER DELETE ON photos BEGIN
  INSERT OR IGNORE INTO releasedPhotoFiles VALUES (old.fileName);
END;
CREATE TRIGGER releaseKeptPhotoFile AFTER DELETE ON keptPhotoFiles BEGIN
  INSERT OR IGNORE INTO releasedPhotoFiles VALUES (old.fileName);
END;
`;
