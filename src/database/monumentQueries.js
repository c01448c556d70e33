import { foldSearchText } from '../search/foldSearchText.js';

function createWhereClause(catalogId, { searchText = '' } = {}) {
  const term = foldSearchText(searchText);
  return {
    sql: 'catalogId = ? AND (instr(foldedNames, ?) OR instr(foldedEpitaph, ?))',
    params: [catalogId, term, term],
  };
}

export function listMonumentRows(connection, { catalogId, filter, limit }) {
  const where = createWhereClause(catalogId, filter);
  return connection.getAll(
    `SELECT id, number, plotRef, condition, personName, deathDate, personCount, mainPhotoFileName
     FROM monumentSummaries WHERE ${where.sql} ORDER BY number LIMIT ?`,
    [...where.params, limit],
  );
}

/** Returns the nearest monuments below and above `number` that pass `filter`, or null for each. */
export async function getAdjacentMonumentIds(connection, { catalogId, number, filter }) {
  const where = createWhereClause(catalogId, filter);
  const selectId = `SELECT id FROM monumentSummaries WHERE ${where.sql}`;
  const [adjacentIds] = await connection.getAll(
    `SELECT (${selectId} AND number < ? ORDER BY number DESC LIMIT 1) AS previousId,
            (${selectId} AND number > ? ORDER BY number LIMIT 1) AS nextId`,
    [...where.params, number, ...where.params, number],
  );
  return adjacentIds;
}
