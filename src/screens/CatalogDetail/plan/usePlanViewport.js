import { useMemo, useState } from 'react';
import { fitViewport } from '../../../plan/viewport.js';

/**
 * Returns `{ viewport, size, setSize, updateViewport, fitPlan }`. The viewport is null until `size`
 * is set, and fits `bounds` until `updateViewport((viewport) => nextViewport)` is called.
 */
export function usePlanViewport(bounds) {
  const [size, setSize] = useState(null);
  const [chosenViewport, setChosenViewport] = useState(null);
  const fittedViewport = useMemo(() => size && fitViewport(bounds, size), [bounds, size]);
  return {
    viewport: chosenViewport ?? fittedViewport,
    size,
    setSize,
    updateViewport: (update) => setChosenViewport((current) => update(current ?? fittedViewport)),
    fitPlan: () => setChosenViewport(null),
  };
}
