/**
 * Starts `location.watchPosition` and returns a function that stops it, also while it is still
 * starting. Neither callback is called after that.
 */
export function startWatch(location, { onFix, onError }) {
  let isStopped = false;
  let subscription = null;

  location
    .watchPosition((fix) => {
      if (!isStopped) onFix(fix);
    })
    .then(
      (startedSubscription) => {
        if (isStopped) startedSubscription.remove();
        else subscription = startedSubscription;
      },
      (error) => {
        if (!isStopped) onError(error);
      },
    );

  return function stopWatch() {
    isStopped = true;
    subscription?.remove();
    subscription = null;
  };
}
