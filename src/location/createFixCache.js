/** Holds the receiver's latest fix across screens. `getFix()` returns null before the first one. */
export function createFixCache(clock) {
  let latestFix = null;
  return {
    getFix: () => latestFix,
    setFix(fix) {
      // On a device whose clock is behind satellite time, an old fix would otherwise look fresh.
      latestFix = { ...fix, timestamp: Math.min(fix.timestamp, clock.now()) };
    },
  };
}
