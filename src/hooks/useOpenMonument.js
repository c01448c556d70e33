import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectRecord } from '../store/monumentSelectors.js';
import { openMonument } from '../store/monumentThunks.js';

/**
 * Loads a monument for editing. Returns a result for `QueryContent`, whose `data` is true once the
 * record is in the store.
 */
export function useOpenMonument(monumentId) {
  const dispatch = useDispatch();
  const isLoaded = useSelector((state) => selectRecord(state, monumentId) !== undefined);
  const [failure, setFailure] = useState(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    dispatch(openMonument(monumentId)).catch((error) => setFailure({ monumentId, attempt, error }));
  }, [dispatch, monumentId, attempt]);

  const hasFailed = failure?.monumentId === monumentId && failure.attempt === attempt;
  return {
    data: isLoaded || undefined,
    error: hasFailed ? failure.error : null,
    retry: () => setAttempt(attempt + 1),
  };
}
