import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../../hooks/useServices.js';
import { createGpsPosition } from '../../../location/positions.js';
import { startCapture } from '../../../location/startCapture.js';
import { flushEdits } from '../../../store/autosaveThunks.js';
import { monumentChanged } from '../../../store/monumentsSlice.js';
import { selectIsCameraOpen } from '../../../store/photoImportsSlice.js';

/**
 * Returns the `{ status, remainingSeconds, isApproximate }` of the monument's GPS capture, with
 * `start()` and `cancel()`. It starts by itself when `isAutomatic`, saves each better fix at once,
 * and ends on unmount, because a later fix would belong to the next monument.
 */
export function useCapture(monumentId, isAutomatic) {
  const services = useServices();
  const store = useStore();
  const [state, setState] = useState({});
  const cancelRef = useRef(null);

  const start = useCallback(() => {
    cancelRef.current?.();
    cancelRef.current = startCapture(services, {
      initialFix: services.fixCache.getFix(),
      isPaused: () => selectIsCameraOpen(store.getState()),
      onChange: setState,
      onFix(fix) {
        store.dispatch(monumentChanged({ monumentId, changes: createGpsPosition(fix) }));
        store.dispatch(flushEdits());
      },
    });
  }, [services, store, monumentId]);

  useEffect(() => {
    if (isAutomatic) start();
    return () => cancelRef.current?.();
  }, [isAutomatic, start]);

  function cancel() {
    cancelRef.current?.();
    setState({});
  }

  return { ...state, start, cancel };
}
