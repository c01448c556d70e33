import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { planImport } from '../../store/mergeThunks.js';

const PENDING = { plan: null, error: null, progress: 0 };

/**
 * Plans the import, and plans again whenever `selection` is another object. Returns `{ plan, error,
 * progress }`; the first two are null meanwhile.
 */
export function usePlan(source, selection) {
  const dispatch = useDispatch();
  const [state, setState] = useState({ ...PENDING, selection });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const updateState = (changes) =>
      signal.aborted || setState({ ...PENDING, selection, ...changes });
    let lastPercent = 0;

    function onProgress(fraction) {
      const percent = Math.floor(fraction * 100);
      if (percent > lastPercent) updateState({ progress: fraction });
      lastPercent = percent;
    }

    dispatch(planImport(source, selection, { signal, onProgress })).then(
      (plan) => updateState({ plan }),
      (error) => updateState({ error }),
    );
    return () => controller.abort();
  }, [dispatch, source, selection]);

  return state.selection === selection ? state : PENDING;
}
