import { useCallback } from 'react';
import { getCatalog } from '../../database/catalogRepository.js';
import { countMonuments } from '../../database/monumentQueries.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { AppError } from '../../models/AppError.js';
import { isFilterActive } from '../../search/monumentFilter.js';

async function requireCatalog(connection, catalogId) {
  const catalog = await getCatalog(connection, catalogId);
  if (!catalog) throw new AppError('CATALOG_NOT_FOUND', `no catalog has id ${catalogId}`);
  return catalog;
}

async function readCounts(connection, catalogId, filter) {
  const totalCounts = await countMonuments(connection, { catalogId });
  const filterCounts = isFilterActive(filter)
    ? await countMonuments(connection, { catalogId, filter })
    : totalCounts;
  return { totalCounts, filterCounts };
}

/**
 * Returns `{ catalog, totalCounts, filterCounts, failedQuery }`, each undefined until it applies.
 * Counting visits every monument. React runs a child's effects first, so a list below the caller
 * gets its rows before the counting starts.
 */
export function useCatalogOverview(catalogId, filter) {
  const catalogQuery = useDatabaseQuery(
    useCallback((connection) => requireCatalog(connection, catalogId), [catalogId]),
  );
  const countsQuery = useDatabaseQuery(
    useCallback((connection) => readCounts(connection, catalogId, filter), [catalogId, filter]),
  );
  return {
    catalog: catalogQuery.data,
    ...countsQuery.data,
    failedQuery: [catalogQuery, countsQuery].find((query) => query.error),
  };
}
