import { useCallback } from 'react';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { QueryContent } from '../../components/StateViews.js';
import { getCatalog } from '../../database/catalogRepository.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { CatalogForm } from './CatalogForm.js';

function EditCatalogForm({ catalogId }) {
  const catalogQuery = useDatabaseQuery(
    useCallback((connection) => getCatalog(connection, catalogId), [catalogId]),
  );
  if (catalogQuery.data) return <CatalogForm catalog={catalogQuery.data} />;
  return (
    <Screen>
      <QueryContent query={catalogQuery} errorTitle="The catalog could not be read" />
    </Screen>
  );
}

export function CatalogFormScreen({ route }) {
  const catalogId = route.params?.catalogId;
  return (
    <>
      <ScreenHeader title={catalogId ? 'Edit catalog' : 'New catalog'} />
      {catalogId ? <EditCatalogForm catalogId={catalogId} /> : <CatalogForm catalog={null} />}
    </>
  );
}
