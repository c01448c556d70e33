import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { QueryContent } from '../../components/StateViews.js';
import { getCatalog } from '../../database/catalogRepository.js';
import { listSnippets } from '../../database/snippetRepository.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { useWarmLocation } from '../../hooks/useWarmLocation.js';
import { selectMonumentField } from '../../store/monumentSelectors.js';
import { EditorProvider } from './EditorProvider.js';
import { EpitaphEditor } from './EpitaphEditor.js';

/** Opens from the Monument screen, which keeps the record loaded. */
export function EpitaphScreen({ route }) {
  const { monumentId } = route.params;
  const catalogId = useSelector((state) => selectMonumentField(state, monumentId, 'catalogId'));
  // A live query would read the snippets again after every autosave.
  const query = useDatabaseQuery(
    useCallback(
      async (connection) => ({
        defaultScript: (await getCatalog(connection, catalogId)).defaultScript,
        snippets: await listSnippets(connection),
      }),
      [catalogId],
    ),
    { isLive: false },
  );
  useWarmLocation();

  if (query.data === undefined) {
    return (
      <Screen>
        <ScreenHeader title="Epitaph" />
        <QueryContent query={query} errorTitle="The epitaph could not be opened" />
      </Screen>
    );
  }
  return (
    <EditorProvider monumentId={monumentId} defaultScript={query.data.defaultScript}>
      <EpitaphEditor monumentId={monumentId} snippets={query.data.snippets} />
    </EditorProvider>
  );
}
