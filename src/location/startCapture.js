import { startWatch } from './startWatch.js';

export const CAPTURE_SECONDS = 15;
const MAX_CAPTURE_DURATION_MS = 60_000;
// An older fix comes from the system's cache and can belong to the previous monument.
const MAX_FIX_AGE_MS = 2000;
// The distance that the user can walk in MAX_FIX_AGE_MS.
const INITIAL_FIX_PENALTY_M = 3;

const isRecent = (fix, startedAt) => fix.timestamp >= startedAt - MAX_FIX_AGE_MS;

/** Returns `isFresh(fix)`, to be called once for each fix of a watch, in order. */
function createFreshnessCheck(clock, startedAt) {
  let previousTimestamp = Infinity;
  return function isFresh(fix) {
    // Android can report satellite time, which the clock of an offline device may be ahead of.
    // Cached fixes arrive at the start, so a later fix that is newer than the one before is live.
    const isLive = clock.now() - startedAt >= MAX_FIX_AGE_MS && fix.timestamp > previousTimestamp;
    previousTimestamp = fix.timestamp;
    return isLive || isRecent(fix, startedAt);
  };
}

function searchForFixes(
  { location, system, clock },
  { initialFix, isPaused, onFix, onProgress, onEnd },
) {
  const startedAt = clock.now();
  const isFresh = createFreshnessCheck(clock, startedAt);
  // Android suspends timers in the background, so the limit is read from the clock.
  const isExpired = () => clock.now() - startedAt >= MAX_CAPTURE_DURATION_MS;
  let remainingSeconds = CAPTURE_SECONDS;
  let isForeground = true;
  let bestErrorM = null;

  function handleFix(fix) {
    if (!isExpired() && isFresh(fix)) reportIfBest(fix);
  }

  function reportIfBest(fix, penaltyM = 0) {
    const errorM = (fix.accuracyM ?? Infinity) + penaltyM;
    // On a tie the earlier fix stays, because the user may have walked on.
    if (bestErrorM !== null && errorM >= bestErrorM) return;
    bestErrorM = errorM;
    onFix(fix);
  }

  function countSecond() {
    if (isForeground && !isPaused()) remainingSeconds -= 1;
    if (remainingSeconds === 0 || isExpired()) finishSearch();
    else onProgress(remainingSeconds);
  }

  function finishSearch() {
    stopSearch();
    onEnd(bestErrorM === null ? 'noFix' : 'finished');
  }

  function stopSearch() {
    clearInterval(intervalId);
    unsubscribe();
    stopWatch();
  }

  const intervalId = setInterval(countSecond, 1000);
  const unsubscribe = system.subscribeToAppState((isActive) => (isForeground = isActive));
  const stopWatch = startWatch(location, { onFix: handleFix, onError: finishSearch });
  onProgress(remainingSeconds);
  if (initialFix && isRecent(initialFix, startedAt))
    reportIfBest(initialFix, INITIAL_FIX_PENALTY_M);
  return stopSearch;
}

async function requestAccess(location) {
  let permission = await location.getPermission();
  if (!permission.isGranted && permission.canAskAgain) {
    permission = await location.requestPermission();
  }
  // iOS also refuses the permission while location services are off.
  if (!(await location.isEnabled())) return { refusal: 'servicesOff' };
  return permission.isGranted ? { isApproximate: !permission.isPrecise } : { refusal: 'denied' };
}

/**
 * Asks for permission when needed, then searches for CAPTURE_SECONDS, not counting time in the
 * background or while `isPaused()`. Calls `onFix(fix)` for each fresh fix that is the most accurate
 * so far, and `onChange({ status, remainingSeconds, isApproximate })` for its progress.
 * `status` is 'searching' and then 'finished' or 'noFix', or else 'denied' or 'servicesOff'.
 *
 * The optional `initialFix`, when fresh, is reported at once. A new watch can need a second for its
 * first fix, and Android delivers none behind the camera.
 *
 * Returns a function that cancels the capture; no callback follows it.
 */
export function startCapture(services, { initialFix, isPaused, onFix, onChange }) {
  let isCancelled = false;
  let stopSearch = null;

  function handleAccess({ refusal, isApproximate }) {
    if (isCancelled) return;
    if (refusal) {
      onChange({ status: refusal });
      return;
    }
    stopSearch = searchForFixes(services, {
      initialFix,
      isPaused,
      onFix,
      onProgress: (remainingSeconds) =>
        onChange({ status: 'searching', remainingSeconds, isApproximate }),
      onEnd: (status) => onChange({ status, isApproximate }),
    });
  }

  requestAccess(services.location).then(handleAccess, () => handleAccess({ refusal: 'noFix' }));

  return function cancelCapture() {
    isCancelled = true;
    stopSearch?.();
  };
}
