import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { Screen } from '../../components/Screen.js';
import { EmptyState, QueryContent } from '../../components/StateViews.js';
import { getCatalog } from '../../database/catalogRepository.js';
import { listMonumentRows } from '../../database/monumentQueries.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { useWarmLocation } from '../../hooks/useWarmLocation.js';
import { ROUTES } from '../../navigation/routes.js';
import { CatalogActions } from './CatalogActions.js';
import { CatalogHeader } from './CatalogHeader.js';
import { MonumentRow } from './MonumentRow.js';

export function CatalogDetailScreen({ navigation, route }) {
  const { catalogId } = route.params;
  useWarmLocation();
  const catalogQuery = useDatabaseQuery(
    useCallback((connection) => getCatalog(connection, catalogId), [catalogId]),
  );
  const rowsQuery = useDatabaseQuery(
    useCallback(
      (connection) => listMonumentRows(connection, { catalogId, limit: -1 }),
      [catalogId],
    ),
  );
  const openMonument = (monumentId) => navigation.navigate(ROUTES.monument, { monumentId });
  return (
    <Screen footer={<CatalogActions catalogId={catalogId} />}>
      <CatalogHeader
        catalogId={catalogId}
        name={catalogQuery.data?.name ?? ''}
        monumentCount={rowsQuery.data?.length}
      />
      <QueryContent query={rowsQuery} errorTitle="The monuments could not be read">
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState title="No monuments — tap Add" />
          ) : (
            <FlashList
              data={rows}
              keyExtractor={(row) => row.id}
              renderItem={({ item }) => <MonumentRow monument={item} onPress={openMonument} />}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
