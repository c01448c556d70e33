import { startWatch } from './startWatch.js';

/**
 * A position watch that runs only in the foreground and never asks for permission. `resume()`
 * starts it unless it is running; `pause()` stops it until the next `resume()`. A return to the
 * foreground calls `onForeground`.
 */
export function createForegroundWatch({ location, system }, { onFix, onForeground }) {
  let isForeground = true;
  let stopWatch = null;

  function pause() {
    stopWatch?.();
    stopWatch = null;
  }

  function resume() {
    if (isForeground) stopWatch ??= startWatch(location, { onFix, onError: pause });
  }

  const unsubscribe = system.subscribeToAppState((isActive) => {
    isForeground = isActive;
    if (isActive) onForeground();
    else pause();
  });

  function stop() {
    isForeground = false;
    unsubscribe();
    pause();
  }

  return { resume, pause, stop };
}
