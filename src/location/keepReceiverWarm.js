import { createForegroundWatch } from './createForegroundWatch.js';

// Longer than the three minutes that one monument takes.
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

/**
 * Keeps the GPS receiver tracking, because an offline cold start can take minutes. It rests in the
 * background and IDLE_TIMEOUT_MS after the last `reportActivity()`. `onFix` receives its fixes.
 */
export function keepReceiverWarm(services, onFix) {
  const watch = createForegroundWatch(services, { onFix, onForeground: reportActivity });
  let idleTimerId = null;

  function reportActivity() {
    clearTimeout(idleTimerId);
    idleTimerId = setTimeout(watch.pause, IDLE_TIMEOUT_MS);
    watch.resume();
  }

  function stop() {
    clearTimeout(idleTimerId);
    watch.stop();
  }

  reportActivity();
  return { reportActivity, stop };
}
