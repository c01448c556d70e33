import { SCHEMA_VERSION } from '../models/entities.js';
import { CHILD_COLLECTIONS } from '../models/monumentRecord.js';
import { writeFileAtomically } from '../storage/writeFile.js';

export const DATA_FILE_NAME = 'data.json';

const ITEMS_PER_PAGE = 100;

function* serializeList(name, items, selectEntities = (item) => item) {
  yield `,\n"${name}":[`;
  let separator = '\n';
  for (let start = 0; start < items.length; start += ITEMS_PER_PAGE) {
    const entities = items.slice(start, start + ITEMS_PER_PAGE).flatMap(selectEntities);
    if (entities.length === 0) continue;
    yield separator + JSON.stringify(entities).slice(1, -1);
    separator = ',\n';
  }
  yield ']';
}

function* serializeText({ catalogs, records, snippets }) {
  yield `{"schemaVersion":${SCHEMA_VERSION}`;
  yield* serializeList('catalogs', catalogs);
  yield* serializeList('monuments', records, (record) => record.monument);
  for (const collection of CHILD_COLLECTIONS) {
    yield* serializeList(collection, records, (record) => record[collection]);
  }
  yield* serializeList('snippets', snippets);
  yield '}\n';
}

/** Yields the bytes of the data.json of `dataset`, one page at a time. */
export function* serializeDataset(dataset) {
  const encoder = new TextEncoder();
  for (const text of serializeText(dataset)) yield encoder.encode(text);
}

/** Writes `dataset` as a bare data.json to the unused `path`, which ends complete or absent. */
export function writeDataFile(services, path, dataset, yieldIfDue) {
  return writeFileAtomically(services, path, async (writer) => {
    for (const bytes of serializeDataset(dataset)) {
      writer.write(bytes);
      await yieldIfDue();
    }
  });
}
