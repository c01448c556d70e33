import { useLayoutEffect, useRef } from 'react';

// Android's double-tap timeout is 300 ms.
const GUARD_DURATION_MS = 350;

/**
 * Returns props for a container that then takes every touch for GUARD_DURATION_MS after `isShown`
 * becomes true. Android delivers touches during a transition, so the second tap of a double tap
 * would press whatever has just appeared under the finger, such as the confirmation of a deletion.
 */
export function useDoubleTapGuard(isShown) {
  const shownAtRef = useRef(0);
  useLayoutEffect(() => {
    if (isShown) shownAtRef.current = Date.now();
  }, [isShown]);

  return {
    // The absolute value keeps a clock that is set back from blocking input.
    onStartShouldSetResponderCapture: () =>
      Math.abs(Date.now() - shownAtRef.current) < GUARD_DURATION_MS,
  };
}
