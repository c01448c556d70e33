import { useCallback } from 'react';
import { EmptyState, QueryContent } from '../../../components/StateViews.js';
import { listMonumentPositions } from '../../../database/monumentQueries.js';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery.js';
import { formatCount } from '../../../models/formatQuantities.js';
import { NoResults } from '../NoResults.js';
import { SitePlan } from './SitePlan.js';

async function readPlanData(connection, catalogId, filter) {
  const positions = await listMonumentPositions(connection, { catalogId, filter });
  const monuments = positions.filter(({ lat }) => lat !== null);
  return { filter, monuments, unlocatedCount: positions.length - monuments.length };
}

export function PlanView({ catalogId, filter, onChangeFilter, onShowList, onOpenMonument }) {
  const planQuery = useDatabaseQuery(
    useCallback((connection) => readPlanData(connection, catalogId, filter), [catalogId, filter]),
  );
  // "No location" would replace another category and list more monuments than were counted.
  const showUnlocated =
    filter.category === 'all' ? () => onShowList({ ...filter, category: 'noLocation' }) : null;

  function renderPlan({ monuments, unlocatedCount, filter: loadedFilter }) {
    if (monuments.length > 0) {
      return (
        <SitePlan
          // Another filter starts from a fitted view.
          key={JSON.stringify(loadedFilter)}
          catalogId={catalogId}
          monuments={monuments}
          unlocatedCount={unlocatedCount}
          onShowUnlocated={showUnlocated}
          onOpenMonument={onOpenMonument}
        />
      );
    }
    if (unlocatedCount === 0) {
      return <NoResults filter={loadedFilter} onChangeFilter={onChangeFilter} />;
    }
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={`${formatCount(unlocatedCount, 'monument has', 'monuments have')} no location`}
        message="A monument appears on the plan once it has one."
        action={{ title: 'Show in the list', onPress: () => onShowList(loadedFilter) }}
      />
    );
  }

  return (
    <QueryContent query={planQuery} errorTitle="The plan could not be drawn">
      {renderPlan}
    </QueryContent>
  );
}
