import { useCallback, useState } from 'react';
import { EmptyState, ErrorState, LoadingState } from '../../components/StateViews.js';
import { useAddMonument } from '../../hooks/useAddMonument.js';
import { useWarmLocation } from '../../hooks/useWarmLocation.js';
import { ROUTES } from '../../navigation/routes.js';
import { EMPTY_FILTER, isFilterActive } from '../../search/monumentFilter.js';
import { CatalogActions } from './CatalogActions.js';
import { CatalogFrame } from './CatalogFrame.js';
import { CatalogHeader } from './CatalogHeader.js';
import { CatalogToolbar } from './CatalogToolbar.js';
import { ListView } from './list/ListView.js';
import { PlanView } from './plan/PlanView.js';
import { SummaryView } from './summary/SummaryView.js';
import { useCatalogOverview } from './useCatalogOverview.js';

const EMPTY_MESSAGES = {
  list: 'Stand at a stone and add it. Its location is recorded for you.',
  plan: 'The plan draws each monument where it stands.',
  summary: 'The summary shows what is recorded and what is left to do.',
};

export function CatalogDetailScreen({ navigation, route }) {
  const { catalogId } = route.params;
  const [view, setView] = useState('list');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isDescending, setIsDescending] = useState(false);
  const { catalog, totalCounts, filterCounts, failedQuery } = useCatalogOverview(catalogId, filter);
  const isEmpty = totalCounts?.all === 0;
  // A filter that outlived the last monument would hide the next one.
  if (isEmpty && filter !== EMPTY_FILTER) setFilter(EMPTY_FILTER);
  const addMonument = useAddMonument();
  useWarmLocation();

  const openMonument = useCallback(
    (monumentId) =>
      navigation.navigate(ROUTES.monument, {
        monumentId,
        filter: isFilterActive(filter) ? filter : undefined,
      }),
    [navigation, filter],
  );

  function showList(nextFilter) {
    setFilter(nextFilter);
    setView('list');
  }

  function renderView() {
    if (failedQuery) {
      const { error, retry } = failedQuery;
      return <ErrorState title="The catalog could not be read" error={error} onRetry={retry} />;
    }
    if (isEmpty)
      return <EmptyState title="No monuments — tap Add" message={EMPTY_MESSAGES[view]} />;

    const props = { catalogId, filter, onChangeFilter: setFilter, onOpenMonument: openMonument };
    if (view === 'list') {
      return (
        <ListView
          {...props}
          counts={filterCounts}
          isDescending={isDescending}
          onToggleOrder={() => setIsDescending(!isDescending)}
        />
      );
    }
    if (view === 'plan') return <PlanView {...props} onShowList={showList} />;
    if (!catalog || !totalCounts) return <LoadingState />;
    return <SummaryView catalog={catalog} counts={totalCounts} onShowList={showList} />;
  }

  const toolbar = (
    <CatalogToolbar
      view={view}
      filter={filter}
      counts={filterCounts}
      hasFilters={view !== 'summary' && !isEmpty}
      onChangeView={setView}
      onChangeFilter={setFilter}
    />
  );

  return (
    <CatalogFrame
      toolbar={toolbar}
      actions={<CatalogActions catalogId={catalogId} addMonument={addMonument} />}
    >
      <CatalogHeader
        catalogId={catalogId}
        name={catalog?.name ?? ''}
        monumentCount={totalCounts?.all}
      />
      {renderView()}
    </CatalogFrame>
  );
}
