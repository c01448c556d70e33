import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { selectRevision } from '../store/changesSlice.js';
import { useServices } from './useServices.js';

/**
 * Runs `query(connection)` when the screen gains focus, and again when data changes while it has
 * focus. `query` must be stable (module-level or memoized). Returns `{ data, error, isStale,
 * retry }`: `data` is undefined until the first result, and keeps the result of the previous
 * `query` while `isStale`. With `isLive` false, only gaining focus runs it.
 */
export function useDatabaseQuery(query, { isLive = true } = {}) {
  const { database } = useServices();
  const store = useStore();
  const [result, setResult] = useState({ data: undefined, error: null, query: null });
  const [attempt, setAttempt] = useState(0);

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      let revision = null;

      async function runQueryIfChanged() {
        if (revision === selectRevision(store.getState())) return;
        revision = selectRevision(store.getState());
        try {
          // A query that was superseded while it waited in the queue is skipped.
          const data = await database.read((connection) => isCurrent && query(connection));
          if (isCurrent) setResult({ data, error: null, query, attempt });
        } catch (error) {
          if (isCurrent) setResult({ data: undefined, error, query, attempt });
        }
      }

      runQueryIfChanged();
      const unsubscribe = store.subscribe(() => isLive && runQueryIfChanged());
      return () => {
        isCurrent = false;
        unsubscribe();
      };
    }, [database, query, store, attempt, isLive]),
  );

  return {
    data: result.data,
    error: result.error,
    isStale: result.query !== query || result.attempt !== attempt,
    retry: () => setAttempt(attempt + 1),
  };
}
