import { useEffect, useState } from 'react';

export const ERROR_DELAY_MS = 1000;

/**
 * Returns `[visibleError, showErrorNow]` for the validation `error` of `text`. Most prefixes of a
 * valid date are invalid, so an error shows only after `text` has not changed for ERROR_DELAY_MS.
 * It is removed at once.
 */
export function useDelayedError(error, text) {
  const [visibleError, setVisibleError] = useState(undefined);
  if (error === undefined && visibleError !== undefined) setVisibleError(undefined);

  useEffect(() => {
    if (error === undefined) return;
    const timerId = setTimeout(() => setVisibleError(error), ERROR_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [error, text]);

  return [visibleError, () => setVisibleError(error)];
}
