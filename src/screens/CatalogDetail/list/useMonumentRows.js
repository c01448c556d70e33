import { useCallback, useState } from 'react';
import { FIRST_PAGE_SIZE, listMonumentRows } from '../../../database/monumentQueries.js';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery.js';

/**
 * A `useDatabaseQuery` whose data is `{ rows, filter, isDescending }`, plus `loadMore()`. One query
 * reads all loaded rows, so that they stay consistent after an edit. Each `loadMore()` doubles its
 * limit, so scrolling to the end reads a row twice on average.
 */
export function useMonumentRows(catalogId, filter, isDescending) {
  const [extent, setExtent] = useState(null);
  const isExtentCurrent = extent?.filter === filter && extent.isDescending === isDescending;
  const limit = isExtentCurrent ? extent.limit : FIRST_PAGE_SIZE;

  const query = useDatabaseQuery(
    useCallback(
      async (connection) => ({
        rows: await listMonumentRows(connection, { catalogId, filter, isDescending, limit }),
        filter,
        isDescending,
      }),
      [catalogId, filter, isDescending, limit],
    ),
  );

  function loadMore() {
    const hasMore = !query.isStale && query.data?.rows.length === limit;
    if (hasMore) setExtent({ filter, isDescending, limit: limit * 2 });
  }

  return { ...query, loadMore };
}
