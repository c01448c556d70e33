import { EMPTY_FILTER, isDecadeCategory } from '../search/monumentFilter.js';
import { parseSearchQuery } from '../search/parseSearchQuery.js';
import { CATEGORY_SQL, createFilterClause, DEATH_DECADE_SQL } from './createFilterClause.js';

export const FIRST_PAGE_SIZE = 30;

// Left to choose, SQLite takes the narrower summariesByProgress and then reads every row.
const SUMMARIES = 'monumentSummaries AS summary INDEXED BY summariesByNumber';

const ROW_COLUMNS =
  'id, number, plotRef, condition, personName, deathDate, personCount, mainPhotoFileName';

// JSON columns cost less than two more queries, and only the rows on screen are parsed.
const SEARCHED_TEXT_COLUMNS = `
  (SELECT json_group_array(json_object('order', "order", 'givenName', givenName,
    'surname', surname, 'fatherName', fatherName, 'hebrewName', hebrewName))
   FROM persons WHERE monumentId = summary.id) AS personsJson,
  (SELECT json_group_array(json_object('order', "order", 'placement', placement,
    'lines', json(lines), 'translation', translation))
   FROM epitaphBlocks WHERE monumentId = summary.id) AS epitaphBlocksJson`;

/** Returns the `{ persons, epitaphBlocks }` of a row that a search returned. */
export function parseSearchedText({ personsJson, epitaphBlocksJson }) {
  const parseList = (json) => JSON.parse(json).sort((first, second) => first.order - second.order);
  return { persons: parseList(personsJson), epitaphBlocks: parseList(epitaphBlocksJson) };
}

/**
 * Returns the first `limit` list rows by number. A search for a number puts that monument first.
 * The rows of a search can be passed to `parseSearchedText`.
 */
export function listMonumentRows(
  connection,
  { catalogId, filter = EMPTY_FILTER, isDescending = false, limit = FIRST_PAGE_SIZE },
) {
  const where = createFilterClause(catalogId, filter);
  const query = parseSearchQuery(filter.searchText);
  const columns = query ? `${ROW_COLUMNS}, ${SEARCHED_TEXT_COLUMNS}` : ROW_COLUMNS;
  const numberOrder = isDescending ? 'number DESC' : 'number';
  const order = query?.number
    ? { sql: `number = ? DESC, ${numberOrder}`, params: [query.number] }
    : { sql: numberOrder, params: [] };
  return connection.getAll(
    `SELECT ${columns} FROM ${SUMMARIES} WHERE ${where.sql} ORDER BY ${order.sql} LIMIT ?`,
    [...where.params, ...order.params, limit],
  );
}

export async function getMonumentRow(connection, { catalogId, number }) {
  const [row] = await connection.getAll(
    `SELECT ${ROW_COLUMNS} FROM ${SUMMARIES} WHERE catalogId = ? AND number = ?`,
    [catalogId, number],
  );
  return row ?? null;
}

/** Returns the nearest monuments below and above `number` that pass `filter`, or null for each. */
export async function getAdjacentMonumentIds(connection, { catalogId, number, filter }) {
  const where = createFilterClause(catalogId, filter);
  const selectId = `SELECT id FROM ${SUMMARIES} WHERE ${where.sql}`;
  const [adjacentIds] = await connection.getAll(
    `SELECT (${selectId} AND number < ? ORDER BY number DESC LIMIT 1) AS previousId,
            (${selectId} AND number > ? ORDER BY number LIMIT 1) AS nextId`,
    [...where.params, number, ...where.params, number],
  );
  return adjacentIds;
}

async function countEachCategory(connection, catalogId, filter) {
  const where = createFilterClause(catalogId, filter);
  const columns = Object.entries(CATEGORY_SQL).map(
    ([category, sql]) => `count(*) FILTER (WHERE ${sql}) AS "${category}"`,
  );
  const [counts] = await connection.getAll(
    `SELECT ${columns.join()} FROM ${SUMMARIES} WHERE ${where.sql}`,
    where.params,
  );
  return counts;
}

/**
 * Returns `{ [category]: count }` of the monuments that match the search of `filter`, for every
 * named category and for the decade of `filter`, if it has one.
 */
export async function countMonuments(connection, { catalogId, filter = EMPTY_FILTER }) {
  const counts = await countEachCategory(connection, catalogId, { ...filter, category: 'all' });
  if (!isDecadeCategory(filter.category)) return counts;
  const decadeCounts = await countEachCategory(connection, catalogId, filter);
  return { ...counts, [filter.category]: decadeCounts.all };
}

/** Returns `{ number, lat, lon, condition }` of the monuments that pass `filter`, by number. */
export function listMonumentPositions(connection, { catalogId, filter }) {
  const where = createFilterClause(catalogId, filter);
  return connection.getAll(
    `SELECT number, lat, lon, condition FROM ${SUMMARIES} WHERE ${where.sql} ORDER BY number`,
    where.params,
  );
}

/** Returns `{ decade, personCount }` in ascending order. `decade` is null without a death date. */
export function countPersonsByDeathDecade(connection, catalogId) {
  return connection.getAll(
    `SELECT ${DEATH_DECADE_SQL} AS decade, count(*) AS personCount
     FROM monuments JOIN persons ON persons.monumentId = monuments.id
     WHERE catalogId = ? GROUP BY decade ORDER BY decade`,
    [catalogId],
  );
}
