import { AppError } from '../models/AppError.js';

/**
 * Starts `location.watchPosition` without asking for permission, and returns a function that stops
 * it, also while it is still starting. Neither callback is called after that.
 */
export function startWatch(location, { onFix, onError }) {
  let isStopped = false;
  let subscription = null;

  async function subscribe() {
    // Android reports a watch as started while location services are off.
    const isAvailable = (await location.getPermission()).isGranted && (await location.isEnabled());
    if (!isAvailable) throw new AppError('LOCATION_UNAVAILABLE', 'location is denied or disabled');
    if (isStopped) return;
    subscription = await location.watchPosition((fix) => !isStopped && onFix(fix));
    if (isStopped) stopWatch();
  }

  function stopWatch() {
    isStopped = true;
    subscription?.remove();
    subscription = null;
  }

  subscribe().catch((error) => !isStopped && onError(error));
  return stopWatch;
}
