import {
  CATALOG_DEFAULTS,
  EPITAPH_BLOCK_DEFAULTS,
  MONUMENT_DEFAULTS,
  PERSON_DEFAULTS,
  PHOTO_DEFAULTS,
  SNIPPET_DEFAULTS,
} from '../models/entities.js';
import { createEmptyRecord } from '../models/monumentRecord.js';
import { createMonumentSummary } from './createMonumentSummary.js';
import { defineTable } from './defineTable.js';

export const catalogTable = defineTable('catalogs', CATALOG_DEFAULTS);
export const monumentTable = defineTable('monuments', MONUMENT_DEFAULTS);
export const snippetTable = defineTable('snippets', SNIPPET_DEFAULTS);

export const childTables = {
  persons: defineTable('persons', PERSON_DEFAULTS),
  photos: defineTable('photos', PHOTO_DEFAULTS),
  epitaphBlocks: defineTable('epitaphBlocks', EPITAPH_BLOCK_DEFAULTS),
};

export const summaryTable = defineTable(
  'monumentSummaries',
  createMonumentSummary(createEmptyRecord(MONUMENT_DEFAULTS)),
);
