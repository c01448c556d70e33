import { LoadingState, QueryContent } from '../../../components/StateViews.js';
import { isFilterActive } from '../../../search/monumentFilter.js';
import { NoResults } from '../NoResults.js';
import { ListHeader } from './ListHeader.js';
import { MonumentList } from './MonumentList.js';
import { useMonumentRows } from './useMonumentRows.js';

// A shorter list is quicker to scroll than to reverse.
const MIN_REVERSIBLE_ROW_COUNT = 8;

export function ListView({
  catalogId,
  filter,
  counts,
  isDescending,
  onToggleOrder,
  onChangeFilter,
  onOpenMonument,
}) {
  const rowsQuery = useMonumentRows(catalogId, filter, isDescending);

  function renderPage(page) {
    const isFiltered = isFilterActive(page.filter);
    if (page.rows.length === 0) {
      // The screen replaces this view when its count confirms an empty catalog.
      if (!isFiltered) return <LoadingState />;
      return <NoResults filter={page.filter} onChangeFilter={onChangeFilter} />;
    }
    const hasHeader = isDescending || page.rows.length >= MIN_REVERSIBLE_ROW_COUNT;
    const header = (
      <ListHeader
        resultCount={isFiltered ? counts?.[page.filter.category] : undefined}
        isDescending={isDescending}
        onToggleOrder={onToggleOrder}
      />
    );
    return (
      <MonumentList
        page={page}
        header={hasHeader ? header : null}
        onEndReached={rowsQuery.loadMore}
        onOpenMonument={onOpenMonument}
      />
    );
  }

  return (
    <QueryContent query={rowsQuery} errorTitle="The monuments could not be read">
      {renderPage}
    </QueryContent>
  );
}
