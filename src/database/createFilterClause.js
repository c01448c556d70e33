import { CONDITIONS } from '../models/enums.js';
import { EMPTY_FILTER, isDecadeCategory } from '../search/monumentFilter.js';
import { parseSearchQuery } from '../search/parseSearchQuery.js';
import { SIGNATURE_COLUMNS } from './createMonumentSummary.js';

// A clause is `{ sql, params }` over the table monumentSummaries, aliased `summary`.

export const CATEGORY_SQL = {
  all: 'TRUE',
  noEpitaph: 'NOT hasEpitaph',
  noPhoto: 'photoCount = 0',
  noLocation: 'lat IS NULL',
  ...Object.fromEntries(CONDITIONS.map((condition) => [condition, `condition IS '${condition}'`])),
  notAssessed: 'condition IS NULL',
};

export const DEATH_DECADE_SQL = "CAST(substr(NULLIF(persons.deathDate, ''), 1, 3) AS INTEGER) * 10";

function createClause(sql, ...params) {
  return { sql, params };
}

function joinClauses(operator, clauses) {
  return {
    sql: `(${clauses.map((clause) => clause.sql).join(` ${operator} `)})`,
    params: clauses.flatMap((clause) => clause.params),
  };
}

function createPatternClause(column, patterns) {
  const clauses = patterns.map((pattern) =>
    pattern.includes('?')
      ? createClause(`${column} GLOB ?`, `*${pattern}*`)
      : createClause(`instr(${column}, ?)`, pattern),
  );
  return joinClauses('OR', clauses);
}

function createSearchClause({ number, phrasePatterns, wordPatterns, signature }) {
  const signatureClauses = signature.flatMap((bits, index) =>
    bits === 0 ? [] : createClause(`${SIGNATURE_COLUMNS[index]} & ? = ?`, bits, bits),
  );
  const nameClauses = wordPatterns.map((patterns) => createPatternClause('indexedNames', patterns));
  const phraseClause = createPatternClause('indexedText', phrasePatterns);
  // indexedText includes the names, so only their order needs a second comparison.
  const textClause =
    wordPatterns.length === 1
      ? phraseClause
      : joinClauses('OR', [phraseClause, joinClauses('AND', nameClauses)]);
  // The signature comes first: it is in the index, and the text is not.
  const matchClause = joinClauses('AND', [...signatureClauses, textClause]);
  if (number === null) return matchClause;
  return joinClauses('OR', [createClause('number = ?', number), matchClause]);
}

function createCategoryClause(category) {
  if (!isDecadeCategory(category)) return createClause(CATEGORY_SQL[category]);
  return createClause(
    `EXISTS (SELECT 1 FROM persons WHERE monumentId = summary.id AND ${DEATH_DECADE_SQL} = ?)`,
    category,
  );
}

/** Returns the clause for the monuments of a catalog that pass `filter`. */
export function createFilterClause(catalogId, filter = EMPTY_FILTER) {
  const clauses = [createClause('catalogId = ?', catalogId), createCategoryClause(filter.category)];
  const query = parseSearchQuery(filter.searchText);
  if (query) clauses.push(createSearchClause(query));
  return joinClauses('AND', clauses);
}
