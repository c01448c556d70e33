import { useMemo, useState } from 'react';
import { fitViewport, panViewport } from '../../../plan/viewport.js';

/**
 * Returns `{ viewport, size, resizeView, updateViewport, fitPlan }`. The viewport is null until the
 * view has a size, and fits `bounds` until `updateViewport((viewport) => nextViewport)` is called.
 */
export function usePlanViewport(bounds) {
  const [size, setSize] = useState(null);
  const [chosenViewport, setChosenViewport] = useState(null);
  const fittedViewport = useMemo(() => size && fitViewport(bounds, size), [bounds, size]);

  function resizeView(nextSize) {
    // When a card takes room below the plan, what the user tapped stays under the finger.
    if (chosenViewport && nextSize.width === size.width) {
      setChosenViewport(panViewport(chosenViewport, 0, (size.height - nextSize.height) / 2));
    }
    setSize(nextSize);
  }

  return {
    viewport: chosenViewport ?? fittedViewport,
    size,
    resizeView,
    updateViewport: (update) => setChosenViewport((current) => update(current ?? fittedViewport)),
    fitPlan: () => setChosenViewport(null),
  };
}
