import { z } from 'zod';
import {
  CATALOG_DEFAULTS,
  EPITAPH_BLOCK_DEFAULTS,
  MONUMENT_DEFAULTS,
  PERSON_DEFAULTS,
  PHOTO_DEFAULTS,
  SNIPPET_DEFAULTS,
} from '../models/entities.js';
import { CONDITIONS, LOCATION_SOURCES, PLACEMENTS, SCRIPTS, SEXES } from '../models/enums.js';
import { MAX_DIMENSION_CM, MAX_MONUMENT_NUMBER } from '../models/limits.js';
import { normalizeText } from '../models/normalizeText.js';

const ISO_TIMESTAMP = /^\d{4}-\d\d-\d\d([T ]|$)/;
const PARTIAL_DATE = /^(\d{4}(-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01]))?)?)?$/;

const isTimestamp = (text) => ISO_TIMESTAMP.test(text) && !Number.isNaN(Date.parse(text));

// Values are checked as SQLite will store them, so that what is restored can be restored again.
const storedText = z.string().transform(normalizeText);
const id = storedText.refine((text) => text !== '');
// Timestamps are ordered as text, so they need one time zone.
const timestamp = z
  .string()
  .refine(isTimestamp)
  .transform((text) => new Date(text).toISOString())
  .refine((text) => ISO_TIMESTAMP.test(text));
const count = z.int().min(0);
const dimension = z.number().positive().max(MAX_DIMENSION_CM);
const partialDate = z.string().regex(PARTIAL_DATE);

/**
 * Returns the schema of the entity with `defaults`. A field of `required` must be present. Any
 * other field takes its default when it is absent or null, and otherwise follows its entry in
 * `optional` or has the type of its default. Unknown fields are dropped.
 */
function defineEntity(defaults, required, optional) {
  const schema = z.object(
    Object.fromEntries(
      Object.entries(defaults).map(([field, value]) => {
        const defaultSchema = typeof value === 'boolean' ? z.boolean() : z.string();
        return [field, required[field] ?? (optional[field] ?? defaultSchema).nullish()];
      }),
    ),
  );
  const fields = Object.keys(defaults);
  return schema.transform((entity) => {
    for (const field of fields) entity[field] ??= defaults[field];
    return entity;
  });
}

const timestamps = { createdAt: timestamp, updatedAt: timestamp };
const childIds = { id, monumentId: id };

// The keys are the lists of data.json, each after the lists that it refers to.
export const ENTITY_SCHEMAS = {
  catalogs: defineEntity(
    CATALOG_DEFAULTS,
    { id, name: storedText.refine((text) => /\S/.test(text)), ...timestamps },
    { defaultScript: z.enum(SCRIPTS) },
  ),
  monuments: defineEntity(
    MONUMENT_DEFAULTS,
    {
      id,
      catalogId: id,
      number: count.max(MAX_MONUMENT_NUMBER),
      ...timestamps,
    },
    {
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
      accuracyM: z.number().min(0),
      locationSource: z.enum(LOCATION_SOURCES),
      heightCm: dimension,
      widthCm: dimension,
      thicknessCm: dimension,
      condition: z.enum(CONDITIONS),
      lastPhotoNumber: count.max(999_999_999),
    },
  ),
  persons: defineEntity(PERSON_DEFAULTS, childIds, {
    order: count,
    sex: z.enum(SEXES),
    birthDate: partialDate,
    deathDate: partialDate,
  }),
  photos: defineEntity(
    PHOTO_DEFAULTS,
    { ...childIds, fileName: z.string() },
    {
      order: count,
      takenAt: z.string().refine((text) => text === '' || isTimestamp(text)),
      width: count,
      height: count,
      sizeBytes: count,
      crc32: count.max(0xffffffff),
      md5: z.string().regex(/^[0-9a-f]{32}$/),
    },
  ),
  epitaphBlocks: defineEntity(EPITAPH_BLOCK_DEFAULTS, childIds, {
    order: count,
    placement: z.enum(PLACEMENTS),
    script: z.enum(SCRIPTS),
    lines: z.array(z.string()),
  }),
  snippets: defineEntity(SNIPPET_DEFAULTS, { id }, { script: z.enum(SCRIPTS) }),
};
