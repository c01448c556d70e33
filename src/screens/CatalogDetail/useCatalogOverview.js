import { useCallback } from 'react';
import { getCatalog } from '../../database/catalogRepository.js';
import { countMonuments } from '../../database/monumentQueries.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { AppError } from '../../models/AppError.js';
import { isFilterActive } from '../../search/monumentFilter.js';

async function readOverview(connection, catalogId, filter) {
  const catalog = await getCatalog(connection, catalogId);
  if (!catalog) throw new AppError('CATALOG_NOT_FOUND', `no catalog has id ${catalogId}`);
  const totalCounts = await countMonuments(connection, { catalogId });
  const filterCounts = isFilterActive(filter)
    ? await countMonuments(connection, { catalogId, filter })
    : totalCounts;
  return { catalog, totalCounts, filterCounts };
}

/**
 * A `useDatabaseQuery` whose data is `{ catalog, totalCounts, filterCounts }`. Counting reads every
 * monument. React runs a child's effects first, so a list below the caller gets its rows sooner.
 */
export function useCatalogOverview(catalogId, filter) {
  return useDatabaseQuery(
    useCallback((connection) => readOverview(connection, catalogId, filter), [catalogId, filter]),
  );
}
